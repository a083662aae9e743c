import { useState, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import manualAssetId from '../../../../assets/manual.pdf';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { useLazyValue } from '../../../components/hooks/useLazyValue';
import { useServices } from '../../../components/hooks/useServices';
import { StackScreen } from '../../../components/StackScreen';
import type { PdfViewProps } from '../../../platform/PdfView';
import { useColors } from '../../../theme/theme';

export function ManualScreen(): ReactElement {
  const viewer = useLazyValue(useServices().adapters.loadPdfView);
  if (viewer.status === 'loaded') return <ManualPages PdfView={viewer.value} />;
  return (
    <StackScreen title="Manual">
      {viewer.status === 'loading' ? <LoadingCover /> : <ManualError onRetry={viewer.retry} />}
    </StackScreen>
  );
}

interface ManualPagesProps {
  readonly PdfView: ComponentType<PdfViewProps>;
}

function ManualPages({ PdfView }: ManualPagesProps): ReactElement {
  const [pageCount, setPageCount] = useState<number>();
  const [pageNumber, setPageNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <StackScreen title="Manual">
        <ManualError onRetry={() => setHasFailed(false)} />
      </StackScreen>
    );

  const pageLabel = pageCount !== undefined && (
    <AppText
      variant="caption"
      color="secondaryText"
      style={styles.pageLabel}
    >{`Page ${pageNumber} of ${pageCount}`}</AppText>
  );
  return (
    <StackScreen title="Manual" isScrollable={false} headerActions={pageLabel}>
      <PdfView
        assetId={manualAssetId}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={() => setHasFailed(true)}
      />
      {pageCount === undefined && <LoadingCover />}
    </StackScreen>
  );
}

function LoadingCover(): ReactElement {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}>
      <ActivityIndicator size="large" color={colors.accent} aria-label="Loading" />
      <AppText color="secondaryText">Opening the manual…</AppText>
    </View>
  );
}

function ManualError({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="book-alert"
      tone="danger"
      title="The manual could not be opened"
      message="If it happens again, free some storage on your phone."
    >
      <ActionButton label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: 16 },
  pageLabel: { marginRight: 8 },
});
