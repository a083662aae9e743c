import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createConePath } from '../../../components/conePath';
import {
  CONE_DEG_BY_STRENGTH,
  RADIUS_RANGE_M,
  type Category,
} from '../../../domain/model/category';
import { applyOpacity } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';

const SIZE = 126;
const OUTER_RADIUS = SIZE / 2 - 1;
const MIN_ZONE_RADIUS = 30;
const DOT_RADIUS = 4.5;
/** The vehicle, at the origin and heading up. */
const VEHICLE_PATH = 'M 0 -9 L 7 8 L 0 4.5 L -7 8 Z';

interface AlertZoneDiagramProps {
  readonly category: Category;
  /** The radius at motorway speed. It is drawn lighter where it exceeds the category's radius. */
  readonly extendedRadiusM: number;
}

/** The area that alerts, with one point ahead and one abeam. A point that alerts is coloured. */
export function AlertZoneDiagram(props: AlertZoneDiagramProps): ReactElement {
  const { category, extendedRadiusM } = props;
  const colors = useColors();
  const coneDeg = category.mode === 'smart' ? CONE_DEG_BY_STRENGTH[category.strength] : undefined;
  const zoneRadius = scaleRadius(category.radiusM);
  const zonePath = createZonePath(zoneRadius, coneDeg);
  const extendedZonePath = createZonePath(scaleRadius(extendedRadiusM), coneDeg);
  const dotDistance = zoneRadius - 2 * DOT_RADIUS;
  const abeamColor = coneDeg === undefined ? category.color : colors.secondaryText;
  const label =
    coneDeg === undefined
      ? 'Alert area: a full circle around you'
      : `Alert area: a cone of ${coneDeg} degrees to each side of your heading`;

  return (
    <View accessible role="img" aria-label={label}>
      <Canvas style={styles.canvas}>
        <Group transform={[{ translateX: SIZE / 2 }, { translateY: SIZE / 2 }]}>
          <Circle cx={0} cy={0} r={OUTER_RADIUS} color={colors.fill} />
          <Circle cx={0} cy={0} r={OUTER_RADIUS} color={colors.border} style="stroke" />
          <Circle cx={0} cy={0} r={zoneRadius} color={colors.track} style="stroke" />
          <Path path={extendedZonePath} color={applyOpacity(colors.accent, 0.16)} />
          <Path path={zonePath} color={applyOpacity(colors.accent, 0.22)} />
          <Path path={zonePath} color={colors.accent} style="stroke" strokeWidth={1.25} />
          <Circle cx={0} cy={-dotDistance} r={DOT_RADIUS} color={category.color} />
          <Circle cx={dotDistance} cy={0} r={DOT_RADIUS} color={abeamColor} />
          <Path path={VEHICLE_PATH} color={colors.text} />
        </Group>
      </Canvas>
    </View>
  );
}

/** Logarithmic, so that both ends of the hundredfold range of radii are legible. */
function scaleRadius(radiusM: number): number {
  const { min, max } = RADIUS_RANGE_M;
  const fraction = Math.log(radiusM / min) / Math.log(max / min);
  return MIN_ZONE_RADIUS + fraction * (OUTER_RADIUS - MIN_ZONE_RADIUS);
}

/** An SVG path around the origin: a sector that opens upwards, or a circle without `coneDeg`. */
function createZonePath(radius: number, coneDeg: number | undefined): string {
  if (coneDeg !== undefined) return createConePath(radius, coneDeg);
  const arc = `A ${radius} ${radius} 0 0 1`;
  return `M 0 ${-radius} ${arc} 0 ${radius} ${arc} 0 ${-radius} Z`;
}

const styles = StyleSheet.create({
  canvas: { width: SIZE, height: SIZE },
});
