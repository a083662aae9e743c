import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { ThemeContext } from '../theme/theme';
import { useBackHandler } from './hooks/useBackHandler';

interface ModalOverlayProps {
  readonly placement: 'bottom' | 'center';
  /** Called for a press on the scrim, Android's Back and VoiceOver's escape gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Shows `children` over a scrim and above the keyboard. They have no screen's route context. */
export function ModalOverlay({ placement, onClose, children }: ModalOverlayProps): ReactElement {
  const theme = useContext(ThemeContext);
  useBackHandler(true, onClose);
  return (
    <Portal>
      <ThemeContext value={theme}>
        <KeyboardAvoidingView
          aria-modal
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={styles[placement]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.scrim }]}
          />
          {children}
        </KeyboardAvoidingView>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center' },
});
