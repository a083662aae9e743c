import { Component, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Camera, MapMarkerProps, MapViewProps } from 'react-native-maps';

// Stands in for react-native-maps' native views. Each renders a View that keeps all of its props,
// so that a test can read them and fire their events. The clustering library runs unchanged on it.

export const PROVIDER_GOOGLE = 'google';

export const mapLog = {
  cameraMoves: [] as Partial<Camera>[],
  /** The accessibility label of each marker that mounted or rendered. */
  mountedMarkers: [] as (string | undefined)[],
  renderedMarkers: [] as (string | undefined)[],
};

export function clearMapLog(): void {
  for (const entries of Object.values(mapLog)) entries.length = 0;
}

export default class MapView extends Component<MapViewProps, { isReady: boolean }> {
  override state = { isReady: false };

  animateCamera(camera: Partial<Camera>): void {
    mapLog.cameraMoves.push(camera);
  }

  /** Like the real one, it renders no children until the map is ready. */
  override render(): ReactNode {
    const onMapReady = (): void => this.setState({ isReady: true }, this.props.onMapReady);
    const children = this.state.isReady ? this.props.children : null;
    return <NativeView {...this.props} {...{ onMapReady, children }} />;
  }
}

export function Marker(props: MapMarkerProps): ReactElement {
  const { accessibilityLabel } = props;
  useEffect(() => void mapLog.mountedMarkers.push(accessibilityLabel), [accessibilityLabel]);
  useEffect(() => void mapLog.renderedMarkers.push(accessibilityLabel));
  return <NativeView {...props} />;
}

function NativeView(props: object): ReactElement {
  return <View {...props} />;
}

export { NativeView as Circle, NativeView as UrlTile };
