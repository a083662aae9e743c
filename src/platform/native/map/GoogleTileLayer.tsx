import { useContext, useEffect, useState, type ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import { useServices } from '../../../components/hooks/useServices';
import { GOOGLE_TILE_PIXEL_SIZE } from '../../../services/tiles/google/googleTileSource';
import { ThemeContext } from '../../../theme/theme';
import { createTileMirror } from './tileMirror';

/** Tiles that arrive within this time are shown by one remount. */
const BATCH_DELAY_MS = 150;
/** The previous layer stays this long, so that the map does not flicker while the new one loads. */
const OVERLAP_DURATION_MS = 1000;

/** Shows the tile service's tiles. Only a remount makes `UrlTile` read new files on both platforms. */
export function GoogleTileLayer(): ReactElement[] {
  const { tiles, adapters } = useServices();
  const { clock } = adapters;
  const theme = useContext(ThemeContext);
  const [mirror] = useState(createTileMirror);
  const [revision, setRevision] = useState(0);
  const [settledRevision, setSettledRevision] = useState(0);

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    const scheduleBatch = (): void => {
      cancelTimer ??= clock.startTimer(() => {
        cancelTimer = undefined;
        void mirror.synchronize(tiles.getState().tiles, theme).then((hasWritten) => {
          if (hasWritten) setRevision((previousRevision) => previousRevision + 1);
        });
      }, BATCH_DELAY_MS);
    };
    scheduleBatch();
    const unsubscribe = tiles.subscribe(scheduleBatch);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [clock, mirror, theme, tiles]);

  useEffect(
    () => clock.startTimer(() => setSettledRevision(revision), OVERLAP_DURATION_MS),
    [clock, revision],
  );

  const revisions = revision === settledRevision ? [revision] : [revision - 1, revision];
  return revisions.map((layerRevision) => (
    <UrlTile
      key={layerRevision}
      testID="google-tiles"
      urlTemplate={`${mirror.directoryUri}/{z}/{x}/{y}`}
      // Android reads this plain path instead of the template, and in offline mode never downloads.
      tileCachePath={decodeURI(mirror.directoryUri.replace('file://', ''))}
      offlineMode
      tileSize={GOOGLE_TILE_PIXEL_SIZE}
      zIndex={layerRevision}
    />
  ));
}
