import { getNewestEntry } from '../../store/library/undoStack';
import { useLibrary } from './useServices';

interface HistoryLabels {
  readonly undoLabel?: string;
  readonly redoLabel?: string;
}

/** The labels of the change sets that Undo and Redo would apply; absent for an empty stack. */
export function useHistoryLabels(): HistoryLabels {
  return {
    undoLabel: useLibrary(({ undoStack }) => getNewestEntry(undoStack)?.label),
    redoLabel: useLibrary(({ redoStack }) => getNewestEntry(redoStack)?.label),
  };
}
