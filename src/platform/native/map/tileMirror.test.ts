import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { encodePng } from '../../../../dev/standIns/map/encodePng';
import { getTileKey, type TileId, type TileImage } from '../../../domain/map/tiles';
import type { VisibleTile } from '../../../services/tiles/tileService';
import { DARK_THEME, LIGHT_THEME } from '../../../theme/theme';
import { createTileMirror, type TileMirror } from './tileMirror';

const PARENT_ID = { z: 9, x: 1, y: 1 };
/** White, with a black right half. */
const PARENT_IMAGE = {
  ...PARENT_ID,
  fetchedAt: 0,
  bytes: encodePng(16, (x) => (x < 8 ? 0xffffff : 0)),
};
const PARENT_TILE = createTile(PARENT_ID, PARENT_IMAGE);

let mirror: TileMirror;

beforeEach(() => {
  mirror = createTileMirror();
});

function createTile(id: TileId, image?: TileImage): VisibleTile {
  return { id, key: getTileKey(id), status: image ? 'current' : 'failed', image };
}

function getFile({ key }: VisibleTile): File {
  return new File(`${mirror.directoryUri}/${key}`);
}

/** The red channel, 0 to 255, in the middle of the tile's left half. */
async function readBrightness(tile: VisibleTile): Promise<number | undefined> {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await getFile(tile).bytes()));
  return image?.readPixels()?.[(256 * 512 + 128) * 4];
}

test("writes a tile's own bytes in the light theme", async () => {
  await mirror.synchronize([PARENT_TILE], LIGHT_THEME);
  expect(Array.from(await getFile(PARENT_TILE).bytes())).toEqual(Array.from(PARENT_IMAGE.bytes));
});

test('darkens a tile in the dark theme', async () => {
  await mirror.synchronize([PARENT_TILE], DARK_THEME);
  expect(await readBrightness(PARENT_TILE)).toBeLessThan(60);
});

test("enlarges the tile's part of an ancestor", async () => {
  const rightChild = createTile({ z: 10, x: 3, y: 2 }, PARENT_IMAGE);
  await mirror.synchronize([rightChild], LIGHT_THEME);
  expect(await readBrightness(rightChild)).toBe(0);
});

test('writes grey for a tile that failed', async () => {
  const failedTile = createTile(PARENT_ID);
  await mirror.synchronize([failedTile], LIGHT_THEME);
  expect(await readBrightness(failedTile)).toBeCloseTo(0xe5, -1);
});

test('writes nothing when the tiles are unchanged', async () => {
  await mirror.synchronize([PARENT_TILE], LIGHT_THEME);
  expect(await mirror.synchronize([PARENT_TILE], LIGHT_THEME)).toBe(false);
});

test('deletes the file of a tile that has left the view', async () => {
  const otherTile = createTile({ z: 9, x: 2, y: 1 });
  await mirror.synchronize([PARENT_TILE, otherTile], LIGHT_THEME);
  await mirror.synchronize([otherTile], LIGHT_THEME);
  expect([PARENT_TILE, otherTile].map((tile) => getFile(tile).exists)).toEqual([false, true]);
});
