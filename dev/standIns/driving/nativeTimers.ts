import type { Clock } from '../../../src/platform/Clock';

/** Timers for native events, which a phone delivers even while JavaScript timers are suspended. */
export interface NativeTimers extends Pick<Clock, 'startTimer'> {
  /** Fires the due timers that a suspended clock has held back. */
  fireDueTimers(): void;
}

export function createNativeTimers(clock: Clock): NativeTimers {
  const timers = new Set<{ readonly dueAt: number; fire(): void }>();
  return {
    startTimer(callback, delayMs) {
      const timer = { dueAt: clock.now() + delayMs, fire };
      const cancelClockTimer = clock.startTimer(fire, delayMs);
      timers.add(timer);

      function cancel(): void {
        cancelClockTimer();
        timers.delete(timer);
      }
      function fire(): void {
        cancel();
        callback();
      }
      return cancel;
    },
    fireDueTimers() {
      for (const timer of timers) {
        if (timer.dueAt <= clock.now()) timer.fire();
      }
    },
  };
}
