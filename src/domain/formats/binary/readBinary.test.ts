import { encodeBinaryRupi, encodeOv2 } from '../../../../dev/sampleData/encodeBinaryFiles';
import { getNames, readWholeFile } from '../../../../test/helpers/pointFiles';

const POINTS = [
  { lon: -1.55004, lat: 47.30003, name: 'Château de la route des églises' },
  { lon: 11.57549, lat: -48.13743, name: 'max @70' },
];
const RUPI_ROOT_OFFSET = 18;
const RUPI_TARGET_OFFSET = 38;

describe('OV2', () => {
  test.each([
    ['Latin-1', false],
    ['UTF-8', true],
  ])('records with %s names are read', (_encoding, isUtf8) => {
    expect(readWholeFile('list.ov2', encodeOv2(POINTS, isUtf8)).points).toMatchObject(POINTS);
  });

  test('a line break in a name does not shift the later names', () => {
    const bytes = encodeOv2(['A\nB', 'C'].map((name) => ({ lon: 1, lat: 2, name })));

    expect(getNames(readWholeFile('list.ov2', bytes))).toEqual(['A B', 'C']);
  });

  test('an unknown record with a plausible length is skipped and counted', () => {
    const bytes = Uint8Array.of(9, 6, 0, 0, 0, 42, ...encodeOv2(POINTS));

    expect(readWholeFile('list.ov2', bytes)).toMatchObject({
      pointCount: 2,
      skippedRows: [{ row: 1, reason: 'unknown record type 9' }],
    });
  });

  test('an unknown record without a plausible length is reported by its type', () => {
    const bytes = Uint8Array.of(...encodeOv2(POINTS), 9, 0, 0, 0, 0);

    expect(() => readWholeFile('list.ov2', bytes)).toThrow(/unknown record type 9/);
  });
});

describe('binary RUPI', () => {
  test('records are read', () => {
    expect(readWholeFile('list.rupi', encodeBinaryRupi(POINTS)).points).toMatchObject(POINTS);
  });

  test('an index that refers to itself is refused', () => {
    const bytes = encodeBinaryRupi(POINTS);
    new DataView(bytes.buffer).setUint32(RUPI_TARGET_OFFSET, RUPI_ROOT_OFFSET, true);

    expect(() => readWholeFile('list.rupi', bytes)).toThrow(/referenced twice/);
  });

  test('an index that reaches fewer points than the header states is refused', () => {
    const bytes = encodeBinaryRupi(POINTS);
    bytes[RUPI_ROOT_OFFSET] = 0;

    expect(() => readWholeFile('list.rupi', bytes)).toThrow(/0 of its 2 points/);
  });
});

test.each([
  ['max 70', 70],
  ['average 110', 110],
  ['Max 70 Club', undefined],
])('the OV2 name "%s" gives the speed limit %s', (name, speedLimitKmh) => {
  const { points } = readWholeFile('list.ov2', encodeOv2([{ lon: 11.5, lat: 48.1, name }]));

  expect(points.map((point) => point.speedLimitKmh)).toEqual([speedLimitKmh]);
});
