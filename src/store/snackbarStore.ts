import { createStore } from 'zustand/vanilla';
import type { ChangeSet } from '../domain/model/changeSet';
import type { ReadonlyStore } from './ReadonlyStore';

export interface SnackbarMessage {
  readonly text: string;
  /** Offers Undo for as long as this change set is the newest undo entry. */
  readonly undoEntry?: ChangeSet;
  /** Offers Edit, which opens this point. */
  readonly editPointId?: string;
  /** Offers Upgrade. */
  readonly offersUpgrade?: boolean;
}

export interface SnackbarStore extends ReadonlyStore<{ readonly message?: SnackbarMessage }> {
  /** Replaces the current message. */
  show(message: SnackbarMessage): void;
  dismiss(): void;
}

export function createSnackbarStore(): SnackbarStore {
  const { setState, ...store } = createStore<{ readonly message?: SnackbarMessage }>(() => ({}));
  return {
    ...store,
    show: (message) => setState({ message }),
    dismiss: () => setState({ message: undefined }),
  };
}
