import { computeBearingDeg, computeDistanceM } from '../geo/coordinates';
import type { Fix } from '../model/fix';
import { isMoving } from './speedRules';

const MAX_ACCURACY_M = 100;
const MAX_IMPLIED_SPEED_MPS = 100;
const MIN_HEADING_BASELINE_M = 10;
/** The mean speed over a longer gap says nothing about the current speed. */
const MAX_SPEED_BASELINE_MS = 60_000;

/** Drops unusable fixes, and derives the speed and heading that the receiver did not report. */
export class FixFilter {
  private lastFix: Fix | undefined;
  /** The start of the baseline from which the heading is derived. */
  private headingOrigin: Fix | undefined;
  /** A fix that implied an impossible speed, kept in case the next fix confirms it. */
  private unconfirmedJump: Fix | undefined;

  /** Returns the completed fix, or undefined when `fix` is dropped. */
  filterFix(fix: Fix): Fix | undefined {
    if (!isUsable(fix) || (this.lastFix && fix.at <= this.lastFix.at)) return undefined;

    const jump = this.unconfirmedJump;
    this.unconfirmedJump = undefined;
    if (this.lastFix && !isReachable(this.lastFix, fix)) {
      if (!jump || !isReachable(jump, fix)) {
        this.unconfirmedJump = fix;
        return undefined;
      }
      this.lastFix = jump;
      this.headingOrigin = jump;
    }

    const speedMps = fix.speedMps ?? this.deriveSpeedMps(fix);
    const headingDeg = this.selectHeadingDeg(fix, speedMps);
    const { lat, lon, accuracyM, at } = fix;
    this.lastFix = { lat, lon, speedMps, headingDeg, accuracyM, at };
    return this.lastFix;
  }

  private deriveSpeedMps(fix: Fix): number | undefined {
    const { lastFix } = this;
    if (!lastFix || fix.at - lastFix.at > MAX_SPEED_BASELINE_MS) return undefined;
    return computeMeanSpeedMps(lastFix, fix);
  }

  private selectHeadingDeg(fix: Fix, speedMps: number | undefined): number | undefined {
    const origin = this.headingOrigin ?? fix;
    const hasBaseline = computeDistanceM(origin, fix) >= MIN_HEADING_BASELINE_M;
    this.headingOrigin = hasBaseline ? fix : origin;

    const currentDeg = fix.headingDeg ?? (hasBaseline ? computeBearingDeg(origin, fix) : undefined);
    const lastDeg = this.lastFix?.headingDeg;
    const isStanding = speedMps !== undefined && !isMoving({ speedMps });
    return isStanding ? (lastDeg ?? currentDeg) : (currentDeg ?? lastDeg);
  }
}

function isUsable({ lat, lon, accuracyM = 0 }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM <= MAX_ACCURACY_M;
}

function isReachable(from: Fix, to: Fix): boolean {
  return to.at > from.at && computeMeanSpeedMps(from, to) <= MAX_IMPLIED_SPEED_MPS;
}

function computeMeanSpeedMps(from: Fix, to: Fix): number {
  return computeDistanceM(from, to) / ((to.at - from.at) / 1000);
}
