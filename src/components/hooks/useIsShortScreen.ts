import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone, where figures and illustrations shrink to leave room for the rest. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
