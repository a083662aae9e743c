import type { Position } from 'expo-location/next';
import type { Fix } from '../../../domain/model/fix';
import type { Clock } from '../../Clock';
import { MAX_FIX_AGE_MS } from './maxFixAge';

const CLOCK_OFFSET_TOLERANCE_MS = 500;

/**
 * Returns a function that converts successive positions, or returns undefined for a stale one.
 *
 * Android can stamp a position with satellite time, so on a phone whose clock is wrong every
 * position looks stale. A constant age reveals that, and such a position gets its arrival time.
 */
export function createAndroidFixReader(clock: Clock): (position: Position) => Fix | undefined {
  let previousTimestamp = -Infinity;
  let previousAgeMs = Infinity;

  return (position) => {
    const now = clock.now();
    const ageMs = now - position.timestamp;
    const isNewer = position.timestamp > previousTimestamp;
    const isAgeConstant = Math.abs(ageMs - previousAgeMs) <= CLOCK_OFFSET_TOLERANCE_MS;
    previousTimestamp = position.timestamp;
    previousAgeMs = ageMs;

    if (!isNewer) return undefined;
    if (Math.abs(ageMs) <= MAX_FIX_AGE_MS) return convertToFix(position, position.timestamp);
    return isAgeConstant ? convertToFix(position, now) : undefined;
  };
}

function convertToFix(position: Position, at: number): Fix {
  return {
    lat: position.coordinates.latitude,
    lon: position.coordinates.longitude,
    speedMps: position.speed ?? undefined,
    headingDeg: position.heading ?? undefined,
    accuracyM: position.horizontalAccuracy ?? undefined,
    at,
  };
}
