import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCategory } from '../../../components/hooks/useCategory';
import { useDrive } from '../../../components/hooks/useServices';
import { useStableCallback } from '../../../components/hooks/useStableCallback';
import { ClusterBubble } from '../../../components/map/ClusterBubble';
import { MARKER_FRAME_SIZE } from '../../../components/map/markerFrame';
import { PointPin } from '../../../components/map/PointPin';
import { PositionPuck } from '../../../components/map/PositionPuck';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Cluster } from '../../../domain/map/clusters';
import type { Point } from '../../../domain/model/point';
import { formatCount } from '../../../domain/text/format';
import type { MapSurfaceEvents } from '../../../platform/MapSurface';
import { locateMarker, projectPosition, type LiveCamera } from './liveCamera';

const DRAGGED_SCALE = 1.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface PinnedViewProps extends ViewProps {
  readonly camera: LiveCamera;
  readonly markerKey: string;
  readonly position: Coordinates;
}

/** Keeps its child centred on `position` in each frame, without a React render. */
function PinnedView({ camera, markerKey, position, ...props }: PinnedViewProps): ReactElement {
  const marker = { ...projectPosition(position), key: markerKey };
  const placement = useAnimatedStyle(() => {
    const { x, y } = locateMarker(camera, marker);
    const scale = camera.drag.get()?.key === marker.key ? DRAGGED_SCALE : 1;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View accessible {...props} style={[styles.marker, placement]} />;
}

interface MarkerProps {
  readonly camera: LiveCamera;
  readonly events: MapSurfaceEvents;
}

/** Touches go to the surface's gestures; a screen reader activates the marker itself. */
export const SkiaPointMarker = memo(function SkiaPointMarker(
  props: MarkerProps & { readonly point: Point; readonly isSelected: boolean },
): ReactElement {
  const { camera, events, point, isSelected } = props;
  const category = useCategory(point.categoryId);
  return (
    <PinnedView
      camera={camera}
      markerKey={point.id}
      position={point}
      testID="point-marker"
      role="button"
      aria-label={`${point.name}, ${category.name}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => events.onPointPress(point.id)}
    >
      <PointPin point={point} category={category} isSelected={isSelected} />
    </PinnedView>
  );
});

/** Each pan and edit makes new cluster objects; the marker renders only when its values change. */
export function SkiaClusterMarker(
  props: MarkerProps & { readonly cluster: Cluster },
): ReactElement {
  const { camera, events, cluster } = props;
  const { key, lat, lon, count } = cluster;
  const pressCluster = useStableCallback(() => events.onClusterPress(cluster.getPoints()));
  return useMemo(
    () => (
      <PinnedView
        camera={camera}
        markerKey={key}
        position={{ lat, lon }}
        testID="cluster-marker"
        role="button"
        aria-label={formatCount(count, 'point')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={pressCluster}
      >
        <ClusterBubble count={count} />
      </PinnedView>
    ),
    [camera, count, key, lat, lon, pressCluster],
  );
}

/** Reads the fix itself, so that a fix re-renders no other marker. */
export function SkiaPositionMarker({
  camera,
}: {
  readonly camera: LiveCamera;
}): ReactElement | null {
  const fix = useDrive((state) => state.fix);
  if (!fix) return null;
  return (
    <PinnedView
      camera={camera}
      markerKey="position"
      position={fix}
      role="img"
      aria-label="My position"
    >
      <View style={{ transform: [{ rotate: `${fix.headingDeg ?? 0}deg` }] }}>
        <PositionPuck hasHeading={fix.headingDeg !== undefined} />
      </View>
    </PinnedView>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -MARKER_FRAME_SIZE / 2, top: -MARKER_FRAME_SIZE / 2 },
});
