import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { CoreServices } from '../coreServices';
import { createLibraryStorage } from './libraryStorage';
import { createSettingsStorage } from './settingsStorage';
import { createStorageStatus, type StorageState } from './storageStatus';

export interface Storage extends ReadonlyStore<StorageState> {
  /** Resolves when the settings are restored, and never rejects. Points load after that. */
  start(): Promise<void>;
  /** Repeats a failed read or write now. */
  retry(): void;
  /** Resolves when every load and write in progress has succeeded or failed. */
  waitUntilIdle(): Promise<void>;
  dismissDamageReport(): void;
}

/** Persists the settings in both tiers, and the library in the full tier. */
export function createStorage(core: CoreServices): Storage {
  const status = createStorageStatus(core.snackbar);
  const settingsStorage = createSettingsStorage(core, status);
  const libraryStorage = createLibraryStorage(core, status);

  return {
    getState: status.getState,
    getInitialState: status.getInitialState,
    subscribe: status.subscribe,
    dismissDamageReport: status.dismissDamageReport,

    async start() {
      settingsStorage.request();
      await settingsStorage.waitUntilIdle();
      libraryStorage.start();
    },

    retry() {
      status.announceNextFailure();
      settingsStorage.request();
      libraryStorage.request();
    },

    async waitUntilIdle() {
      await settingsStorage.waitUntilIdle();
      await libraryStorage.waitUntilIdle();
    },
  };
}
