import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { TileImage } from '../../domain/map/tiles';
import { applyOpacity } from '../../theme/colors';

/**
 * Turns a daytime tile into a night one. It subtracts the luminance and keeps part of the hue, so
 * that land becomes slate, labels become light, and water and parks stay blue and green.
 */
// prettier-ignore
export const DARK_TILE_MATRIX = [
   0.27, -0.70, -0.12, 0, 0.62,
  -0.25, -0.18, -0.12, 0, 0.66,
  -0.25, -0.70,  0.40, 0, 0.72,
   0,     0,     0,    1, 0,
];

/** Returns null for bytes that are no image. */
export function decodeTileImage({ bytes }: TileImage): SkImage | null {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

/** The look of the selected point's alert radius, for a category colour. */
export function getRadiusPaint(color: string): {
  readonly fillColor: string;
  readonly strokeColor: string;
  readonly strokeWidth: number;
} {
  return {
    fillColor: applyOpacity(color, 0.12),
    strokeColor: applyOpacity(color, 0.7),
    strokeWidth: 2,
  };
}
