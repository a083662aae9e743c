import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { useFocusedInputReveal } from './hooks/useFocusedInputReveal';
import { useKeyboardHeight } from './hooks/useKeyboardHeight';
import { PageScrollView } from './PageScrollView';
import { SnackbarAnchor } from './SnackbarAnchor';
import { SquareButton } from './SquareButton';

interface StackScreenProps {
  readonly title: string;
  /** Controls at the end of the header. */
  readonly headerActions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  readonly footer?: ReactNode;
  /** False for content that scrolls by itself; it then also sets its own padding. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** The frame of a pushed screen: header with Back, content, snackbar and pinned footer. */
export function StackScreen(props: StackScreenProps): ReactElement {
  const { title, headerActions, footer, isScrollable = true, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const keyboardHeight = useKeyboardHeight();
  const revealProps = useFocusedInputReveal(keyboardHeight > 0);
  const bottomPadding = Math.max(insets.bottom - keyboardHeight, PAGE_PADDING);
  const contentBottomPadding = footer ? PAGE_PADDING : bottomPadding;
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingBottom: keyboardHeight }]}>
      <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <SquareButton
          icon="arrow-left"
          label="Back"
          variant="plain"
          onPress={() => {
            navigation.goBack();
          }}
        />
        <AppText variant="sectionTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {headerActions}
      </View>
      <View style={styles.fill}>
        {isScrollable ? (
          <PageScrollView
            {...revealProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: contentBottomPadding }]}
          >
            {children}
          </PageScrollView>
        ) : (
          children
        )}
        <SnackbarAnchor bottom={contentBottomPadding} />
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: bottomPadding,
              backgroundColor: colors.card,
              borderColor: colors.border,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 8,
    paddingBottom: 6,
  },
  title: { flex: 1, fontSize: 20 },
  content: { flexGrow: 1, gap: 16, paddingTop: 4, paddingHorizontal: PAGE_PADDING },
  footer: { gap: 8, paddingTop: 12, paddingHorizontal: PAGE_PADDING, borderTopWidth: 1 },
});
