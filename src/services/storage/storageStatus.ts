import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { SnackbarStore } from '../../store/snackbarStore';

export type LibraryProblem = 'writeFailed' | 'readFailed' | 'newerVersion';

export interface StorageState {
  /** While it is set, the library in memory has changes that a restart would lose. */
  readonly libraryProblem?: LibraryProblem;
  readonly hasSettingsProblem: boolean;
  /** Set after a corrupt library was replaced: the number of points that it still yielded. */
  readonly recoveredPointCount?: number;
}

/** Publishes storage problems, and announces them in the snackbar so that every screen shows them. */
export interface StorageStatus extends ReadonlyStore<StorageState> {
  setLibraryProblem(problem: LibraryProblem | undefined): void;
  setSettingsProblem(hasProblem: boolean): void;
  /** A problem that persists is announced again only after the user has acted. */
  announceNextFailure(): void;
  reportDamage(recoveredPointCount: number): void;
  dismissDamageReport(): void;
  reportSettingsReset(): void;
}

const MESSAGE_BY_PROBLEM: Readonly<Record<LibraryProblem, string>> = {
  writeFailed: 'Your changes are not saved yet. Free up space on your phone; Roadcue keeps trying.',
  readFailed: 'Your saved points could not be opened. Roadcue keeps trying.',
  newerVersion: 'Update Roadcue to open your saved points.',
};

export function createStorageStatus(snackbar: SnackbarStore): StorageStatus {
  const { setState, ...store } = createStore<StorageState>(() => ({ hasSettingsProblem: false }));
  let shouldAnnounceFailure = false;

  return {
    ...store,

    setLibraryProblem(problem) {
      const previousProblem = store.getState().libraryProblem;
      if (problem !== previousProblem) setState({ libraryProblem: problem });
      if (problem && (problem !== previousProblem || shouldAnnounceFailure)) {
        // Undo stays on offer: it is how the user withdraws a change that does not fit.
        const undoEntry = snackbar.getState().message?.undoEntry;
        snackbar.show({ text: MESSAGE_BY_PROBLEM[problem], undoEntry });
      } else if (!problem && previousProblem === 'writeFailed') {
        snackbar.show({ text: 'Your changes are saved.' });
      }
      shouldAnnounceFailure = false;
    },

    setSettingsProblem(hasProblem) {
      if (hasProblem === store.getState().hasSettingsProblem) return;
      setState({ hasSettingsProblem: hasProblem });
      if (hasProblem) {
        snackbar.show({ text: 'Your settings are not saved yet. Roadcue keeps trying.' });
      }
    },

    announceNextFailure() {
      shouldAnnounceFailure = true;
    },

    reportDamage(recoveredPointCount) {
      setState({ recoveredPointCount });
      snackbar.show({ text: 'Your saved points were damaged. See Home for what was recovered.' });
    },

    reportSettingsReset() {
      snackbar.show({
        text: 'Your settings were damaged and have been reset. Check them in Settings.',
      });
    },

    dismissDamageReport() {
      setState({ recoveredPointCount: undefined });
    },
  };
}
