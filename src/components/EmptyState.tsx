import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  /** The buttons that lead on. */
  readonly children?: ReactNode;
}

/** The large centred state of a screen: empty, failed, finished or waiting for a permission. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, title, message, tone = 'accent', children } = props;
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { backgroundColor: colors[`${tone}Tint`] }]}>
        <View style={[styles.disc, { backgroundColor: colors.card }]}>
          <Icon name={icon} size={38} color={colors[tone]} />
        </View>
      </View>
      <AppText variant="sectionTitle" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  halo: { padding: 18, borderRadius: 56, marginBottom: 10 },
  disc: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: 8, marginTop: 12 },
});
