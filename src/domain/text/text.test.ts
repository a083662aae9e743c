import { foldText } from './foldText';
import { formatCompassPoint, formatCount } from './format';
import { parseDecimal } from './parseDecimal';
import { convertFromKmh, convertToKmh, formatDistance } from './units';

test.each([
  ['48.1', 48.1],
  ['48,1', 48.1],
  [' -74 ', -74],
  ['\u22123,5', -3.5],
  ['1e-5', 0.00001],
])('parseDecimal reads %p as %p', (text, expected) => expect(parseDecimal(text)).toBe(expected));

test.each(['', ' ', 'NaN', 'Infinity', '0x9E', '2018-03-01', '1.234,5', '48.1N'])(
  'parseDecimal rejects %p',
  (text) => expect(parseDecimal(text)).toBeUndefined(),
);

test.each([
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['Côte-d’Or', "cote-d'or"],
  ['東京', '東京'],
])('foldText turns %p into %p', (text, expected) => expect(foldText(text)).toBe(expected));

test.each([
  [7.4, 'metric', '7 m'],
  [283, 'metric', '280 m'],
  [996, 'metric', '1.0 km'],
  [9960, 'metric', '10 km'],
  [150, 'imperial', '490 ft'],
  [500, 'imperial', '0.3 mi'],
] as const)('%p m in %s units reads %p', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test('every whole mph value survives storage in km/h', () => {
  const speedsMph = Array.from({ length: 186 }, (_, index) => index);

  const restored = speedsMph.map((mph) =>
    convertFromKmh(convertToKmh(mph, 'imperial'), 'imperial'),
  );

  expect(restored).toEqual(speedsMph);
});

test.each([
  [1, '1 point'],
  [0, '0 points'],
  [1_025_693, '1,025,693 points'],
])('a count of %p reads %p', (count, expected) =>
  expect(formatCount(count, 'point')).toBe(expected),
);

test.each([
  [42, 'NE'],
  [359, 'N'],
  [-90, 'W'],
])('a bearing of %p° is %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});
