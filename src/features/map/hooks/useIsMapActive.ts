import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../../components/hooks/useServices';

/** True while the map is the focused screen of an app in the foreground. */
export function useIsMapActive(): boolean {
  const { lifecycle } = useServices().adapters;
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
  return useIsFocused() && isInForeground;
}
