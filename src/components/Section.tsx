import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  readonly label?: string;
  /** An explanation under the card. */
  readonly footnote?: string;
  readonly children: ReactNode;
}

/** An upper-case label over a card of rows. */
export function Section({ label, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {label !== undefined && (
        <AppText variant="label" color="secondaryText" role="heading" style={styles.outsideText}>
          {label}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.outsideText}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  outsideText: { marginHorizontal: 4 },
  card: { paddingVertical: 6 },
});
