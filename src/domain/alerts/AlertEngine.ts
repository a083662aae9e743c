import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
  type Coordinates,
} from '../geo/coordinates';
import type { SpatialIndex } from '../geo/SpatialGrid';
import type { Category } from '../model/category';
import type { Fix } from '../model/fix';
import type { Point } from '../model/point';
import { selectAlertCue, type AlertCue } from './alertCue';
import {
  ARMING_MARGIN_M,
  computeEffectiveRadiusM,
  computeLargestRadiusM,
  isInCone,
  matchesTravelDirection,
} from './alertGeometry';
import { advancePointState, createPointState, isIdle, type PointState } from './pointState';
import { computeLookaheadM } from './sampling';
import { reachesSpeed } from './speedRules';

const AHEAD_ANGLE_DEG = 90;
/** A fix after a longer gap starts a new trip, on which a camera near the start alerts again. */
const TRIP_GAP_MS = 30 * 60_000;

/** The engine reads the library afresh on every call, so an edit needs no notification. */
export interface AlertLibrary {
  getGrid(): SpatialIndex<Point>;
  getPoint(id: string): Point | undefined;
  getCategory(id: string): Category;
  getCategories(): readonly Category[];
  isInScope(point: Point, position: Coordinates): boolean;
}

/** Distances to unpassed points that can alert; `Infinity` when there is none within reach. */
export interface Proximity {
  /** To the nearest alert radius of a point that is armed or ahead; 0 inside one. */
  distanceToRadiusM: number;
  /** To the nearest point ahead that applies to the direction of travel. */
  nextPointDistanceM: number;
}

/** Moves points through idle, armed, alerting and passed. It has no clock and no side effects. */
export class AlertEngine {
  private readonly statesByPointId = new Map<string, PointState>();
  private lastFixAt = Infinity;

  constructor(private readonly library: AlertLibrary) {}

  /** Takes a fix from the `FixFilter`. Call it again with the same fix after a library edit. */
  processFix(fix: Fix, minSpeedKmh: number): Proximity {
    if (fix.at - this.lastFixAt > TRIP_GAP_MS) this.statesByPointId.clear();
    this.lastFixAt = fix.at;
    this.statesByPointId.forEach((state, pointId) => {
      if (!this.updateState(state, fix)) this.statesByPointId.delete(pointId);
    });
    return this.scanCandidates(fix, reachesSpeed(fix, minSpeedKmh));
  }

  /** The alerting and passed points. */
  getStates(): Readonly<PointState>[] {
    return Array.from(this.statesByPointId.values());
  }

  getCue(isMuted: boolean): AlertCue | undefined {
    return selectAlertCue(this.getStates(), isMuted);
  }

  /** Until this is called the announcement stays due, so a busy player cannot lose it. */
  recordAnnouncement({ nearest, isAudible }: AlertCue): void {
    const state = this.statesByPointId.get(nearest.point.id);
    if (state) state.announcement = isAudible ? 'audible' : 'silent';
  }

  /** Keeps a point that was marked at `fix` silent until the vehicle has left it behind. */
  markPassed(point: Point, fix: Fix): void {
    const state = createPointState(point, this.library.getCategory(point.categoryId), fix);
    this.statesByPointId.set(point.id, { ...state, phase: 'passed' });
  }

  /** Returns false when the point is idle, or was deleted, moved or switched off. */
  private updateState(state: PointState, fix: Fix): boolean {
    const point = this.library.getPoint(state.point.id);
    if (point?.lat !== state.point.lat || point.lon !== state.point.lon) return false;
    state.point = point;
    state.category = this.library.getCategory(point.categoryId);
    advancePointState(state, fix);
    if (isIdle(state)) return false;
    return state.phase === 'passed' || this.canAlert(point, state.category, fix);
  }

  private canAlert(point: Point, category: Category, fix: Fix): boolean {
    return point.enabled && category.enabled && this.library.isInScope(point, fix);
  }

  /** Starts the alerts whose condition holds, and measures the proximity of the other points. */
  private scanCandidates(fix: Fix, isFastEnough: boolean): Proximity {
    const { library, statesByPointId } = this;
    const { speedMps, headingDeg } = fix;
    const largestRadiusM = computeLargestRadiusM(library.getCategories(), speedMps);
    const reachM = largestRadiusM + ARMING_MARGIN_M + computeLookaheadM(speedMps);
    let distanceToRadiusM = Infinity;
    let nextPointDistanceM = Infinity;

    for (const point of library.getGrid().findWithinRadius(fix, reachM)) {
      const state = statesByPointId.get(point.id);
      if (state?.phase === 'passed') continue;
      const category = library.getCategory(point.categoryId);
      if (!this.canAlert(point, category, fix)) continue;

      const distanceM = computeDistanceM(fix, point);
      const bearingDeg = computeBearingDeg(fix, point);
      const radiusM = state?.largestRadiusM ?? computeEffectiveRadiusM(category, speedMps);
      const isAhead = isBearingAhead(headingDeg, bearingDeg);
      if (isAhead || distanceM <= radiusM + ARMING_MARGIN_M) {
        distanceToRadiusM = Math.min(distanceToRadiusM, Math.max(0, distanceM - radiusM));
      }

      if (category.matchDirection && !matchesTravelDirection(point, headingDeg)) continue;
      if (isAhead) nextPointDistanceM = Math.min(nextPointDistanceM, distanceM);
      const isTriggered = distanceM <= radiusM && isInCone(category, headingDeg, bearingDeg);
      if (isTriggered && isFastEnough && !state) {
        statesByPointId.set(point.id, createPointState(point, category, fix));
      }
    }
    return { distanceToRadiusM, nextPointDistanceM };
  }
}

/** Without a heading the vehicle may leave in any direction, so every bearing is ahead. */
function isBearingAhead(headingDeg: number | undefined, bearingDeg: number): boolean {
  if (headingDeg === undefined) return true;
  return Math.abs(computeAngleDifferenceDeg(headingDeg, bearingDeg)) <= AHEAD_ANGLE_DEG;
}
