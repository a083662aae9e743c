import type { Clock } from '../platform/Clock';

/** Uses only JavaScript timers, so every entry point that runs in real time shares it. */
export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timer);
    };
  },
  // React Native's `setImmediate` is a microtask, which would yield nothing.
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
