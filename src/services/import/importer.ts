import { createStore } from 'zustand/vanilla';
import { canRunPlan, type ImportMode } from '../../domain/import/importPlan';
import { getUserMessage } from '../../domain/model/UserFacingError';
import type { InputFile } from '../../platform/FileAccess';
import { getNewestEntry } from '../../store/library/undoStack';
import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { CoreServices } from '../coreServices';
import { runJob, type JobOptions } from '../runJob';
import { commitImport, isPreviewCurrent } from './commitImport';
import {
  IDLE_STATE,
  type ImportChoices,
  type ImportState,
  type ImportSummary,
} from './importState';
import { loadPreviewBuilder, type PreviewBuilder } from './previewBuilder';
import { readInputFile } from './readInputFile';

const READ_FAILURE_MESSAGE = 'This file could not be read. Save it to this phone and try again.';
const IMPORT_FAILURE_MESSAGE = 'The import failed. Try again.';

/** Takes one file at a time from the picker through the preview to the library. */
export interface Importer extends ReadonlyStore<ImportState> {
  /** Starts listening for files from "Open with Roadcue". */
  start(): void;
  acknowledgeIncomingFile(): void;
  /** A cancelled picker keeps the current file. */
  pickFile(): Promise<void>;
  updateChoices(changes: Partial<ImportChoices>): void;
  /** Imports what the preview shows. Does nothing unless the status is `ready`. */
  confirm(): Promise<void>;
  /** Stops the running work and returns to the last preview, or to the start without one. */
  cancel(): void;
  /** Undoes the import of the summary, provided that it is still the newest change. */
  undo(): void;
  /** Stops the running work and forgets the file. */
  close(): void;
}

export function createImporter(core: CoreServices): Importer {
  const { library, settings, drive, snackbar, changes, adapters } = core;
  const { setState, ...store } = createStore<ImportState>(() => IDLE_STATE);
  const { getState } = store;
  let buildPreview: PreviewBuilder | undefined;
  let signal = { aborted: false };
  let isPicking = false;

  /** Aborts the previous task: only the newest one may publish its outcome. */
  function startTask(status: ImportState['status']): Required<JobOptions> {
    signal.aborted = true;
    signal = { aborted: false };
    setState({ status, progress: 0, failure: undefined, summary: undefined });
    return { signal, onProgress: (progress) => setState({ progress }) };
  }

  function reset(state: Partial<ImportState> = {}): void {
    signal.aborted = true;
    buildPreview = undefined;
    setState({ ...IDLE_STATE, ...state }, true);
  }

  function reportReadFailure(error: unknown): void {
    const message = getUserMessage(error, READ_FAILURE_MESSAGE);
    const failure = { message, canRetry: buildPreview !== undefined };
    setState({ status: 'failed', preview: undefined, failure });
  }

  async function openFile(file: InputFile, hasIncomingFile: boolean): Promise<void> {
    reset({ file: { name: file.name, sizeBytes: file.sizeBytes }, hasIncomingFile });
    const task = startTask('reading');
    try {
      const builder = await loadPreviewBuilder(core, await readInputFile(file));
      if (task.signal.aborted) return;
      buildPreview = builder;
      await refreshPreview();
    } catch (error) {
      if (!task.signal.aborted) reportReadFailure(error);
    }
  }

  async function refreshPreview(): Promise<void> {
    if (!buildPreview) return;
    const isLoading = library.getState().status === 'loading';
    const task = startTask(isLoading ? 'waiting' : 'reading');
    if (isLoading) return;
    try {
      const preview = await runJob(buildPreview(getState().choices), adapters.clock, task);
      if (task.signal.aborted) return;
      setState({ status: 'ready', preview });
      refreshOutdatedPreview();
    } catch (error) {
      if (!task.signal.aborted) reportReadFailure(error);
    }
  }

  function refreshOutdatedPreview(): void {
    const { status, preview, summary } = getState();
    if (status === 'waiting' && library.getState().status === 'ready') void refreshPreview();
    if (status === 'done' && summary && library.getPointLimit() > summary.pointLimit) {
      void refreshPreview();
    }
    if (status !== 'ready' || !preview) return;
    const canKeepNearest =
      preview.plan.counts.overLimit > 0 && !preview.hasOrigin && drive.getState().fix !== undefined;
    if (canKeepNearest || !isPreviewCurrent(preview, library)) void refreshPreview();
  }

  function returnToPreview(): void {
    const { preview } = getState();
    if (!preview) {
      reset();
      return;
    }
    signal.aborted = true;
    setState({ status: 'ready', choices: preview.choices });
    refreshOutdatedPreview();
  }

  /** A file that the tier limit truncated is kept, so that an upgrade can offer the rest of it. */
  function showSummary(summary: ImportSummary, mode: ImportMode): void {
    if (summary.counts.overLimit === 0) buildPreview = undefined;
    const choices = { ...getState().choices, categoryName: summary.categoryName, mode };
    setState({ status: 'done', summary, choices, preview: undefined });
  }

  return {
    ...store,
    cancel() {
      const { status } = getState();
      if (status === 'waiting' || status === 'reading' || status === 'importing') returnToPreview();
    },

    start() {
      adapters.files.subscribeToIncomingFiles((file) => void openFile(file, true));
      library.subscribe(refreshOutdatedPreview);
      settings.subscribe(refreshOutdatedPreview);
      drive.subscribe(refreshOutdatedPreview);
    },

    acknowledgeIncomingFile: () => setState({ hasIncomingFile: false }),

    async pickFile() {
      if (isPicking) return;
      isPicking = true;
      const file = await adapters.files.pickFile().catch(() => {
        snackbar.show({ text: READ_FAILURE_MESSAGE });
      });
      isPicking = false;
      if (file) await openFile(file, false);
    },

    updateChoices(choiceChanges) {
      if (!buildPreview || getState().status === 'importing') return;
      setState({ choices: { ...getState().choices, ...choiceChanges } });
      void refreshPreview();
    },

    async confirm() {
      const { status, preview } = getState();
      if (status !== 'ready' || !preview || !canRunPlan(preview.plan)) return;
      const task = startTask('importing');
      const summary = await commitImport(core, preview, task).catch(() => {
        snackbar.show({ text: IMPORT_FAILURE_MESSAGE });
      });
      if (task.signal.aborted) return;
      if (summary) showSummary(summary, preview.plan.mode);
      else returnToPreview();
    },

    undo() {
      const changeSet = getState().summary?.changeSet;
      const { undoStack } = library.getState();
      if (!changeSet || getNewestEntry(undoStack) !== changeSet || !changes.undo()) return;
      reset();
      // The undo may have raised a notice of its own, which says more.
      if (!snackbar.getState().message) snackbar.show({ text: 'Import undone' });
    },

    close() {
      if (getState().status === 'importing') {
        snackbar.show({ text: 'Import cancelled. Nothing was changed.' });
      }
      reset();
    },
  };
}
