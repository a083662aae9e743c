import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../../theme/metrics';

const CONTENT_GAP = 12;

export function useTabBarBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR.minBottomMargin);
}

/** The bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarBottomMargin() + TAB_BAR.height + CONTENT_GAP;
}
