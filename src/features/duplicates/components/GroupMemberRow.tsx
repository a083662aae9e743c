import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useCategory } from '../../../components/hooks/useCategory';
import { useSetting } from '../../../components/hooks/useServices';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import type { Point } from '../../../domain/model/point';
import { formatDistance } from '../../../domain/text/units';
import { useColors } from '../../../theme/theme';

interface GroupMemberRowProps {
  readonly point: Point;
  /** The distance to the kept point; absent for the kept point itself. */
  readonly distanceM?: number;
}

export function GroupMemberRow({ point, distanceM }: GroupMemberRowProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const units = useSetting('units');
  const category = useCategory(point.categoryId);
  const isKept = distanceM === undefined;
  const isSilent = !point.enabled || !category.enabled;
  const details = isSilent ? `Alerts off · ${category.name}` : category.name;
  const distanceText = formatDistance(distanceM ?? 0, units);

  return (
    <Touchable
      label={`${point.name}, ${details}, ${isKept ? 'keep' : `delete, ${distanceText} apart`}`}
      onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
      style={[styles.row, !isKept && { borderTopWidth: 1, borderColor: colors.border }]}
    >
      <IconTile icon={category.icon} color={category.color} size={38} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {point.name}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      {isKept ? (
        <Badge text="Keep" tone="success" />
      ) : (
        <View style={styles.outcome}>
          <AppText variant="button" maxFontSizeMultiplier={1.4}>
            {distanceText}
          </AppText>
          <AppText variant="caption" color="dangerText" maxFontSizeMultiplier={1.4}>
            to delete
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  outcome: { alignItems: 'flex-end', gap: 2 },
});
