import type { PlatformAdapters } from '../../platform/PlatformAdapters';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface RetryingTask {
  /** Starts a run, or schedules one more after the run in progress. */
  request(): void;
  /** Resolves when no run is in progress. It does not wait for a retry, and never rejects. */
  waitUntilIdle(): Promise<void>;
}

/**
 * Runs `runAttempt` without overlap. After an attempt that resolves false it runs again with
 * exponential backoff, and on each return to the foreground. `runAttempt` must not reject.
 */
export function createRetryingTask(
  runAttempt: () => Promise<boolean>,
  { clock, lifecycle }: Pick<PlatformAdapters, 'clock' | 'lifecycle'>,
): RetryingTask {
  let activeRun: Promise<void> | undefined;
  let isRequested = false;
  let failureCount = 0;
  let cancelRetry: (() => void) | undefined;

  async function runRequestedAttempts(): Promise<void> {
    // Leaves the caller's stack first: requests come from inside store listeners.
    await Promise.resolve();
    while (isRequested) {
      isRequested = false;
      failureCount = (await runAttempt()) ? 0 : failureCount + 1;
    }
    activeRun = undefined;
    if (failureCount > 0) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
      cancelRetry = clock.startTimer(request, delayMs);
    }
  }

  function request(): void {
    cancelRetry?.();
    isRequested = true;
    activeRun ??= runRequestedAttempts();
  }

  lifecycle.subscribe((isInForeground) => {
    if (isInForeground && failureCount > 0) request();
  });

  return { request, waitUntilIdle: () => activeRun ?? Promise.resolve() };
}
