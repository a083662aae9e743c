import type { LocationObject } from 'expo-location';
import type { Fix } from '../../../domain/model/fix';
import type { Clock } from '../../Clock';
import { MAX_FIX_AGE_MS } from './maxFixAge';

/** Half the receiver's period, so that jitter never delays a due fix by a whole period. */
const INTERVAL_TOLERANCE_MS = 500;

export type IosFixReader = (locations: readonly LocationObject[], intervalS: number) => Fix[];

/**
 * Returns a function that converts successive batches to fixes in time order. iOS has no interval
 * setting, so it also skips the locations that come sooner than `intervalS`.
 */
export function createIosFixReader(clock: Clock): IosFixReader {
  let previousFixAt = -Infinity;

  return (locations, intervalS) => {
    const now = clock.now();
    // The phone's clock was set back; without this, no fix would be due until it had caught up.
    if (previousFixAt - now > MAX_FIX_AGE_MS) previousFixAt = -Infinity;

    const usableLocations = locations
      .filter((location) => isValid(location) && now - location.timestamp <= MAX_FIX_AGE_MS)
      .sort((first, second) => first.timestamp - second.timestamp);
    const fixes: Fix[] = [];
    for (const location of usableLocations) {
      if (location.timestamp - previousFixAt < intervalS * 1000 - INTERVAL_TOLERANCE_MS) continue;
      previousFixAt = location.timestamp;
      fixes.push(convertToFix(location));
    }
    return fixes;
  };
}

/** A negative accuracy marks the coordinates as invalid. */
function isValid({ coords }: LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

function convertToFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: readMeasurement(coords.speed),
    headingDeg: readMeasurement(coords.heading),
    accuracyM: readMeasurement(coords.accuracy),
    at: timestamp,
  };
}

/** Core Location reports an unknown value as a negative number. */
function readMeasurement(value: number | null): number | undefined {
  return value === null || value < 0 ? undefined : value;
}
