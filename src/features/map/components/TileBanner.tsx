import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../components/hooks/useIsOnline';
import { useServices } from '../../../components/hooks/useServices';
import { MapBanner } from './MapBanner';

/** Explains grey areas. Renders nothing while every visible tile has an image or is loading. */
export function TileBanner(): ReactElement | null {
  const { adapters, tiles } = useServices();
  const isOnline = useIsOnline();
  const hasGreyTile = useStore(tiles, (state) =>
    state.tiles.some(({ status, image }) => status === 'failed' && !image),
  );
  if (!hasGreyTile) return null;
  if (!adapters.map.tileSource) {
    return <MapBanner icon="map-outline" text="This version has no background map." />;
  }
  if (!isOnline) {
    return <MapBanner icon="cloud-off-outline" text="Offline. No saved map for this area." />;
  }
  return (
    <MapBanner
      icon="cloud-alert"
      text="The map could not be loaded."
      action={{ label: 'Try again', onPress: tiles.retry }}
    />
  );
}
