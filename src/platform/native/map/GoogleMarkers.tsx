import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Circle, Marker, type LatLng, type MapMarkerProps } from 'react-native-maps';
import { useCategory } from '../../../components/hooks/useCategory';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { useStableCallback } from '../../../components/hooks/useStableCallback';
import { ClusterBubble } from '../../../components/map/ClusterBubble';
import { getRadiusPaint } from '../../../components/map/mapPaint';
import { PointPin } from '../../../components/map/PointPin';
import { PositionPuck } from '../../../components/map/PositionPuck';
import type { Point } from '../../../domain/model/point';
import { formatCount } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';
import type { MapSurfaceEvents } from '../../MapSurface';
import { convertFromLatLng, convertToLatLng } from './regions';

const CENTER = { x: 0.5, y: 0.5 };
/** Long enough for a marker's view to be laid out and rasterised. */
const TRACKING_DURATION_MS = 500;
/** Tile layers and circles share one stacking order, in which each new tile layer is one higher. */
const ABOVE_TILES_Z_INDEX = 1_000_000;

/**
 * A marker whose view the map rasterises only just after it has mounted, because tracking redraws
 * it continuously. Give it a `key` that changes with its appearance.
 */
function RasterMarker(props: MapMarkerProps): ReactElement {
  const { clock } = useServices().adapters;
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => clock.startTimer(() => setIsTracking(false), TRACKING_DURATION_MS), [clock]);
  return <Marker anchor={CENTER} tracksViewChanges={isTracking} stopPropagation {...props} />;
}

interface PointMarkerProps {
  readonly point: Point;
  /** The position of `point`. The clustering library looks for this prop on its children. */
  readonly coordinate: LatLng;
  readonly isSelected: boolean;
  readonly events: MapSurfaceEvents;
}

export const GooglePointMarker = memo(
  function GooglePointMarker(props: PointMarkerProps): ReactElement {
    const { point, coordinate, isSelected, events } = props;
    const category = useCategory(point.categoryId);
    // A drag moves the native marker and not its prop, so a refused move needs a remount.
    const [refusalCount, setRefusalCount] = useState(0);
    const appearance = [category.color, category.icon, category.enabled, point.enabled];
    return (
      <RasterMarker
        key={[...appearance, refusalCount].join()}
        testID="point-marker"
        accessibilityLabel={point.name}
        coordinate={coordinate}
        zIndex={isSelected ? 2 : 1}
        draggable
        onPress={() => events.onPointPress(point.id)}
        onDragStart={events.onGestureStart}
        onDragEnd={({ nativeEvent }) => {
          const isMoved = events.onPointDrop(point.id, convertFromLatLng(nativeEvent.coordinate));
          if (!isMoved) setRefusalCount(refusalCount + 1);
        }}
      >
        <PointPin point={point} category={category} isSelected={isSelected} />
      </RasterMarker>
    );
  },
  // `coordinate` is a new object in each render, and follows from `point`.
  (previous, next) => previous.point === next.point && previous.isSelected === next.isSelected,
);

interface ClusterMarkerProps {
  readonly position: LatLng;
  readonly count: number;
  readonly onPress: () => void;
}

/** Each pan and edit makes new cluster objects; the marker renders only when its values change. */
export function GoogleClusterMarker({
  position,
  count,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { latitude, longitude } = position;
  const pressCluster = useStableCallback(onPress);
  return useMemo(
    () => (
      <RasterMarker
        key={count}
        testID="cluster-marker"
        accessibilityLabel={formatCount(count, 'point')}
        coordinate={{ latitude, longitude }}
        zIndex={1}
        onPress={pressCluster}
      >
        <ClusterBubble count={count} />
      </RasterMarker>
    ),
    [count, latitude, longitude, pressCluster],
  );
}

export function GoogleSelection({
  point,
  events,
}: Pick<PointMarkerProps, 'point' | 'events'>): ReactElement {
  const { color, radiusM } = useCategory(point.categoryId);
  const coordinate = convertToLatLng(point);
  return (
    <>
      <Circle
        testID="alert-radius"
        center={coordinate}
        radius={radiusM}
        zIndex={ABOVE_TILES_Z_INDEX}
        {...getRadiusPaint(color)}
      />
      <GooglePointMarker point={point} coordinate={coordinate} isSelected events={events} />
    </>
  );
}

/** Reads the fix itself, so that a fix re-renders no other child of the map. */
export function GooglePositionMarker(): ReactElement | null {
  const fix = useDrive((state) => state.fix);
  const { accent } = useColors();
  if (!fix) return null;
  const hasHeading = fix.headingDeg !== undefined;
  return (
    <RasterMarker
      key={[hasHeading, accent].join()}
      testID="position-marker"
      accessibilityLabel="My position"
      coordinate={convertToLatLng(fix)}
      rotation={fix.headingDeg ?? 0}
      flat
      tappable={false}
    >
      <PositionPuck hasHeading={hasHeading} />
    </RasterMarker>
  );
}
