import type { Fix } from '../../src/domain/model/fix';
import type { Clock } from '../../src/platform/Clock';
import type { LocationSource } from '../../src/platform/LocationSource';

const TICK_INTERVAL_MS = 1000;

export interface ReplayedLocation extends LocationSource {
  restartDrive(): void;
}

/**
 * Replays `drive`, which has one fix a second, in a loop and in real time.
 *
 * It keeps the real subscription, whose fixes serve as ticks while a locked Android phone
 * sleeps. A timer ticks as well, because real fixes are rare indoors.
 */
export function createReplayedLocation(
  realLocation: LocationSource,
  clock: Clock,
  drive: readonly Omit<Fix, 'at'>[],
): ReplayedLocation {
  let driveStartedAt: number | undefined;

  return {
    restartDrive() {
      driveStartedAt = clock.now();
    },
    watch(initialIntervalS, onFix, onError) {
      let intervalS = initialIntervalS;
      let previousFixAt = -Infinity;
      let cancelTimer = clock.startTimer(handleTimer, 0);

      function handleTimer(): void {
        cancelTimer = clock.startTimer(handleTimer, TICK_INTERVAL_MS);
        deliverDueFix();
      }

      function deliverDueFix(): void {
        driveStartedAt ??= clock.now();
        const elapsedS = Math.floor((clock.now() - driveStartedAt) / 1000);
        const at = driveStartedAt + elapsedS * 1000;
        const fix = drive[elapsedS % drive.length];
        if (!fix || at - previousFixAt < intervalS * 1000) return;
        previousFixAt = at;
        onFix({ ...fix, at });
      }

      const realWatch = realLocation.watch(intervalS, deliverDueFix, onError);
      return {
        setIntervalS(newIntervalS) {
          intervalS = newIntervalS;
          realWatch.setIntervalS(newIntervalS);
        },
        stop() {
          cancelTimer();
          realWatch.stop();
        },
      };
    },
  };
}
