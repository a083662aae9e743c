import { computeDistanceM } from '../geo/coordinates';
import type { PointState } from './pointState';

/** Lists often hold one camera several times, or once per lane; such points share one sound. */
const SHARED_ANNOUNCEMENT_RADIUS_M = 40;

/** What the driver should currently see and hear. */
export interface AlertCue {
  /** The nearest alerting point. One of a muted category is chosen only when no other alerts. */
  readonly nearest: Readonly<PointState>;
  /** The point whose announcement covers `nearest`: itself or a neighbour. Absent while one is due. */
  readonly announced?: Readonly<PointState>;
  readonly isAudible: boolean;
  readonly alertingPointIds: readonly string[];
}

/** Returns undefined when no point is alerting. `isMuted` is the one-tap mute. */
export function selectAlertCue(
  states: readonly PointState[],
  isMuted: boolean,
): AlertCue | undefined {
  const alertingStates = states.filter((state) => state.phase === 'alerting');
  if (alertingStates.length === 0) return undefined;

  const nearest = alertingStates.reduce((best, state) =>
    hasHigherPriority(state, best) ? state : best,
  );
  const isAudible = !isMuted && !nearest.category.mute;
  const coversNearest = ({ announcement, point }: PointState): boolean =>
    (isAudible ? announcement === 'audible' : announcement !== 'none') &&
    computeDistanceM(point, nearest.point) <= SHARED_ANNOUNCEMENT_RADIUS_M;
  return {
    nearest,
    announced: coversNearest(nearest) ? nearest : states.find(coversNearest),
    isAudible,
    alertingPointIds: alertingStates.map((state) => state.point.id),
  };
}

function hasHigherPriority(state: PointState, other: PointState): boolean {
  if (state.category.mute !== other.category.mute) return other.category.mute;
  return state.distanceM < other.distanceM;
}
