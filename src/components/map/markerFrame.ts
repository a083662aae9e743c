import type { ViewStyle } from 'react-native';

/** The side of the square that every marker is centred in, with room for its shadow. */
export const MARKER_FRAME_SIZE = 64;

/** Centres its content. `size` is the diameter of a disc, or the side of a frame. */
export function createDiscStyle(size: number): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

export const MARKER_FRAME_STYLE = createDiscStyle(MARKER_FRAME_SIZE);
