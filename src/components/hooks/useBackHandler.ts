import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` and does nothing else. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => {
      subscription.remove();
    };
  }, [isEnabled, onBack]);
}
