import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../../domain/model/settings';
import type { Services } from '../../services/createServices';
import type { DriveState } from '../../store/driveStore';
import type { LibraryState } from '../../store/library/libraryStore';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useSetting<TKey extends keyof Settings>(key: TKey): Settings[TKey] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

export function useLibrary<TValue>(selector: (state: LibraryState) => TValue): TValue {
  return useStore(useServices().library, selector);
}

/**
 * Select the displayed value, not the fix, so that a fix re-renders only what it changes. A hidden
 * screen, and every screen in the background, ignores changes until it is visible again.
 */
export function useDrive<TValue>(selector: (state: DriveState) => TValue): TValue {
  const { drive, adapters } = useServices();
  const { lifecycle } = adapters;
  // Undefined above the screens, as in the alert banner.
  const navigation = useContext(NavigationContext);

  const subscribeWhileVisible = useCallback(
    (onChange: () => void) => {
      function notifyIfVisible(): void {
        if (lifecycle.isInForeground() && (navigation?.isFocused() ?? true)) onChange();
      }
      const cleanups = [
        drive.subscribe(notifyIfVisible),
        lifecycle.subscribe(notifyIfVisible),
        navigation?.addListener('focus', notifyIfVisible),
      ];
      return () => cleanups.forEach((cleanup) => cleanup?.());
    },
    [drive, lifecycle, navigation],
  );
  return useSyncExternalStore(subscribeWhileVisible, () => selector(drive.getState()));
}
