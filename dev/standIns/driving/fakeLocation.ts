import type { Fix } from '../../../src/domain/model/fix';
import type { Clock } from '../../../src/platform/Clock';
import type { LocationSource } from '../../../src/platform/LocationSource';

/** A receiver restarts its request when the interval changes, which delays the next fix. */
const INTERVAL_CHANGE_DELAY_MS = 2000;
/** Keeps a fix that is offered a few milliseconds early from waiting a whole further second. */
const JITTER_TOLERANCE_MS = 50;

export interface FakeLocation extends LocationSource {
  /**
   * Offers the receiver's current fix, stamped with the clock unless it has `at`. Returns whether
   * the app got it, which it does only when its interval is due.
   */
  offerFix(fix: Omit<Fix, 'at'> & Partial<Fix>): boolean;
  reportError(): void;
  /** Undefined while the app has no subscription. */
  getIntervalS(): number | undefined;
  getDeliveredCount(): number;
}

interface Subscription {
  readonly onFix: (fix: Fix) => void;
  readonly onError: () => void;
  intervalS: number;
  deliveredAt: number;
  changedAt: number;
}

export function createFakeLocation(clock: Clock, canDeliver: () => boolean): FakeLocation {
  let current: Subscription | undefined;
  let deliveredCount = 0;

  function isDue({ intervalS, deliveredAt, changedAt }: Subscription): boolean {
    const intervalEndAt = deliveredAt + intervalS * 1000 - JITTER_TOLERANCE_MS;
    return clock.now() >= Math.max(intervalEndAt, changedAt + INTERVAL_CHANGE_DELAY_MS);
  }

  return {
    getIntervalS: () => current?.intervalS,
    getDeliveredCount: () => deliveredCount,
    reportError: () => current?.onError(),

    watch(intervalS, onFix, onError) {
      if (current) throw new Error('LocationSource.watch was called during a subscription');
      const subscription = {
        onFix,
        onError,
        intervalS,
        deliveredAt: -Infinity,
        changedAt: -Infinity,
      };
      current = subscription;
      return {
        setIntervalS(nextIntervalS) {
          if (nextIntervalS !== subscription.intervalS) subscription.changedAt = clock.now();
          subscription.intervalS = nextIntervalS;
        },
        stop() {
          if (current === subscription) current = undefined;
        },
      };
    },

    offerFix(fix) {
      if (!current || !canDeliver() || !isDue(current)) return false;
      current.deliveredAt = clock.now();
      deliveredCount++;
      current.onFix({ ...fix, at: fix.at ?? clock.now() });
      return true;
    },
  };
}
