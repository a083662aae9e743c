import type { ChangeSet } from '../../domain/model/changeSet';
import { formatInteger } from '../../domain/text/format';
import type { ApplyResult } from '../../store/library/libraryStore';
import type { SnackbarMessage } from '../../store/snackbarStore';
import type { Stores } from '../coreServices';

/** Applies changes for the user: a refusal is explained in the snackbar and returns false. */
export interface ChangeCommitter {
  /** Shows `confirmation`, when given, in the snackbar with Undo. */
  commit(changeSet: ChangeSet, confirmation?: SnackbarMessage): boolean;
  undo(): boolean;
  redo(): boolean;
}

export function createChangeCommitter({ library, settings, snackbar }: Stores): ChangeCommitter {
  function describeRefusal(result: Exclude<ApplyResult, 'applied'>): SnackbarMessage {
    if (result === 'loading') return { text: 'Your points are still loading. Try again shortly.' };
    if (result === 'conflict') return { text: 'Your points changed meanwhile. Please try again.' };
    const limit = formatInteger(library.getPointLimit());
    return settings.getState().tier === 'free'
      ? { text: `The free version holds ${limit} points.`, offersUpgrade: true }
      : { text: `Roadcue holds ${limit} points. Delete some to make room.` };
  }

  function reportResult(result: ApplyResult | undefined): boolean {
    if (result && result !== 'applied') snackbar.show(describeRefusal(result));
    return result === 'applied';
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
      snackbar.dismiss();
      return reportResult(library.undo());
    },
    redo() {
      snackbar.dismiss();
      return reportResult(library.redo());
    },
  };
}
