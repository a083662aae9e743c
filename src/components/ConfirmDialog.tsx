import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { useClosingAction } from './hooks/useClosingAction';
import { ModalOverlay } from './ModalOverlay';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  /** Also called after a confirmation. */
  readonly onClose: () => void;
}

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;
  const closeAndRun = useClosingAction(onClose);
  return (
    <ModalOverlay placement="center" onClose={onClose}>
      <Card role="alertdialog" testID="confirm-dialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="sectionTitle" role="heading" maxFontSizeMultiplier={2}>
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <View style={styles.actions}>
            <ActionButton
              label={cancelLabel}
              variant="tonal"
              onPress={onClose}
              style={styles.action}
            />
            <ActionButton
              label={confirmLabel}
              variant="danger"
              onPress={() => closeAndRun(onConfirm)}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.sheet, maxHeight: '85%', marginHorizontal: 24, padding: 0 },
  content: { gap: 8, padding: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1, flexShrink: 1 },
});
