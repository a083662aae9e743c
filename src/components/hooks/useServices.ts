import { createContext, useContext } from 'react';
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

/** Select the displayed value, not the fix, so that a fix re-renders only what it changes. */
export function useDrive<TValue>(selector: (state: DriveState) => TValue): TValue {
  return useStore(useServices().drive, selector);
}
