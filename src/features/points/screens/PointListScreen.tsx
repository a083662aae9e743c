import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BottomFade } from '../../../components/BottomFade';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useIsVisible } from '../../../components/hooks/useIsVisible';
import { useLibrary } from '../../../components/hooks/useServices';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { SnackbarAnchor } from '../../../components/SnackbarAnchor';
import type { Point } from '../../../domain/model/point';
import { PAGE_PADDING, TAB_BAR } from '../../../theme/metrics';
import { ACTION_BAR_HEIGHT } from '../components/ActionBar';
import { ListHeader } from '../components/ListHeader';
import { ListProgress } from '../components/ListProgress';
import { NoPointsState } from '../components/NoPointsState';
import { PointRows } from '../components/PointRows';
import { QueryBar } from '../components/QueryBar';
import { ResultActions } from '../components/ResultActions';
import { SelectionActions } from '../components/SelectionActions';
import { SelectionHeader } from '../components/SelectionHeader';
import { UpdateOriginButton } from '../components/UpdateOriginButton';
import { usePointList } from '../hooks/usePointList';
import { useSelection } from '../hooks/useSelection';

const NO_POINTS: readonly Point[] = [];
const CONTROL_GAP = 8;
const CONTROL_INSET = ACTION_BAR_HEIGHT + CONTROL_GAP;

export function PointListScreen(): ReactElement {
  const isVisible = useIsVisible();
  const pointList = usePointList(isVisible);
  const content = useStore(pointList, (state) => state.content);
  const isUpdating = useStore(pointList, (state) => state.progress !== undefined);
  const isLibraryEmpty = useLibrary((state) => state.status === 'ready' && state.pointCount === 0);
  const { points = NO_POINTS, query, sortOrder, origin } = content ?? {};
  const selection = useSelection(points);
  const tabBarInset = useTabBarInset();

  const isSelecting = selection.ids !== undefined && !isLibraryEmpty;
  const isFiltered = query !== undefined;
  const hasResult = isFiltered && points.length > 0;
  const canUpdateOrigin =
    isVisible && !isSelecting && sortOrder === 'distance' && points.length > 1;
  const controlsInset = tabBarInset + (isSelecting || hasResult ? CONTROL_INSET : 0);
  useBackHandler(isSelecting && isVisible, selection.stop);

  return (
    <View style={styles.screen}>
      {isSelecting ? (
        <SelectionHeader selection={selection} rowCount={points.length} />
      ) : (
        <ListHeader
          rowCount={points.length}
          isFiltered={isFiltered}
          onStartSelection={selection.start}
        />
      )}
      {isLibraryEmpty ? (
        <NoPointsState />
      ) : (
        <>
          <QueryBar />
          <ListProgress pointList={pointList} />
          {content ? (
            <PointRows
              // FlashList moves recycled rows only visually. A new order mounts a new list, so
              // that a screen reader follows that order too.
              key={[sortOrder, origin?.lat, origin?.lon].join()}
              pointList={pointList}
              selection={selection}
              bottomInset={controlsInset + CONTROL_INSET}
            />
          ) : (
            <View style={styles.skeleton}>
              <SkeletonRows label="Loading your points" rowCount={8} />
            </View>
          )}
        </>
      )}
      {points.length > 0 && <BottomFade height={controlsInset} />}
      <View style={[styles.controls, { bottom: tabBarInset }]}>
        {canUpdateOrigin && <UpdateOriginButton origin={origin} />}
        {isSelecting && (
          <SelectionActions selection={selection} isFiltered={isFiltered} isDisabled={isUpdating} />
        )}
        {!isSelecting && hasResult && <ResultActions query={query} isDisabled={isUpdating} />}
      </View>
      <SnackbarAnchor bottom={controlsInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skeleton: { flex: 1, paddingHorizontal: PAGE_PADDING, paddingTop: 6, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    gap: CONTROL_GAP,
    pointerEvents: 'box-none',
  },
});
