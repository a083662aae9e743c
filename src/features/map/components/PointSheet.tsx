import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { useCategory } from '../../../components/hooks/useCategory';
import { useDistanceText } from '../../../components/hooks/useDistanceText';
import { useIsShortScreen } from '../../../components/hooks/useIsShortScreen';
import { useSetting } from '../../../components/hooks/useServices';
import { IconTile } from '../../../components/IconTile';
import { SheetSurface } from '../../../components/SheetSurface';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import { SquareButton } from '../../../components/SquareButton';
import type { Point } from '../../../domain/model/point';
import { formatCoordinates, formatInteger } from '../../../domain/text/format';
import { formatDistance } from '../../../domain/text/units';
import { PAGE_PADDING, RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import type { MapEditor } from '../session/mapEditor';
import type { Selection } from '../session/mapState';
import { MAX_MAP_FONT_SCALE } from './mapMetrics';

interface PointSheetProps {
  readonly point: Point;
  readonly selection: Selection;
  readonly editor: MapEditor;
}

/** The selected point. It is not modal, so that the marker can be dragged while it is open. */
export function PointSheet({ point, selection, editor }: PointSheetProps): ReactElement {
  const navigation = useNavigation();
  const units = useSetting('units');
  const category = useCategory(point.categoryId);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PAGE_PADDING);
  const isShortScreen = useIsShortScreen();
  const distanceText = useDistanceText(point);
  const alertText =
    point.enabled && category.enabled
      ? `Alerts within ${formatDistance(category.radiusM, units)}`
      : 'Alerts off';

  const header = (
    <View style={styles.header}>
      <IconTile icon={category.icon} color={category.color} size={isShortScreen ? 40 : 52} />
      <View style={styles.titles}>
        <AppText variant="sectionTitle" role="heading" numberOfLines={2}>
          {point.name}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          numberOfLines={2}
        >
          {distanceText ? `${distanceText} away · ${category.name}` : category.name}
        </AppText>
      </View>
      {point.speedLimitKmh !== undefined && (
        <SpeedLimitSign speedLimitKmh={point.speedLimitKmh} size={isShortScreen ? 38 : 46} />
      )}
      <View style={styles.close}>
        <SquareButton icon="close" label="Close" variant="plain" onPress={editor.clearSelection} />
      </View>
    </View>
  );
  return (
    <SheetSurface header={header} onClose={editor.clearSelection} style={{ paddingBottom }}>
      <ScrollView contentContainerStyle={styles.details}>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
          {`${formatCoordinates(point)} · ${alertText}`}
        </AppText>
        {point.note ? <AppText numberOfLines={2}>{point.note}</AppText> : null}
        {selection.pointIds.length > 1 && <StackPager selection={selection} editor={editor} />}
      </ScrollView>
      <View style={styles.actions}>
        <ActionButton
          label="Edit"
          icon="pencil"
          variant="dark"
          style={styles.action}
          onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
        />
        <ActionButton
          label="Delete"
          icon="trash-can-outline"
          variant="danger"
          style={styles.action}
          onPress={editor.deleteSelectedPoint}
        />
      </View>
    </SheetSurface>
  );
}

/** Steps through points that no zoom can separate. */
function StackPager({ selection, editor }: Omit<PointSheetProps, 'point'>): ReactElement {
  const { index, pointIds } = selection;
  return (
    <View style={[styles.pager, { backgroundColor: useColors().fill }]}>
      <SquareButton
        icon="chevron-left"
        label="Previous point here"
        variant="plain"
        onPress={() => editor.selectNeighbour(-1)}
      />
      <AppText variant="button" style={styles.pagerText}>
        {`${formatInteger(index + 1)} of ${formatInteger(pointIds.length)} points here`}
      </AppText>
      <SquareButton
        icon="chevron-right"
        label="Next point here"
        variant="plain"
        onPress={() => editor.selectNeighbour(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 6 },
  titles: { flex: 1, gap: 2 },
  close: { marginHorizontal: -10 },
  details: { gap: 10, paddingVertical: 12, paddingHorizontal: PAGE_PADDING },
  pager: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  pagerText: { flex: 1, textAlign: 'center' },
  actions: { flexDirection: 'row', gap: 12, paddingHorizontal: PAGE_PADDING },
  action: { flex: 1 },
});
