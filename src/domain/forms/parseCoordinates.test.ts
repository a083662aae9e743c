import * as fc from 'fast-check';
import { parseCoordinate, parseCoordinatePair } from './parseCoordinates';

test.each([
  ['52.5', 52.5],
  [' 52,5 ', 52.5],
  ['+52.5', 52.5],
  ['-52,5', -52.5],
  ['−52.5', -52.5],
  ['– 52.5', -52.5],
  ['\u200e-52.5', -52.5],
  ['.5', 0.5],
  ['-0', 0],
  ['52.5°', 52.5],
  ['52.5° s', -52.5],
  ['N 52.5', 52.5],
  ["N52° 30.0'", 52.5],
  ['52°15′00″S', -52.25],
  ['52°29’60.0”', undefined],
  ['52.5 E', undefined],
  ['-52.5 S', undefined],
  ['52.5.1', undefined],
  ['52 5', undefined],
  ['north', undefined],
  ['-', undefined],
  ['', undefined],
])('the latitude %j parses as %s', (text, expectedLat) => {
  expect(parseCoordinate(text, 'lat')).toBe(expectedLat);
});

test.each([
  '52.5, -4.25',
  '52.5,-4.25',
  '52.5 -4.25',
  '52.5\t-4.25\n',
  '52,5, -4,25',
  '52,5,-4,25',
  '52,5 -4,25',
  '52,5; -4,25',
  '(52.5, -4.25)',
  '52.50000° N, 4.25000° W',
  '52,5° N 4,25° W',
  'N 52.5 W 4.25',
  `52°30'00.0"N 4°15'00.0"W`,
  '52° 30′ 0″ N, 4° 15′ 0″ W',
])('%j parses as a pair', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 52.5, lon: -4.25 });
});

test.each(['52,4', '52. 025', '52, 025', '52,4,3', '52.5, ', '52.5, 4.2, 17', '4.25 E, 52.5 N'])(
  '%j is not a pair',
  (text) => {
    expect(parseCoordinatePair(text)).toBeUndefined();
  },
);

test('any position copied with decimal points or commas parses back', async () => {
  const createDegrees = (maxDeg: number): fc.Arbitrary<number> =>
    fc.integer({ min: -maxDeg * 1e5, max: maxDeg * 1e5 }).map((value) => value / 1e5);
  const decimalMark = fc.constantFrom('.', ',');
  const separator = fc.constantFrom(', ', ',', ' ', ';');

  await fc.assert(
    fc.property(
      createDegrees(90),
      createDegrees(180),
      decimalMark,
      separator,
      (lat, lon, mark, delimiter) => {
        const text = [lat, lon].map((value) => value.toFixed(5).replace('.', mark)).join(delimiter);
        expect(parseCoordinatePair(text)).toEqual({ lat, lon });
      },
    ),
  );
});
