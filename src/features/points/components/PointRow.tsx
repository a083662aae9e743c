import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useCategory } from '../../../components/hooks/useCategory';
import { useDistanceText } from '../../../components/hooks/useDistanceText';
import { useSetting } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import { Touchable } from '../../../components/Touchable';
import type { Point } from '../../../domain/model/point';
import { formatSpeed } from '../../../domain/text/units';
import { PAGE_PADDING, RADII, SHADOWS } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

interface PointRowProps {
  readonly point: Point;
  /** Undefined outside selection mode. */
  readonly isSelected?: boolean;
  /** Moves the distance to the second line, which leaves the name more room. */
  readonly isNarrowScreen: boolean;
  readonly onPress: (point: Point) => void;
  readonly onLongPress: (point: Point) => void;
}

/** The distance never shares a line with text that wraps, so a fix cannot change the height. */
export const PointRow = memo(function PointRow(props: PointRowProps): ReactElement {
  const { point, isSelected, isNarrowScreen, onPress, onLongPress } = props;
  const { name, enabled, speedLimitKmh } = point;
  const colors = useColors();
  const units = useSetting('units');
  const category = useCategory(point.categoryId);
  const distanceText = useDistanceText(point);

  const statusText = enabled && category.enabled ? undefined : 'Alerts off';
  const limitText = speedLimitKmh ? `limit ${formatSpeed(speedLimitKmh, units)}` : undefined;
  const subtitleParts = [isNarrowScreen && distanceText, statusText, category.name];
  const surface = {
    backgroundColor: isSelected ? colors.accentTint : colors.card,
    borderColor: isSelected ? colors.accent : colors.card,
  };
  return (
    <Touchable
      testID="point-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={[name, category.name, distanceText, limitText, statusText].filter(Boolean).join(', ')}
      onPress={() => onPress(point)}
      onLongPress={() => onLongPress(point)}
      style={[styles.row, surface]}
    >
      {isSelected === undefined ? (
        <IconTile
          icon={statusText ? 'bell-off' : category.icon}
          color={statusText ? colors.secondaryText : category.color}
        />
      ) : (
        <View style={styles.checkbox}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
            color={isSelected ? colors.accentText : colors.secondaryText}
          />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={isNarrowScreen ? 2 : 1}>
          {name}
        </AppText>
        <AppText variant="caption" color={isSelected ? 'text' : 'secondaryText'} numberOfLines={1}>
          {subtitleParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {speedLimitKmh !== undefined && <SpeedLimitSign speedLimitKmh={speedLimitKmh} />}
      {!isNarrowScreen && distanceText !== undefined && (
        <AppText variant="button" maxFontSizeMultiplier={1.2} style={styles.distance}>
          {distanceText}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: PAGE_PADDING,
    marginBottom: 8,
    padding: 11,
    borderWidth: 1.5,
    borderRadius: RADII.row,
    boxShadow: SHADOWS.card,
  },
  checkbox: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 2, marginLeft: 2 },
  distance: { minWidth: 52, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
