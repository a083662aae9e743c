import type { CoreServices } from '../coreServices';
import { createDatabaseFile } from './databaseFile';
import {
  combineChanges,
  createInsertion,
  getLibraryContent,
  type LibraryChanges,
} from './libraryChanges';
import { writeChanges } from './libraryTables';
import { loadLibrary } from './loadLibrary';
import { planMerge } from './planMerge';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { LIBRARY_SCHEMA } from './schema';
import { isCorruptionError, NewerSchemaError } from './storageErrors';
import type { StorageStatus } from './storageStatus';

export interface LibraryStorage extends RetryingTask {
  /** Follows the tier from now on. On the full tier the library is `loading` when this returns. */
  start(): void;
}

/** Keeps the library database equal to the library in memory while the tier is full. */
export function createLibraryStorage(
  { adapters, library, settings }: CoreServices,
  status: StorageStatus,
): LibraryStorage {
  const file = createDatabaseFile(LIBRARY_SCHEMA, adapters);
  const task = createRetryingTask(synchronizeLibrary, adapters);
  let writeQueue: LibraryChanges[] = [];
  /** True while the library in memory is the stored library plus `writeQueue`. */
  let isAttached = false;

  const isFullTier = (): boolean => settings.getState().tier === 'full';

  async function synchronizeLibrary(): Promise<boolean> {
    try {
      // Changes from before a refund are written before the database is read again.
      await flushWriteQueue();
      if (isFullTier() && !isAttached) await attachLibrary();
      await flushWriteQueue();
      status.setLibraryProblem(undefined);
      return true;
    } catch (error) {
      const isNewerVersion = error instanceof NewerSchemaError;
      if (writeQueue.length > 0) status.setLibraryProblem('writeFailed');
      else status.setLibraryProblem(isNewerVersion ? 'newerVersion' : 'readFailed');
      // A retry cannot open a newer schema, so that attempt counts as final.
      return isNewerVersion;
    } finally {
      if (library.getState().status === 'loading') library.setStatus('ready');
    }
  }

  async function flushWriteQueue(): Promise<void> {
    // Only the net effect is retried, so that undoing an import that does not fit clears the queue.
    if (status.getState().libraryProblem === 'writeFailed' && writeQueue.length > 1) {
      writeQueue = [writeQueue.reduce(combineChanges)];
    }
    try {
      await writeQueuedChanges();
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      await file.quarantine();
      if (isAttached) writeQueue = [createInsertion(getLibraryContent(library))];
      status.reportDamage(library.getState().pointCount);
      await writeQueuedChanges();
    }
  }

  async function writeQueuedChanges(): Promise<void> {
    for (;;) {
      const changes = writeQueue[0];
      if (!changes) return;
      await file.write((database) => writeChanges(database, changes));
      writeQueue.shift();
    }
  }

  /** Loads the stored library and merges into it whatever is in memory. */
  async function attachLibrary(): Promise<void> {
    const unsavedContent = getLibraryContent(library);
    library.reset('loading');
    try {
      if ((await loadLibrary(file, library)) === 'corrupt') {
        await file.quarantine();
        writeQueue.push(createInsertion(getLibraryContent(library)));
        status.reportDamage(library.getState().pointCount);
      }
    } catch (error) {
      library.reset('loading');
      library.load(unsavedContent.points, unsavedContent.categories);
      throw error;
    }

    const additions = planMerge(unsavedContent, library, adapters.ids);
    if (additions.points.length + additions.categories.length > 0) {
      library.load(additions.points, additions.categories);
      writeQueue.push(createInsertion(additions));
    }
    // A refund may have arrived during the load.
    isAttached = isFullTier();
    if (isAttached) library.setStatus('ready');
    else library.reset('ready');
  }

  function handleTierChange(): void {
    isAttached = false;
    library.clearHistory();
    if (isFullTier()) library.setStatus('loading');
    else if (library.getState().status === 'ready') library.reset('ready');
    task.request();
  }

  return {
    ...task,
    start() {
      library.subscribeToChanges((changeSet) => {
        if (!isAttached) return;
        writeQueue.push(changeSet);
        status.announceNextFailure();
        task.request();
      });
      settings.subscribe(({ tier }, previous) => {
        if (tier !== previous.tier) handleTierChange();
      });
      if (isFullTier()) handleTierChange();
    },
  };
}
