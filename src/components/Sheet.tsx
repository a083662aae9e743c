import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../theme/metrics';
import { AppText } from './AppText';
import { ModalOverlay } from './ModalOverlay';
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
  const insets = useSafeAreaInsets();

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
    <ModalOverlay placement="bottom" onClose={onClose}>
      <SheetSurface
        header={header}
        onClose={onClose}
        style={[surfaceStyle, !isScrollable && styles.fill]}
      >
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetSurface>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  content: { paddingHorizontal: PAGE_PADDING },
  footer: { gap: 8, paddingTop: 12, paddingHorizontal: PAGE_PADDING },
});
