import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { PROVIDER_GOOGLE, type default as MapView } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { ZOOM_RANGE } from '../../../domain/map/viewport';
import type { Point } from '../../../domain/model/point';
import type { MapSurfaceProps } from '../../MapSurface';
import {
  GoogleClusterMarker,
  GooglePointMarker,
  GooglePositionMarker,
  GoogleSelection,
} from './GoogleMarkers';
import { GoogleTileLayer } from './GoogleTileLayer';
import { convertFromLatLng, convertFromRegion, convertToLatLng, convertToRegion } from './regions';

const CAMERA_DURATION_MS = 400;
/** These props are deprecated for Apple Maps only; the Google provider has no others. */
const ZOOM_LIMITS = { minZoomLevel: ZOOM_RANGE.min, maxZoomLevel: ZOOM_RANGE.max };
/** The library clusters about one zoom level out, so this is 36 to 72 pixels on screen. */
const CLUSTER_RADIUS = 36;

/** What the clustering library passes to `renderCluster`; its own types say `any`. */
interface LibraryCluster {
  readonly geometry: { readonly coordinates: readonly [number, number] };
  readonly properties: { readonly point_count: number };
  readonly onPress: () => void;
}

/** What it passes to `onClusterPress`: `properties` holds the props of each clustered child. */
interface LibraryLeaf {
  readonly properties: { readonly point: Point };
}

/** The map on the Google Maps SDK. It draws the app's own tiles, so that they work offline. */
export function GoogleSurface(
  props: MapSurfaceProps & { readonly onReady: () => void },
): ReactElement {
  const { viewport, cameraTarget, events, onReady } = props;
  const [initialRegion] = useState(() => convertToRegion(viewport));
  const [isReady, setIsReady] = useState(false);
  // The library ignores a callback ref, and its types name the wrong class for this one.
  const mapRef = useRef<ClusteredMapView & MapView>(null);
  const isMotionReduced = useReducedMotion();
  const children = useMapChildren(props);
  // Lifts Google's logo above the tab bar. It is symmetric, so the camera stays at the centre.
  const inset = useTabBarInset();
  const mapPadding = useMemo(() => ({ top: inset, right: 0, bottom: inset, left: 0 }), [inset]);

  useEffect(() => {
    if (!isReady) return;
    const camera = { center: convertToLatLng(cameraTarget), zoom: cameraTarget.zoom };
    if (isMotionReduced) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: CAMERA_DURATION_MS });
  }, [cameraTarget, isMotionReduced, isReady]);

  return (
    <ClusteredMapView
      ref={mapRef}
      testID="google-map"
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="none"
      initialRegion={initialRegion}
      mapPadding={isReady ? mapPadding : undefined}
      {...ZOOM_LIMITS}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      radius={CLUSTER_RADIUS}
      animationEnabled={false}
      // The spiral draws markers at false coordinates, which a drag would then store.
      spiralEnabled={false}
      preserveClusterPressBehavior
      renderCluster={renderLibraryCluster}
      onClusterPress={(_cluster: unknown, leaves: unknown) => {
        events.onClusterPress((leaves as LibraryLeaf[]).map(({ properties }) => properties.point));
      }}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) events.onGestureStart();
      }}
      onRegionChangeComplete={(region) => {
        // A map that is not laid out reports an empty region.
        if (region.latitudeDelta <= 0) return;
        events.onCameraChange(convertFromRegion(region, viewport.width));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') events.onPress();
      }}
      onLongPress={({ nativeEvent }) =>
        events.onLongPress(convertFromLatLng(nativeEvent.coordinate))
      }
    >
      {children}
    </ClusteredMapView>
  );
}

/**
 * Memoised, because the library rebuilds its index whenever `children` changes identity. For one
 * render it then applies its old indexes to the new children, so all that it must not cluster is
 * one first child, which no such index refers to.
 */
function useMapChildren(props: MapSurfaceProps): ReactElement[] {
  const { markers, selectedPoint, events } = props;
  return useMemo(
    () => [
      <Fragment key="unclustered">
        <GoogleTileLayer />
        <GooglePositionMarker />
        {selectedPoint && (
          <GoogleSelection key={selectedPoint.id} point={selectedPoint} events={events} />
        )}
        {markers.clusters.map((cluster) => (
          <GoogleClusterMarker
            key={cluster.key}
            position={convertToLatLng(cluster)}
            count={cluster.count}
            onPress={() => events.onClusterPress(cluster.getPoints())}
          />
        ))}
      </Fragment>,
      ...markers.points.map((point) => (
        <GooglePointMarker
          key={point.id}
          point={point}
          coordinate={convertToLatLng(point)}
          isSelected={false}
          events={events}
        />
      )),
    ],
    [events, markers, selectedPoint],
  );
}

/** Keyed by position, because the library's own cluster ids change with each rebuild. */
function renderLibraryCluster({ geometry, properties, onPress }: LibraryCluster): ReactElement {
  const [longitude, latitude] = geometry.coordinates;
  return (
    <GoogleClusterMarker
      key={`${latitude},${longitude}`}
      position={{ latitude, longitude }}
      count={properties.point_count}
      onPress={onPress}
    />
  );
}
