import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const RESTING_PHASE = 0.5;

/** A phase that repeats from 0 to 1 while `isActive`; it rests at 0.5 under reduced motion. */
export function usePulse(periodMs: number, isActive = true): SharedValue<number> {
  const phase = useSharedValue(RESTING_PHASE);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isActive || isMotionReduced) return undefined;
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(phase);
      phase.set(RESTING_PHASE);
    };
  }, [isActive, isMotionReduced, periodMs, phase]);
  return phase;
}
