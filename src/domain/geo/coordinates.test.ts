import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
} from './coordinates';

test('one degree of latitude is 111,195 m on a sphere of radius 6,371 km', () => {
  expect(computeDistanceM({ lat: 10, lon: 5 }, { lat: 11, lon: 5 })).toBeCloseTo(111_194.93, 1);
});

test('distance and bearing take the short way across the antimeridian', () => {
  const [west, east] = [
    { lat: 0, lon: 179.999 },
    { lat: 0, lon: -179.999 },
  ];

  expect(computeDistanceM(west, east)).toBeCloseTo(222.39, 1);
  expect(computeBearingDeg(west, east)).toBeCloseTo(90);
});

test('a destination lies at the given distance and bearing', () => {
  const origin = { lat: 69.6, lon: 18.9 };

  const destination = computeDestination(origin, 237, 5000);

  expect(computeDistanceM(origin, destination)).toBeCloseTo(5000);
  expect(computeBearingDeg(origin, destination)).toBeCloseTo(237);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
])('the turn from %p° to %p° is %p°', (fromDeg, toDeg, expected) => {
  expect(computeAngleDifferenceDeg(fromDeg, toDeg)).toBe(expected);
});
