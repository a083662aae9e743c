import { POINT_LIMIT_BY_TIER } from '../domain/model/tier';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { createDriveStore, type DriveStore } from '../store/driveStore';
import { createLibraryStore, type LibraryStore } from '../store/library/libraryStore';
import { createSettingsStore, type SettingsStore } from '../store/settingsStore';
import { createSnackbarStore, type SnackbarStore } from '../store/snackbarStore';
import { createCategoryEditor, type CategoryEditor } from './editing/categoryEditor';
import { createChangeCommitter, type ChangeCommitter } from './editing/changeCommitter';
import { createPointEditor, type PointEditor } from './editing/pointEditor';

export interface Stores {
  readonly library: LibraryStore;
  readonly settings: SettingsStore;
  readonly drive: DriveStore;
  readonly snackbar: SnackbarStore;
}

/** What every other service builds on. */
export interface CoreServices extends Stores {
  readonly adapters: PlatformAdapters;
  readonly changes: ChangeCommitter;
  readonly pointEditor: PointEditor;
  readonly categoryEditor: CategoryEditor;
}

export function createCoreServices(adapters: PlatformAdapters): CoreServices {
  const settings = createSettingsStore(adapters.device.localeUnits);
  const library = createLibraryStore(() => POINT_LIMIT_BY_TIER[settings.getState().tier]);
  const stores = { library, settings, drive: createDriveStore(), snackbar: createSnackbarStore() };
  const changes = createChangeCommitter(stores, adapters.clock);
  return {
    ...stores,
    adapters,
    changes,
    pointEditor: createPointEditor(library, changes, adapters),
    categoryEditor: createCategoryEditor(stores, changes, adapters),
  };
}
