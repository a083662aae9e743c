import { Canvas, Circle } from '@shopify/react-native-skia';
import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { getRadiusPaint } from '../../../components/map/mapPaint';
import { projectDistance } from '../../../domain/map/viewport';
import type { Category } from '../../../domain/model/category';
import type { Point } from '../../../domain/model/point';
import { ThemeContext } from '../../../theme/theme';
import { getLiveWorldSize, locateMarker, projectPosition, type LiveCamera } from './liveCamera';
import { SkiaTile } from './SkiaTile';

interface SkiaBaseLayerProps {
  readonly camera: LiveCamera;
  readonly selectedPoint?: Point;
}

/** The tiles and the alert radius. Skia's renderer has no React context, so its children get props. */
export const SkiaBaseLayer = memo(function SkiaBaseLayer(props: SkiaBaseLayerProps): ReactElement {
  const { camera, selectedPoint } = props;
  const { library, tiles: tileService } = useServices();
  const { isDark } = useContext(ThemeContext);
  const { tiles, backdropTiles } = useStore(tileService);
  const category = useLibrary(() => selectedPoint && library.getCategory(selectedPoint.categoryId));
  return (
    <Canvas style={styles.canvas}>
      {[...backdropTiles, ...tiles].map(
        ({ id, key, image }) =>
          image && <SkiaTile key={key} camera={camera} id={id} image={image} isDark={isDark} />,
      )}
      {selectedPoint && category && (
        <AlertRadius camera={camera} point={selectedPoint} category={category} />
      )}
    </Canvas>
  );
});

interface AlertRadiusProps {
  readonly camera: LiveCamera;
  readonly point: Point;
  readonly category: Category;
}

function AlertRadius({ camera, point, category }: AlertRadiusProps): ReactElement {
  const marker = { ...projectPosition(point), key: point.id };
  const worldRadius = projectDistance(category.radiusM, point.lat);
  const center = useDerivedValue(() => locateMarker(camera, marker));
  const radius = useDerivedValue(() => worldRadius * getLiveWorldSize(camera));
  const { fillColor, strokeColor, strokeWidth } = getRadiusPaint(category.color);
  return (
    <>
      <Circle c={center} r={radius} color={fillColor} />
      <Circle c={center} r={radius} color={strokeColor} style="stroke" strokeWidth={strokeWidth} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
