import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { TileImage } from '../../domain/map/tiles';
import { applyOpacity } from '../../theme/colors';

/**
 * Turns a daytime tile into a night one. It subtracts the luminance and keeps part of the hue, so
 * that land becomes darker than a card, labels become light, and water and parks stay blue and green.
 */
// prettier-ignore
export const DARK_TILE_MATRIX = [
   0.19, -0.77, -0.12, 0, 0.725,
  -0.30, -0.25, -0.15, 0, 0.76,
  -0.30, -0.75,  0.35, 0, 0.83,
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
