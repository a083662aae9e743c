import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { RADIANS_PER_DEGREE } from '../../../domain/geo/coordinates';
import { DARK_COLORS } from '../../../theme/colors';
import type { DotState, PlanePosition, RadarDot } from '../radarModel';

const OPACITY_BY_STATE: Readonly<Record<DotState, number>> = {
  silent: 0.3,
  outside: 0.8,
  inCone: 1,
  alerting: 1,
};
/** An arrowhead north of the dot, in pixels. */
const DIRECTION_ARROW = 'M 0 -21 L 6 -12 L -6 -12 Z';

interface RadarDotShapeProps {
  readonly dot: RadarDot;
  readonly position: PlanePosition;
  /** Undoes the plane's scale, so that a dot has the same size at every range. */
  readonly metersPerPixel: number;
  readonly pulsePhase: SharedValue<number>;
}

export function RadarDotShape({
  dot,
  position,
  metersPerPixel,
  pulsePhase,
}: RadarDotShapeProps): ReactElement {
  const { point, color, state } = dot;
  const { directionDeg, isBidirectional } = point;
  const isGlowing = state === 'inCone' || state === 'alerting';
  const arrowsDeg =
    directionDeg === undefined
      ? []
      : [directionDeg, ...(isBidirectional ? [directionDeg + 180] : [])];
  return (
    <Group
      opacity={OPACITY_BY_STATE[state]}
      transform={[
        { translateX: position.x },
        { translateY: position.y },
        { scale: metersPerPixel },
      ]}
    >
      {state === 'alerting' && <PulseRing color={color} phase={pulsePhase} />}
      {isGlowing && <Circle cx={0} cy={0} r={16} color={color} opacity={0.3} />}
      {isGlowing && <Circle cx={0} cy={0} r={9.5} color={DARK_COLORS.onColor} />}
      <Circle cx={0} cy={0} r={isGlowing ? 7.5 : 6.5} color={color} />
      {arrowsDeg.map((arrowDeg) => (
        <Path
          key={arrowDeg}
          path={DIRECTION_ARROW}
          color={isGlowing ? DARK_COLORS.onColor : color}
          transform={[{ rotate: arrowDeg * RADIANS_PER_DEGREE }]}
        />
      ))}
    </Group>
  );
}

function PulseRing({
  color,
  phase,
}: {
  readonly color: string;
  readonly phase: SharedValue<number>;
}): ReactElement {
  const radius = useDerivedValue(() => 14 + 24 * phase.get());
  const opacity = useDerivedValue(() => 0.55 * (1 - phase.get()));
  return <Circle cx={0} cy={0} r={radius} color={color} opacity={opacity} />;
}
