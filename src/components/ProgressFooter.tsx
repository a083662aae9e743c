import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ProgressTrack } from './ProgressTrack';

interface ProgressFooterProps {
  readonly label: string;
  /** 0 to 1. */
  readonly progress: number;
  readonly onCancel: () => void;
}

/** Replaces a pinned button while its work runs. */
export function ProgressFooter({ label, progress, onCancel }: ProgressFooterProps): ReactElement {
  return (
    <View style={styles.footer}>
      <View style={styles.status}>
        <View style={styles.labels}>
          <AppText variant="button" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" color="secondaryText" aria-hidden>
            {Math.round(progress * 100)}%
          </AppText>
        </View>
        <ProgressTrack label={label} progress={progress} />
      </View>
      <ActionButton label="Cancel" variant="tonal" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  status: { flex: 1, gap: 8 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
});
