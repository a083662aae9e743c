import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** True while this screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { lifecycle } = useServices().adapters;
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
  return useIsFocused() && isInForeground;
}
