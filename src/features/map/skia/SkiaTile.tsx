import { ColorMatrix, Group, Image } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { DARK_TILE_MATRIX, decodeTileImage } from '../../../components/map/mapPaint';
import { locateInAncestor, type TileId, type TileImage } from '../../../domain/map/tiles';
import { convertToScreen, getLiveWorldSize, type LiveCamera } from './liveCamera';

interface SkiaTileProps {
  readonly camera: LiveCamera;
  readonly id: TileId;
  /** The image of this tile or of an ancestor. */
  readonly image: TileImage;
  readonly isDark: boolean;
}

export const SkiaTile = memo(function SkiaTile(props: SkiaTileProps): ReactElement {
  const { camera, id, image, isDark } = props;
  const decodedImage = useMemo(() => decodeTileImage(image), [image]);
  const { left, top, size } = locateInAncestor(id, image);
  const side = 2 ** -id.z;
  const center = { x: (id.x + 0.5) * side, y: (id.y + 0.5) * side };

  // Whole pixels, so that neighbouring tiles meet without a hairline.
  const tileRect = useDerivedValue(() => {
    const halfSide = (side * getLiveWorldSize(camera)) / 2;
    const screenCenter = convertToScreen(camera, center);
    const x = Math.floor(screenCenter.x - halfSide);
    const y = Math.floor(screenCenter.y - halfSide);
    return { x, y, width: Math.ceil(2 * halfSide), height: Math.ceil(2 * halfSide) };
  });
  const imageRect = useDerivedValue(() => {
    const { x, y, width } = tileRect.get();
    const imageSide = width / size;
    return { x: x - left * imageSide, y: y - top * imageSide, width: imageSide, height: imageSide };
  });

  return (
    <Group clip={tileRect}>
      <Image image={decodedImage} rect={imageRect} fit="fill">
        {isDark && <ColorMatrix matrix={DARK_TILE_MATRIX} />}
      </Image>
    </Group>
  );
});
