import type { CoreServices } from '../coreServices';
import { createDatabaseFile } from './databaseFile';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { SETTINGS_SCHEMA } from './schema';
import { isCorruptionError } from './storageErrors';
import type { StorageStatus } from './storageStatus';
import {
  decodeSettings,
  encodeSettings,
  findChangedSettings,
  type SettingRow,
} from './storedSettings';

/**
 * Restores the settings at the first request, and saves each later change. Only changed settings
 * are written, so a failed read never replaces stored values with defaults.
 */
export function createSettingsStorage(
  { adapters, settings }: CoreServices,
  status: StorageStatus,
): RetryingTask {
  const file = createDatabaseFile(SETTINGS_SCHEMA, adapters);
  const task = createRetryingTask(synchronizeSettings, adapters);
  const defaultSettings = settings.getInitialState();
  let savedSettings = defaultSettings;
  let isRestored = false;

  async function restoreSettings(): Promise<void> {
    const rows = await file.read((database) =>
      database.getRows<SettingRow>('SELECT name, value FROM settings'),
    );
    const unsavedChanges = findChangedSettings(savedSettings, settings.getState());
    savedSettings = { ...defaultSettings, ...decodeSettings(rows) };
    isRestored = true;
    settings.setState({ ...savedSettings, ...unsavedChanges });
  }

  async function saveChangedSettings(): Promise<void> {
    const currentSettings = settings.getState();
    const rows = encodeSettings(findChangedSettings(savedSettings, currentSettings));
    if (rows.length === 0) return;
    await file.write(async (database) => {
      for (const { name, value } of rows) {
        await database.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, value]);
      }
    });
    savedSettings = currentSettings;
  }

  async function restoreAndSave(): Promise<void> {
    if (!isRestored) await restoreSettings();
    await saveChangedSettings();
  }

  async function replaceCorruptFile(error: unknown): Promise<void> {
    if (!isCorruptionError(error)) throw error;
    await file.quarantine();
    // Once they are restored, the settings are in memory and nothing is lost.
    if (!isRestored) status.reportSettingsReset();
    savedSettings = defaultSettings;
    await restoreAndSave();
  }

  async function synchronizeSettings(): Promise<boolean> {
    try {
      await restoreAndSave().catch(replaceCorruptFile);
      status.setSettingsProblem(false);
      return true;
    } catch {
      status.setSettingsProblem(true);
      return false;
    }
  }

  settings.subscribe(task.request);
  return task;
}
