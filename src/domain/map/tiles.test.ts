import { listVisibleTiles, locateInAncestor } from './tiles';

test('lists only the tiles that overlap the viewport', () => {
  const tiles = listVisibleTiles({ lat: 0, lon: 0, zoom: 3, width: 512, height: 512 }, 3);
  expect(tiles.map(({ x, y }) => `${x},${y}`)).toEqual(['3,3', '4,3', '3,4', '4,4']);
});

test('wraps columns at the antimeridian', () => {
  const tiles = listVisibleTiles({ lat: 20, lon: 180, zoom: 3, width: 100, height: 1 }, 3);
  expect(tiles.map(({ x }) => x)).toEqual([7, 0]);
});

test('lists each tile once when the viewport is larger than the world', () => {
  expect(listVisibleTiles({ lat: 0, lon: 0, zoom: 2, width: 3000, height: 3000 }, 2)).toHaveLength(
    16,
  );
});

test('locates a tile in its ancestor', () => {
  const part = locateInAncestor({ z: 5, x: 13, y: 7 }, { z: 3, x: 3, y: 1 });
  expect(part).toEqual({ left: 0.25, top: 0.75, size: 0.25 });
});
