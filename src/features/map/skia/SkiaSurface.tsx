import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../../components/hooks/useServices';
import { clusterOverlappingPoints, getClusterZoom } from '../../../domain/map/markers';
import { unprojectPosition } from '../../../domain/map/viewport';
import type { MapSurfaceProps } from '../../../platform/MapSurface';
import { SkiaBaseLayer } from './SkiaBaseLayer';
import { SkiaClusterMarker, SkiaPointMarker, SkiaPositionMarker } from './SkiaMarkers';
import { listTouchTargets } from './touchTargets';
import { useLiveCamera } from './useLiveCamera';
import { useMapGestures } from './useMapGestures';

/** The map without the Google Maps SDK: Skia draws the tiles, and the markers are views. */
export function SkiaSurface(props: MapSurfaceProps): ReactElement {
  const { viewport, markers, selectedPoint, events } = props;
  const { vibrator } = useServices().adapters;
  const camera = useLiveCamera(props);
  const zoom = getClusterZoom(viewport.zoom);
  const shownMarkers = useMemo(() => clusterOverlappingPoints(markers, zoom), [markers, zoom]);
  const targets = useMemo(
    () => listTouchTargets(shownMarkers, selectedPoint),
    [selectedPoint, shownMarkers],
  );

  // The drag ends after the render that has the moved point, so that its marker does not jump back.
  const [dropCount, setDropCount] = useState(0);
  useEffect(() => camera.drag.set(undefined), [camera.drag, dropCount]);

  const gestures = useMapGestures(camera, targets, {
    onStart: events.onGestureStart,
    onDragStart() {
      events.onGestureStart();
      vibrator.vibrateForConfirmation();
    },
    onLongPress: ({ x, y }) => events.onLongPress(unprojectPosition(x, y)),
    onTap(target) {
      const cluster = shownMarkers.clusters.find(({ key }) => key === target?.key);
      if (cluster) events.onClusterPress(cluster.getPoints());
      else if (target) events.onPointPress(target.key);
      else events.onPress();
    },
    onDrop({ key, x, y }) {
      events.onPointDrop(key, unprojectPosition(x, y));
      setDropCount((count) => count + 1);
    },
  });

  const points = selectedPoint ? [...shownMarkers.points, selectedPoint] : shownMarkers.points;
  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} testID="skia-map" style={[StyleSheet.absoluteFill, styles.surface]}>
        <SkiaBaseLayer camera={camera} selectedPoint={selectedPoint} />
        <SkiaPositionMarker camera={camera} />
        {shownMarkers.clusters.map((cluster) => (
          <SkiaClusterMarker key={cluster.key} camera={camera} events={events} cluster={cluster} />
        ))}
        {points.map((point) => (
          <SkiaPointMarker
            key={point.id}
            camera={camera}
            events={events}
            point={point}
            isSelected={point === selectedPoint}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
});
