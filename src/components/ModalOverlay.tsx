import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ThemeContext } from '../theme/theme';
import { useBackHandler } from './hooks/useBackHandler';
import { useKeyboardHeight } from './hooks/useKeyboardHeight';
import { RegisterModalContext } from './ModalHost';

interface ModalOverlayProps {
  readonly placement: 'bottom' | 'center';
  /** Called for a press on the scrim, Android's Back and VoiceOver's escape gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Shows `children` over a scrim and above the keyboard. They have no screen's route context. */
export function ModalOverlay({ placement, onClose, children }: ModalOverlayProps): ReactElement {
  const theme = useContext(ThemeContext);
  const keyboardHeight = useKeyboardHeight();
  const registerModal = useContext(RegisterModalContext);
  useEffect(() => registerModal(), [registerModal]);
  useBackHandler(true, onClose);
  return (
    <Portal>
      <ThemeContext value={theme}>
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles[placement], { paddingBottom: keyboardHeight }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.scrim }]}
          />
          {children}
        </View>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, justifyContent: 'center' },
});
