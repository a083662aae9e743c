import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { DARK_TILE_MATRIX, decodeTileImage } from '../../../components/map/mapPaint';
import { locateInAncestor } from '../../../domain/map/tiles';
import { GOOGLE_TILE_PIXEL_SIZE } from '../../../services/tiles/google/googleTileSource';
import type { VisibleTile } from '../../../services/tiles/tileService';
import type { Theme } from '../../../theme/theme';

const JPEG_QUALITY = 90;

/**
 * The image file that the native map shows for `tile`. The native map can neither tint nor crop
 * a tile and has its own background, so night colours, enlarged ancestors and grey are drawn here.
 */
export function renderTile({ id, image }: VisibleTile, { isDark, colors }: Theme): Uint8Array {
  if (image?.z === id.z && !isDark) return image.bytes;

  const side = GOOGLE_TILE_PIXEL_SIZE;
  const surface = Skia.Surface.Make(side, side);
  if (!surface) throw new Error(`Skia could not allocate a surface: side=${side}`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.mapBackground));

  const decodedImage = image && decodeTileImage(image);
  if (image && decodedImage) {
    const { left, top, size } = locateInAncestor(id, image);
    const width = decodedImage.width();
    const paint = Skia.Paint();
    if (isDark) paint.setColorFilter(Skia.ColorFilter.MakeMatrix(DARK_TILE_MATRIX));
    const sourceRect = Skia.XYWHRect(left * width, top * width, size * width, size * width);
    canvas.drawImageRect(decodedImage, sourceRect, Skia.XYWHRect(0, 0, side, side), paint);
    decodedImage.dispose();
  }

  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return bytes;
}
