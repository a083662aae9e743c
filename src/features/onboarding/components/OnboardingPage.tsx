import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { ILLUSTRATION_SIZE } from './Illustrations';

/** The illustration has its full size on a screen of this height, and shrinks on shorter ones. */
const FULL_SIZE_SCREEN_HEIGHT = 800;

interface OnboardingPageProps {
  readonly title: string;
  readonly message: string;
  readonly isCurrent: boolean;
  readonly pageHeight?: number;
  /** The illustration. */
  readonly children: ReactNode;
}

export function OnboardingPage({
  title,
  message,
  isCurrent,
  pageHeight,
  children,
}: OnboardingPageProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const scale = Math.min(1, (height / FULL_SIZE_SCREEN_HEIGHT) ** 1.7);
  return (
    <View aria-hidden={!isCurrent} style={{ width, height: pageHeight }}>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <View
          aria-hidden
          style={[
            styles.illustration,
            { height: ILLUSTRATION_SIZE * scale, transform: [{ scale }] },
          ]}
        >
          {children}
        </View>
        <AppText variant="pageTitle" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingHorizontal: 24 },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: 12 },
  text: { textAlign: 'center' },
});
