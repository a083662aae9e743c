import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` and does nothing else. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  // The newest subscription gets Back first, so a new `onBack` must not subscribe again.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => {
      subscription.remove();
    };
  }, [isEnabled]);
}
