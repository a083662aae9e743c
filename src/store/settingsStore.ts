import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDefaultSettings, type Settings, type Units } from '../domain/model/settings';

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(localeUnits: Units): SettingsStore {
  return createStore<Settings>(() => createDefaultSettings(localeUnits));
}
