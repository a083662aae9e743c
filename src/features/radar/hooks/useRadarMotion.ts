import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '../../../components/hooks/useServices';
import {
  computeAngleDifferenceDeg,
  computeDestination,
  type Coordinates,
} from '../../../domain/geo/coordinates';
import type { Fix } from '../../../domain/model/fix';
import { projectToPlane } from '../radarModel';

const FIX_INTERVAL_S = 1;
const TIMING = { duration: FIX_INTERVAL_S * 1000, easing: Easing.linear };

/** The driver's position on the plane around the origin, in metres, and an unwrapped heading. */
export interface RadarMotion {
  readonly x: SharedValue<number>;
  readonly y: SharedValue<number>;
  readonly headingDeg: SharedValue<number>;
}

/** Animates towards the position expected at the next fix, so motion is smooth and does not lag. */
export function useRadarMotion(origin: Coordinates): RadarMotion {
  const { drive } = useServices();
  const isMotionReduced = useReducedMotion();
  const initialFix = drive.getState().fix;
  const initialPosition = projectToPlane(initialFix ?? origin, origin);
  const x = useSharedValue(initialPosition.x);
  const y = useSharedValue(initialPosition.y);
  const headingDeg = useSharedValue(initialFix?.headingDeg ?? 0);

  useEffect(() => {
    let targetHeadingDeg = headingDeg.get();
    return drive.subscribe(({ fix }, previous) => {
      if (!fix || fix === previous.fix) return;
      const target = projectToPlane(isMotionReduced ? fix : predictNextPosition(fix), origin);
      targetHeadingDeg += computeAngleDifferenceDeg(
        targetHeadingDeg,
        fix.headingDeg ?? targetHeadingDeg,
      );
      x.set(withTiming(target.x, TIMING));
      y.set(withTiming(target.y, TIMING));
      headingDeg.set(withTiming(targetHeadingDeg, TIMING));
    });
  }, [drive, headingDeg, isMotionReduced, origin, x, y]);

  return { x, y, headingDeg };
}

function predictNextPosition(fix: Fix): Coordinates {
  if (fix.headingDeg === undefined || fix.speedMps === undefined) return fix;
  return computeDestination(fix, fix.headingDeg, fix.speedMps * FIX_INTERVAL_S);
}
