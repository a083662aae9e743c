import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../theme/metrics';
import { AppText } from './AppText';

interface PageHeaderProps {
  readonly title: string;
  /** An element under the title. */
  readonly subtitle?: ReactNode;
  /** Controls at the end of the header. */
  readonly children?: ReactNode;
}

/** The large title of a tab screen, below the status bar. */
export function PageHeader({ title, subtitle, children }: PageHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 12 }]}>
      <View style={styles.titles}>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
});
