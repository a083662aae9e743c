import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 340;

/** True on a narrow phone and with large text, where less fits on one line. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width / PixelRatio.getFontScale() < MIN_REGULAR_WIDTH;
}
