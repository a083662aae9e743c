import type { Clock } from '../../../platform/Clock';

const MAX_DELAY_MS = 15 * 60_000;

export interface Backoff {
  isPaused(): boolean;
  /** Pauses for `initialDelayMs`, doubled for each pause since the last `reset`. */
  pause(initialDelayMs: number): void;
  reset(): void;
}

export function createBackoff(clock: Clock): Backoff {
  let pausedUntil = 0;
  let pauseCount = 0;
  const isPaused = (): boolean => clock.now() < pausedUntil;
  return {
    isPaused,
    pause(initialDelayMs) {
      // Requests that were already in flight fail together, and count as one failure.
      if (isPaused()) return;
      pausedUntil = clock.now() + Math.min(initialDelayMs * 2 ** pauseCount, MAX_DELAY_MS);
      pauseCount++;
    },
    reset() {
      pauseCount = 0;
    },
  };
}
