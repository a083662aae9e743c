import type { ReactElement } from 'react';
import { useHistoryLabels } from './hooks/useHistoryLabels';
import { useServices } from './hooks/useServices';
import { SquareButton } from './SquareButton';

/**
 * Undo and Redo for a screen's header. An icon cannot name the change, and the change may not be
 * on this screen, so the snackbar names it afterwards. Renders nothing while there is no history.
 */
export function UndoRedoButtons(): ReactElement | null {
  const { changes, snackbar } = useServices();
  const { undoLabel, redoLabel } = useHistoryLabels();
  if (undoLabel === undefined && redoLabel === undefined) return null;

  function reportChange(text: string): void {
    // A notice that the change itself raised matters more.
    if (!snackbar.getState().message) snackbar.show({ text });
  }

  return (
    <>
      <SquareButton
        icon="undo"
        variant="plain"
        label={undoLabel === undefined ? 'Undo' : `Undo ${undoLabel}`}
        isDisabled={undoLabel === undefined}
        onPress={() => {
          if (changes.undo()) reportChange(`Undone: ${undoLabel ?? ''}`);
        }}
      />
      <SquareButton
        icon="redo"
        variant="plain"
        label={redoLabel === undefined ? 'Redo' : `Redo ${redoLabel}`}
        isDisabled={redoLabel === undefined}
        onPress={() => {
          if (changes.redo()) reportChange(`Redone: ${redoLabel ?? ''}`);
        }}
      />
    </>
  );
}
