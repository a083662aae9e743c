import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../../theme/metrics';
import { ActionButton } from '../../../components/ActionButton';
import { FloatingCard } from '../../../components/FloatingCard';
import { useHistoryLabels } from '../../../components/hooks/useHistoryLabels';
import { useServices } from '../../../components/hooks/useServices';
import { SquareButton } from '../../../components/SquareButton';

/** Undo, which names its change, and Redo. Renders nothing while there is no history. */
export function UndoRedoBar(): ReactElement | null {
  const { changes } = useServices();
  const { undoLabel, redoLabel } = useHistoryLabels();
  if (undoLabel === undefined && redoLabel === undefined) return null;
  return (
    <FloatingCard style={styles.bar}>
      <ActionButton
        variant="text"
        icon="undo"
        label={undoLabel === undefined ? 'Undo' : `Undo ${undoLabel}`}
        isDisabled={undoLabel === undefined}
        onPress={changes.undo}
        style={styles.undo}
      />
      <SquareButton
        variant="plain"
        icon="redo"
        label={redoLabel === undefined ? 'Redo' : `Redo ${redoLabel}`}
        isDisabled={redoLabel === undefined}
        onPress={changes.redo}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingVertical: 0,
    paddingHorizontal: 4,
    borderRadius: RADII.row,
  },
  undo: { flexShrink: 1 },
});
