import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../components/hooks/useServices';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { UndoRedoButtons } from '../../../components/UndoRedoButtons';
import type { Point, PointChanges } from '../../../domain/model/point';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePointForm } from '../hooks/usePointForm';
import { splitCoordinatePair } from '../splitCoordinatePair';
import { FormTextField } from './FormTextField';
import { GeneralSection } from './GeneralSection';
import { OriginSection } from './OriginSection';
import { PositionSection } from './PositionSection';
import { RoadSection } from './RoadSection';

export function PointForm({ point }: { readonly point: Point }): ReactElement {
  const { pointEditor } = useServices();
  const form = usePointForm(point);
  const { isDirty } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function saveChanges(changes: PointChanges): void {
    const hasChanges = Object.keys(changes).length > 0;
    leaveGuard.commitAndLeave(() => !hasChanges || pointEditor.update(point, changes));
  }

  function submitForm(): void {
    // Pressing Save does not blur the focused field, which may still hold a typed pair.
    splitCoordinatePair(form, 'lat');
    splitCoordinatePair(form, 'lon');
    void form.handleSubmit(saveChanges)();
  }

  const footer = (
    <View style={styles.actions}>
      <ActionButton
        label="Delete"
        icon="trash-can-outline"
        variant="danger"
        style={styles.deleteButton}
        onPress={() => {
          Keyboard.dismiss();
          setIsConfirmingDelete(true);
        }}
      />
      <ActionButton label="Save" icon="check" style={styles.saveButton} onPress={submitForm} />
    </View>
  );

  return (
    <FormProvider {...form}>
      {/* Undo applies to saved changes, so it is hidden while it could be taken to undo typing. */}
      <StackScreen
        title="Edit point"
        headerActions={!isDirty && <UndoRedoButtons />}
        footer={footer}
      >
        <GeneralSection />
        <PositionSection point={point} />
        <RoadSection />
        <Section>
          <FormTextField name="note" label="Note" placeholder="Optional" multiline />
        </Section>
        <OriginSection point={point} />
      </StackScreen>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this point?"
          message={`“${point.name}” will no longer alert you. You can undo this.`}
          confirmLabel="Delete point"
          onConfirm={() => leaveGuard.commitAndLeave(() => pointEditor.delete([point]))}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {leaveGuard.isConfirming && (
        <ConfirmDialog
          title="Discard your changes?"
          message="Your changes to this point are not saved yet."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 3 },
});
