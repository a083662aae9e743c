import type { ParsedPoint } from '../formats/types';
import { adjustPoint } from './adjustPoint';

const POINT: ParsedPoint = { lat: 52, lon: -1, name: 'Camera', source: 'txt' };
const MPH = { speedUnits: 'imperial', reverseDirections: false } as const;
const REVERSED = { speedUnits: 'metric', reverseDirections: true } as const;

test('converts a limit from mph', () => {
  expect(adjustPoint({ ...POINT, speedLimitKmh: 30 }, MPH).speedLimitKmh).toBe(48.28);
});

test('drops a limit that is out of range after the conversion', () => {
  expect(adjustPoint({ ...POINT, speedLimitKmh: 255 }, MPH).speedLimitKmh).toBeUndefined();
});

test('reverses a direction across north', () => {
  expect(adjustPoint({ ...POINT, directionDeg: 180 }, REVERSED).directionDeg).toBe(0);
});

test('gives no limit or direction to a point without one', () => {
  expect(adjustPoint(POINT, { speedUnits: 'imperial', reverseDirections: true })).toBe(POINT);
});
