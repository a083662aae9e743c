import { createTestStandIns } from '../../../test/helpers/startServices';
import { createTileCache, type CachedTile } from './tileCache';

function createTile(x: number, fields: Partial<CachedTile> = {}): CachedTile {
  const bytes = new Uint8Array(100).fill(x);
  return { z: 10, x, y: 0, bytes, fetchedAt: x, expiresAt: 9000, etag: null, ...fields };
}

test('keeps a tile across a restart', async () => {
  const { databases } = createTestStandIns();
  await createTileCache(databases).put(createTile(1));
  expect(await createTileCache(databases).findNearest({ z: 10, x: 1, y: 0 })).toEqual(
    createTile(1),
  );
});

test('prefers the nearest ancestor', async () => {
  const cache = createTileCache(createTestStandIns().databases);
  await cache.put(createTile(0, { z: 8 }));
  await cache.put(createTile(0, { z: 9 }));
  expect(await cache.findNearest({ z: 10, x: 1, y: 1 })).toMatchObject({ z: 9 });
});

test('evicts the tiles that were fetched longest ago once the cap is passed', async () => {
  const cache = createTileCache(createTestStandIns().databases, 400);
  for (const x of [2, 1, 3, 4, 5]) await cache.put(createTile(x));
  const tiles = await Promise.all(
    [1, 2, 3, 4, 5].map((x) => cache.findNearest({ z: 10, x, y: 0 })),
  );
  expect(tiles.map((tile) => tile?.x)).toEqual([undefined, undefined, 3, 4, 5]);
});

test('opens the database again after a failed attempt', async () => {
  const { databases } = createTestStandIns();
  jest.spyOn(databases, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  const cache = createTileCache(databases);
  await expect(cache.getSizeBytes()).rejects.toThrow('disk I/O error');
  expect(await cache.getSizeBytes()).toBe(0);
});
