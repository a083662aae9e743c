import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsNarrowScreen } from '../../../components/hooks/useIsNarrowScreen';
import type { Point } from '../../../domain/model/point';
import type { PointList } from '../../../services/search/pointList';
import type { Selection } from '../hooks/useSelection';
import { NoMatchState } from './NoMatchState';
import { ListTools } from './ListTools';
import { PointRow } from './PointRow';

/** FlashList builds a layout for every item, so it gets more of them only as the user scrolls. */
const INITIAL_ROW_LIMIT = 500;
/** Otherwise FlashList follows a row to its new index when the order changes. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface PointRowsProps {
  readonly pointList: PointList;
  readonly selection: Selection;
  readonly bottomInset: number;
}

export function PointRows(props: PointRowsProps): ReactElement {
  const { pointList, selection, bottomInset } = props;
  const { points, query } = useStore(pointList, (state) => state.content) ?? {};
  const { ids: selectedIds, togglePoint } = selection;
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const listRef = useRef<FlashListRef<Point>>(null);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const rows = useMemo(() => points?.slice(0, rowLimit), [points, rowLimit]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openPoint = useCallback(
    ({ id }: Point) => navigation.navigate('PointDetail', { pointId: id }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<Point>>(
    ({ item }) => (
      <PointRow
        point={item}
        isSelected={selectedIds?.has(item.id)}
        isNarrowScreen={isNarrowScreen}
        onPress={selectedIds ? togglePoint : openPoint}
        onLongPress={togglePoint}
      />
    ),
    [isNarrowScreen, openPoint, selectedIds, togglePoint],
  );

  return (
    <FlashList
      ref={listRef}
      testID="point-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getPointId}
      onEndReached={() => {
        if (points && rowLimit < points.length) setRowLimit(rowLimit * 2);
      }}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={ListTools}
      ListEmptyComponent={NoMatchState}
    />
  );
}

function getPointId({ id }: Point): string {
  return id;
}
