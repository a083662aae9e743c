import { createTestPoint } from '../../../test/helpers/createTestPoint';
import type { Units } from '../model/settings';
import {
  createPointFormValues,
  parsePointForm,
  type PointFormResult,
  type PointFormValues,
} from './pointForm';

const CAMERA = createTestPoint({
  lat: 52.123456789,
  lon: 4.987654321,
  note: ' padded ',
  speedLimitKmh: 48.28,
  directionDeg: 42.5,
});

function parseEdits(
  edits: Partial<PointFormValues>,
  units: Units = 'metric',
  point = CAMERA,
): PointFormResult {
  return parsePointForm({ ...createPointFormValues(point, units), ...edits }, point, units);
}

test('untouched fields are not among the changes, although the form rounds them', () => {
  expect(parseEdits({ name: ' A13 ' })).toStrictEqual({ changes: { name: 'A13' }, errors: {} });
});

test('an untouched field that breaks a rule does not block other changes', () => {
  const point = createTestPoint({ name: '', speedLimitKmh: 10 });

  expect(parseEdits({ enabled: false }, 'imperial', point)).toStrictEqual({
    changes: { enabled: false },
    errors: {},
  });
});

test('a tiny coordinate is shown without an exponent', () => {
  const values = createPointFormValues(createTestPoint({ lat: 1e-6, lon: -1e-9 }), 'metric');

  expect([values.lat, values.lon]).toEqual(['0.000001', '0']);
});

test.each([
  [{ name: '  ' }, { name: 'Enter a name.' }],
  [{ name: 'x'.repeat(121) }, { name: 'Use at most 120 characters. This name has 121.' }],
  [{ lat: '90,1' }, { lat: 'Enter a latitude from -90 to 90.' }],
  [{ lon: '-180.1' }, { lon: 'Enter a longitude from -180 to 180.' }],
  [{ lat: '' }, { lat: 'Enter the latitude as a number, such as 52.0258.' }],
])('%j is refused with its cause', (edits, expectedErrors) => {
  expect(parseEdits(edits).errors).toEqual(expectedErrors);
});

test('the ends of the coordinate ranges are valid', () => {
  expect(parseEdits({ lat: '-90', lon: '180' }).changes).toEqual({ lat: -90, lon: 180 });
});

test.each(['9', '301', '50.5', 'fast', '30 mph'])(
  'the metric limit %j is refused',
  (speedLimit) => {
    expect(parseEdits({ speedLimit }).errors).toEqual({
      speedLimit: 'Enter a whole number from 10 to 300 km/h, or leave it empty.',
    });
  },
);

test.each(['70', ' 70 MPH'])('the imperial limit %j is stored in km/h', (speedLimit) => {
  expect(parseEdits({ speedLimit }, 'imperial').changes).toEqual({ speedLimitKmh: 112.65 });
});

test('an imperial limit states its range in mph', () => {
  expect(parseEdits({ speedLimit: '6' }, 'imperial').errors.speedLimit).toContain('7 to 186 mph');
});

test('emptying the limit and the note removes them', () => {
  expect(parseEdits({ speedLimit: ' ', note: '' }).changes).toStrictEqual({
    speedLimitKmh: undefined,
    note: undefined,
  });
});

test('switching to both ways keeps the exact direction', () => {
  expect(parseEdits({ directionMode: 'bothWays' }).changes).toEqual({
    directionDeg: 42.5,
    isBidirectional: true,
  });
});

test('switching to any direction removes the direction', () => {
  expect(parseEdits({ directionMode: 'any' }).changes).toStrictEqual({
    directionDeg: undefined,
    isBidirectional: undefined,
  });
});

test('a heading that was set and then hidden by "any" is no change', () => {
  expect(parseEdits({ directionDeg: 90 }, 'metric', createTestPoint()).changes).toStrictEqual({});
});
