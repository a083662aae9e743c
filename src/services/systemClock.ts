import type { Clock } from '../platform/Clock';

/** Real time on JavaScript's own timers. */
export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
