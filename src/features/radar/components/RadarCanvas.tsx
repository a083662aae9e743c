import { Canvas, Group, Path, rect, rrect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { usePulse } from '../../../components/hooks/usePulse';
import { useDrive, useLibrary, useServices } from '../../../components/hooks/useServices';
import { RADIANS_PER_DEGREE, type Coordinates } from '../../../domain/geo/coordinates';
import { DARK_COLORS } from '../../../theme/colors';
import { useRadarDots } from '../hooks/useRadarDots';
import type { RadarMotion } from '../hooks/useRadarMotion';
import { findWidestConeDeg, projectToPlane } from '../radarModel';
import { RadarBackdrop } from './RadarBackdrop';
import { RadarDotShape } from './RadarDotShape';

const DRIVER_ARROW = 'M 0 -16 L 12 14 L 0 7 L -12 14 Z';

interface RadarCanvasProps {
  readonly size: number;
  readonly origin: Coordinates;
  readonly motion: RadarMotion;
}

/** Dots have fixed positions on a plane in metres; the plane moves and turns on the UI thread. */
export function RadarCanvas({ size, origin, motion }: RadarCanvasProps): ReactElement {
  const { library } = useServices();
  const dots = useRadarDots();
  const coneDeg = useLibrary(() => findWidestConeDeg(library));
  const radius = size / 2 - 1;
  const metersPerPixel = useDrive((state) => state.radarRangeM) / radius;
  const pulsePhase = usePulse(
    900,
    dots.some((dot) => dot.state === 'alerting'),
  );
  const { x, y, headingDeg } = motion;
  const planeTransform = useDerivedValue(() => [
    { rotate: -headingDeg.get() * RADIANS_PER_DEGREE },
    { translateX: -x.get() },
    { translateY: -y.get() },
  ]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
        <RadarBackdrop radius={radius} coneDeg={coneDeg} />
        <Group clip={rrect(rect(-radius, -radius, 2 * radius, 2 * radius), radius, radius)}>
          <Group transform={[{ scale: 1 / metersPerPixel }]}>
            <Group transform={planeTransform}>
              {dots.map((dot) => (
                <RadarDotShape
                  key={dot.point.id}
                  dot={dot}
                  position={projectToPlane(dot.point, origin)}
                  metersPerPixel={metersPerPixel}
                  pulsePhase={pulsePhase}
                />
              ))}
            </Group>
          </Group>
        </Group>
        <Path path={DRIVER_ARROW} color={DARK_COLORS.onColor} />
      </Group>
    </Canvas>
  );
}
