import type { ChangeSet } from '../../domain/model/changeSet';
import { formatInteger } from '../../domain/text/format';
import type { Clock } from '../../platform/Clock';
import type { ApplyResult } from '../../store/library/libraryStore';
import { getNewestEntry } from '../../store/library/undoStack';
import type { SnackbarMessage } from '../../store/snackbarStore';
import type { Stores } from '../coreServices';

/** Restoring this many points blocks for longer than a slice. */
const SLOW_RESTORE_POINT_COUNT = 20_000;

/** Applies changes for the user: a refusal is explained in the snackbar and returns false. */
export interface ChangeCommitter {
  /** Shows `confirmation`, when given, in the snackbar with Undo. */
  commit(changeSet: ChangeSet, confirmation?: SnackbarMessage): boolean;
  /** One that restores many points says so in the snackbar, returns true, and applies afterwards. */
  undo(): boolean;
  redo(): boolean;
}

interface HistoryStep {
  readonly apply: () => ApplyResult | undefined;
  readonly restoredCount: number;
  readonly busyText: string;
  readonly doneText: string;
}

export function createChangeCommitter(
  { library, settings, snackbar }: Stores,
  clock: Clock,
): ChangeCommitter {
  let isRestorePending = false;

  function describeRefusal(result: Exclude<ApplyResult, 'applied'>): SnackbarMessage {
    if (result === 'loading') return { text: 'Your points are still loading. Try again shortly.' };
    if (result === 'conflict') return { text: 'Your points changed meanwhile. Try again.' };
    const limit = formatInteger(library.getPointLimit());
    return settings.getState().tier === 'free'
      ? { text: `The free version holds ${limit} points.`, offersUpgrade: true }
      : { text: `Roadcue holds ${limit} points. Delete some to make room.` };
  }

  function reportResult(result: ApplyResult | undefined): boolean {
    if (result && result !== 'applied') snackbar.show(describeRefusal(result));
    return result === 'applied';
  }

  function stepHistory(step: HistoryStep): boolean {
    if (isRestorePending) return false;
    snackbar.dismiss();
    if (step.restoredCount < SLOW_RESTORE_POINT_COUNT) return reportResult(step.apply());
    void stepHistoryAfterPaint(step);
    return true;
  }

  async function stepHistoryAfterPaint({ apply, busyText, doneText }: HistoryStep): Promise<void> {
    const { revision } = library.getState();
    isRestorePending = true;
    snackbar.show({ text: busyText });
    await clock.yieldToEventLoop();
    isRestorePending = false;
    snackbar.dismiss();
    const isApplied = reportResult(library.getState().revision === revision ? apply() : 'conflict');
    if (isApplied && !snackbar.getState().message) snackbar.show({ text: doneText });
  }

  return {
    commit(changeSet, confirmation) {
      // Cleared first, so that only a message raised by this change remains afterwards.
      snackbar.dismiss();
      const isApplied = reportResult(library.apply(changeSet));
      if (isApplied && confirmation) {
        const sideEffectText = snackbar.getState().message?.text;
        const text = sideEffectText ? `${confirmation.text}. ${sideEffectText}` : confirmation.text;
        snackbar.show({ ...confirmation, text, undoEntry: changeSet });
      }
      return isApplied;
    },
    undo() {
      const { undoStack } = library.getState();
      const entry = getNewestEntry(undoStack);
      if (!entry) return false;
      return stepHistory({
        apply: library.undo,
        restoredCount: entry.points.before.length,
        busyText: `Undoing ${entry.label}…`,
        doneText: `Undone: ${entry.label}`,
      });
    },
    redo() {
      const { redoStack } = library.getState();
      const entry = getNewestEntry(redoStack);
      if (!entry) return false;
      return stepHistory({
        apply: library.redo,
        restoredCount: entry.points.after.length,
        busyText: `Redoing ${entry.label}…`,
        doneText: `Redone: ${entry.label}`,
      });
    },
  };
}
