import { getAncestorTile, type TileId, type TileImage } from '../../domain/map/tiles';
import type { SqlDatabase, SqlDatabaseProvider } from '../../platform/SqlDatabase';

const MAX_CACHE_SIZE_BYTES = 100_000_000;
/** Eviction frees more than it must, so that it does not run again for the next tile. */
const EVICTION_TARGET_RATIO = 0.9;
/** An ancestor further up is too blurred to be of use. */
const MAX_ANCESTOR_LEVEL_COUNT = 4;

// `bytes` is last, so that eviction reads the other columns without reading the images.
const SCHEMA = `
  PRAGMA auto_vacuum = FULL;
  CREATE TABLE IF NOT EXISTS TileCache (
    z INTEGER NOT NULL, x INTEGER NOT NULL, y INTEGER NOT NULL,
    fetchedAt INTEGER NOT NULL, expiresAt INTEGER NOT NULL, etag TEXT, bytes BLOB NOT NULL,
    PRIMARY KEY (z, x, y)
  );`;
const EVICT_OLDEST = `
  DELETE FROM TileCache WHERE rowid IN (
    SELECT id FROM (
      SELECT rowid AS id, sum(length(bytes)) OVER (ORDER BY fetchedAt DESC, rowid DESC) AS total
      FROM TileCache
    ) WHERE total > ?
  )`;

export interface CachedTile extends TileImage {
  readonly expiresAt: number;
  readonly etag: string | null;
}

export interface TileCache {
  /** Returns `tile` itself, or else its nearest cached ancestor. */
  findNearest(tile: TileId): Promise<CachedTile | undefined>;
  /** Stores `tile`, and evicts the tiles that were fetched longest ago once the cap is passed. */
  put(tile: CachedTile): Promise<void>;
  getSizeBytes(): Promise<number>;
  clear(): Promise<void>;
}

/** Opens its database on first use. */
export function createTileCache(
  databases: SqlDatabaseProvider,
  maxSizeBytes: number = MAX_CACHE_SIZE_BYTES,
): TileCache {
  let pendingDatabase: Promise<SqlDatabase> | undefined;
  /** Undefined until measured. Never below the true size: a replaced tile is counted twice. */
  let estimatedSizeBytes: number | undefined;

  async function openDatabase(): Promise<SqlDatabase> {
    const database = await databases.open('tiles.db', 'cache');
    await database.execute(SCHEMA);
    return database;
  }

  function getDatabase(): Promise<SqlDatabase> {
    pendingDatabase ??= openDatabase().catch((error: unknown) => {
      pendingDatabase = undefined;
      throw error;
    });
    return pendingDatabase;
  }

  async function getSizeBytes(): Promise<number> {
    const database = await getDatabase();
    const sql = 'SELECT total(length(bytes)) AS sizeBytes FROM TileCache';
    const [row] = await database.getRows<{ sizeBytes: number }>(sql);
    return row?.sizeBytes ?? 0;
  }

  return {
    getSizeBytes,

    async findNearest(tile) {
      const database = await getDatabase();
      const candidates = Array.from(
        { length: Math.min(tile.z, MAX_ANCESTOR_LEVEL_COUNT) + 1 },
        (_value, levelCount) => getAncestorTile(tile, levelCount),
      );
      const condition = candidates.map(() => '(z = ? AND x = ? AND y = ?)').join(' OR ');
      const [row] = await database.getRows<CachedTile>(
        `SELECT * FROM TileCache WHERE ${condition} ORDER BY z DESC LIMIT 1`,
        candidates.flatMap(({ z, x, y }) => [z, x, y]),
      );
      return row;
    },

    async put({ z, x, y, fetchedAt, expiresAt, etag, bytes }) {
      const database = await getDatabase();
      const values = [z, x, y, fetchedAt, expiresAt, etag, bytes];
      await database.run('INSERT OR REPLACE INTO TileCache VALUES (?, ?, ?, ?, ?, ?, ?)', values);
      if (estimatedSizeBytes === undefined) estimatedSizeBytes = await getSizeBytes();
      else estimatedSizeBytes += bytes.length;
      if (estimatedSizeBytes <= maxSizeBytes) return;
      estimatedSizeBytes = undefined;
      await database.run(EVICT_OLDEST, [maxSizeBytes * EVICTION_TARGET_RATIO]);
    },

    async clear() {
      const database = await getDatabase();
      await database.execute('DELETE FROM TileCache');
      estimatedSizeBytes = undefined;
    },
  };
}
