import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../theme/metrics';
import { ThemeContext } from '../theme/theme';
import { AppText } from './AppText';
import { useBackHandler } from './hooks/useBackHandler';
import { SheetSurface } from './SheetSurface';
import { SquareButton } from './SquareButton';

const MIN_TOP_GAP = 24;

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** Pinned below the content. */
  readonly footer?: ReactNode;
  /** False for content that scrolls by itself; the sheet then takes its full height. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. Its content has no screen's route context. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, onClose, footer, isScrollable = true, children } = props;
  const theme = useContext(ThemeContext);
  const insets = useSafeAreaInsets();
  useBackHandler(true, onClose);

  const header = (
    <View style={styles.header}>
      <AppText variant="sectionTitle" role="heading" style={styles.fill}>
        {title}
      </AppText>
      <SquareButton icon="close" label="Close" variant="plain" onPress={onClose} />
    </View>
  );
  const surfaceStyle = {
    marginTop: insets.top + MIN_TOP_GAP,
    paddingBottom: Math.max(insets.bottom, PAGE_PADDING),
  };
  return (
    <Portal>
      <ThemeContext value={theme}>
        <KeyboardAvoidingView aria-modal behavior="padding" style={styles.overlay}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.scrim }]}
          />
          <SheetSurface
            header={header}
            onClose={onClose}
            style={[surfaceStyle, !isScrollable && styles.fill]}
          >
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetSurface>
        </KeyboardAvoidingView>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, justifyContent: 'flex-end' },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  content: { paddingHorizontal: PAGE_PADDING },
  footer: { gap: 8, paddingTop: 12, paddingHorizontal: PAGE_PADDING },
});
