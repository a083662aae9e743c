import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme';
import { getTintStyle } from '../theme/tintStyle';
import { AppText } from './AppText';
import { useIsShortScreen } from './hooks/useIsShortScreen';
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
  const iconSize = useIsShortScreen() ? 28 : 42;
  return (
    <View style={styles.container}>
      <View style={[styles.halo, getTintStyle(colors, tone), { padding: iconSize * 0.36 }]}>
        <View
          style={[
            styles.disc,
            {
              width: iconSize * 2,
              height: iconSize * 2,
              backgroundColor: colors.tintHighlight,
            },
          ]}
        >
          <Icon name={icon} size={iconSize} color={colors[tone]} />
        </View>
      </View>
      <AppText variant="sectionTitle" role="heading" maxFontSizeMultiplier={2} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  halo: { borderRadius: '50%', marginBottom: 8 },
  disc: { borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, gap: 8, marginTop: 12 },
});
