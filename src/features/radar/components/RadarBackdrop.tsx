import { Circle, Group, Line, Path, RadialGradient, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { createConePath } from '../../../components/conePath';
import { applyOpacity, DARK_COLORS } from '../../../theme/colors';

const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];
const CONE_COLORS = [applyOpacity(DARK_COLORS.accent, 0.5), applyOpacity(DARK_COLORS.button, 0.14)];

interface RadarBackdropProps {
  readonly radius: number;
  /** Half the cone's opening angle; 0 draws no cone. */
  readonly coneDeg: number;
}

/** Range rings, axes and the smart-alert cone, around the canvas origin. */
export function RadarBackdrop({ radius, coneDeg }: RadarBackdropProps): ReactElement {
  const conePath = createConePath(radius, coneDeg);
  return (
    <Group>
      <Circle cx={0} cy={0} r={radius} color={DARK_COLORS.fill} />
      <Group color={DARK_COLORS.border} style="stroke" strokeWidth={1}>
        {RING_FRACTIONS.map((fraction) => (
          <Circle key={fraction} cx={0} cy={0} r={radius * fraction} />
        ))}
        <Line p1={vec(-radius, 0)} p2={vec(radius, 0)} opacity={0.6} />
        <Line p1={vec(0, -radius)} p2={vec(0, radius)} opacity={0.6} />
      </Group>
      {coneDeg > 0 && (
        <Group>
          <Path path={conePath}>
            <RadialGradient c={vec(0, 0)} r={radius} colors={CONE_COLORS} />
          </Path>
          <Path
            path={conePath}
            style="stroke"
            strokeWidth={1.25}
            color={DARK_COLORS.accent}
            opacity={0.7}
          />
        </Group>
      )}
    </Group>
  );
}
