import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Counts one modal as open until the returned function is called. */
export const RegisterModalContext = createContext<() => () => void>(() => () => undefined);

/** Renders each `ModalOverlay` above `children`, and meanwhile hides those from screen readers. */
export function ModalHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, []);

  return (
    <RegisterModalContext value={registerModal}>
      <Portal.Host>
        {/* Flattening it while no modal is open would re-parent every screen at each change. */}
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </RegisterModalContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
