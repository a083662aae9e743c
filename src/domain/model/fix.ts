import type { Coordinates } from '../geo/coordinates';

/** One position report. A value that the receiver does not know is undefined, never 0 or -1. */
export interface Fix extends Coordinates {
  readonly speedMps?: number;
  readonly headingDeg?: number;
  readonly accuracyM?: number;
  /** Epoch milliseconds. */
  readonly at: number;
}
