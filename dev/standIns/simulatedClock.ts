import type { Clock } from '../../src/platform/Clock';

const DEFAULT_START_TIME = new Date(2027, 0, 11, 8, 12).getTime();

export interface SimulatedClock extends Clock {
  /** Moves time forward and fires the timers that fall due, in order. */
  advance(durationMs: number): void;
  /** While suspended no timer fires, as on a sleeping Android phone. */
  setTimersSuspended(isSuspended: boolean): void;
}

interface Timer {
  readonly dueAt: number;
  readonly callback: () => void;
}

export function createSimulatedClock(startTime = DEFAULT_START_TIME): SimulatedClock {
  let currentTime = startTime;
  let areTimersSuspended = false;
  const timers = new Set<Timer>();

  function findDueTimer(endTime: number): Timer | undefined {
    if (areTimersSuspended) return undefined;
    const dueTimers = Array.from(timers).filter((timer) => timer.dueAt <= endTime);
    return dueTimers.sort((first, second) => first.dueAt - second.dueAt)[0];
  }

  return {
    now: () => currentTime,
    yieldToEventLoop: () => Promise.resolve(),
    startTimer(callback, delayMs) {
      const timer = { dueAt: currentTime + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const endTime = currentTime + durationMs;
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        timers.delete(timer);
        currentTime = Math.max(currentTime, timer.dueAt);
        timer.callback();
      }
      currentTime = endTime;
    },
    setTimersSuspended(isSuspended) {
      areTimersSuspended = isSuspended;
    },
  };
}
