import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone, where the readouts shrink to leave room for the radar. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
