import type { Coordinates } from '../geo/coordinates';

/** About one metre: the precision of OV2 and RUPI, so a list matches itself in any format. */
const STEPS_PER_DEGREE = 100_000;
const STEPS_PER_ROW = 360 * STEPS_PER_DEGREE + 1;

/** An integer that is equal for two points at the same position. */
export function getPositionKey({ lat, lon }: Coordinates): number {
  return Math.round(lat * STEPS_PER_DEGREE) * STEPS_PER_ROW + Math.round(lon * STEPS_PER_DEGREE);
}
