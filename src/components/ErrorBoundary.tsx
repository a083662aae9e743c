import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  readonly onError: () => void;
  readonly children: ReactNode;
}

/** Replaces the screens after a render error. The services, and so alerts and points, keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorFallback
        onRetry={() => {
          this.setState({ hasError: false });
        }}
      />
    );
  }
}

function ErrorFallback({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  return (
    <ScrollView
      style={{ backgroundColor: useColors().page }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="This screen could not be shown. Your points are unchanged and alerts are still running."
      >
        <ActionButton label="Back to Home" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: 48, paddingHorizontal: PAGE_PADDING },
});
