import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDistanceM,
  type Coordinates,
} from '../geo/coordinates';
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
import { CandidateCache, type IndexedLibrary } from './CandidateCache';
import { advancePointState, createPointState, isIdle, type PointState } from './pointState';
import { computeLookaheadM } from './sampling';
import { reachesSpeed } from './speedRules';

const AHEAD_ANGLE_DEG = 90;
/** A fix after a longer gap starts a new trip, on which a camera near the start alerts again. */
const TRIP_GAP_MS = 30 * 60_000;

/** The engine reads the library afresh on every call, so an edit needs no notification. */
export interface AlertLibrary extends IndexedLibrary {
  getPoint(id: string): Point | undefined;
  getCategory(id: string): Category;
  getState(): { readonly revision: number; readonly categories: readonly Category[] };
}

/** True when `point` may alert with the vehicle at `position`. */
export type ScopePredicate = (point: Point, position: Coordinates) => boolean;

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
  private readonly candidateCache: CandidateCache;
  private lastFixAt = Infinity;

  constructor(
    private readonly library: AlertLibrary,
    private readonly isInScope: ScopePredicate,
  ) {
    this.candidateCache = new CandidateCache(library);
  }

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
    if (state.phase === 'passed') return true;
    return point.enabled && state.category.enabled && this.isInScope(point, fix);
  }

  private computeReachM(speedMps: number | undefined): number {
    let radiusM = computeLargestRadiusM(this.library.getState().categories, speedMps);
    // After braking, an alerting point holds a radius above that of any category.
    this.statesByPointId.forEach(({ phase, largestRadiusM }) => {
      if (phase === 'alerting' && largestRadiusM > radiusM) radiusM = largestRadiusM;
    });
    return radiusM + ARMING_MARGIN_M + computeLookaheadM(speedMps);
  }

  /** Starts the alerts whose condition holds, and measures the proximity of the unpassed points. */
  private scanCandidates(fix: Fix, isFastEnough: boolean): Proximity {
    const { library, statesByPointId, isInScope } = this;
    const { speedMps, headingDeg } = fix;
    const reachM = this.computeReachM(speedMps);
    let distanceToRadiusM = Infinity;
    let nextPointDistanceM = Infinity;

    for (const point of this.candidateCache.findCandidates(fix, reachM)) {
      const distanceM = computeDistanceM(fix, point);
      if (distanceM > reachM) continue;
      const state = statesByPointId.get(point.id);
      const category = library.getCategory(point.categoryId);
      if (state?.phase === 'passed' || !point.enabled || !category.enabled) continue;

      const radiusM = state?.largestRadiusM ?? computeEffectiveRadiusM(category, speedMps);
      const gapM = distanceM > radiusM ? distanceM - radiusM : 0;
      const canTrigger = isFastEnough && gapM === 0 && !state;
      // Most candidates change no result, and need neither a bearing nor the scope's query.
      if (!canTrigger && gapM >= distanceToRadiusM && distanceM >= nextPointDistanceM) continue;

      const bearingDeg = computeBearingDeg(fix, point);
      const isAhead = isBearingAhead(headingDeg, bearingDeg);
      if (gapM < distanceToRadiusM && (isAhead || gapM <= ARMING_MARGIN_M)) {
        // A scope on `dist(gps)` can admit the point on the way to it, so its own position counts.
        if (isInScope(point, fix) || isInScope(point, point)) distanceToRadiusM = gapM;
      }

      const isNext = isAhead && distanceM < nextPointDistanceM;
      const isTriggered = canTrigger && isInCone(category, headingDeg, bearingDeg);
      if (!(isNext || isTriggered) || !isInScope(point, fix)) continue;
      if (category.matchDirection && !matchesTravelDirection(point, headingDeg)) continue;
      if (isNext) nextPointDistanceM = distanceM;
      if (isTriggered) statesByPointId.set(point.id, createPointState(point, category, fix));
    }
    return { distanceToRadiusM, nextPointDistanceM };
  }
}

/** Without a heading the vehicle may leave in any direction, so every bearing is ahead. */
function isBearingAhead(headingDeg: number | undefined, bearingDeg: number): boolean {
  if (headingDeg === undefined) return true;
  return Math.abs(computeAngleDifferenceDeg(headingDeg, bearingDeg)) <= AHEAD_ANGLE_DEG;
}
