import { computeDistanceM, type Coordinates } from '../../domain/geo/coordinates';
import { formatDistance } from '../../domain/text/units';
import { useDrive, useSetting } from './useServices';

/** The distance from the last fix to `position` in the user's units; undefined without a fix. */
export function useDistanceText(position: Coordinates): string | undefined {
  const units = useSetting('units');
  return useDrive(({ fix }) => fix && formatDistance(computeDistanceM(fix, position), units));
}
