import { Directory, File, Paths } from 'expo-file-system';
import type { TileImage } from '../../../domain/map/tiles';
import { createSerialQueue } from '../../../services/serialQueue';
import type { VisibleTile } from '../../../services/tiles/tileService';
import type { Theme } from '../../../theme/theme';
import { renderTile } from './renderTile';

/** The native map cannot read SQLite, so the visible tiles are copied to `<directory>/z/x/y`. */
export interface TileMirror {
  /** A `file://` URI without a trailing slash. */
  readonly directoryUri: string;
  /**
   * Makes the directory hold exactly the drawable `tiles`, and resolves true if it wrote a file.
   * Calls run one after another. A file that could not be written is tried again by the next call.
   */
  synchronize(tiles: readonly VisibleTile[], theme: Theme): Promise<boolean>;
}

interface FileContent {
  readonly image?: TileImage;
  readonly theme: Theme;
}

export function createTileMirror(): TileMirror {
  const directory = new Directory(Paths.cache, 'map-tiles');
  const contentsByKey = new Map<string, FileContent>();
  const enqueue = createSerialQueue();

  /** Writes under a temporary name first, so that the map never reads half a file. */
  async function writeFile(key: string, bytes: Uint8Array): Promise<void> {
    const temporaryFile = new File(directory, `${key}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    await temporaryFile.write(bytes);
    await temporaryFile.move(new File(directory, key), { overwrite: true });
  }

  function deleteOtherFiles(keptKeys: ReadonlySet<string>): void {
    for (const key of contentsByKey.keys()) {
      if (keptKeys.has(key)) continue;
      contentsByKey.delete(key);
      const file = new File(directory, key);
      if (file.exists) file.delete();
    }
    // This also removes empty subdirectories, and whatever an earlier run of the app left.
    if (contentsByKey.size === 0 && directory.exists) directory.delete();
  }

  async function updateFiles(tiles: readonly VisibleTile[], theme: Theme): Promise<boolean> {
    deleteOtherFiles(new Set(tiles.map(({ key }) => key)));
    let hasWritten = false;
    for (const tile of tiles) {
      const { key, image, status } = tile;
      const content = contentsByKey.get(key);
      if (status === 'loading' && !image) continue;
      if (content?.theme === theme && content.image === image) continue;
      await writeFile(key, renderTile(tile, theme));
      contentsByKey.set(key, { image, theme });
      hasWritten = true;
    }
    return hasWritten;
  }

  return {
    directoryUri: directory.uri.replace(/\/$/, ''),
    // After a failure some files may have been written, which the map should then show.
    synchronize: (tiles, theme) => enqueue(() => updateFiles(tiles, theme)).catch(() => true),
  };
}
