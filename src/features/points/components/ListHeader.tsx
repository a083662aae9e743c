import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useIsNarrowScreen } from '../../../components/hooks/useIsNarrowScreen';
import { useLibrary, useSetting } from '../../../components/hooks/useServices';
import { PageHeader } from '../../../components/PageHeader';
import { SquareButton } from '../../../components/SquareButton';
import { POINT_LIMIT_BY_TIER } from '../../../domain/model/tier';
import { formatInteger } from '../../../domain/text/format';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { KeepResultDialog } from './KeepResultDialog';
import { ListMenuSheet } from './ListMenuSheet';
import { SortSheet } from './SortSheet';

interface ListHeaderProps {
  readonly rowCount: number;
  /** True when the rows are the result of a search. */
  readonly isFiltered: boolean;
  readonly onStartSelection: () => void;
}

export function ListHeader(props: ListHeaderProps): ReactElement {
  const { rowCount, isFiltered, onStartSelection } = props;
  const isNarrowScreen = useIsNarrowScreen();
  const countText = useCountText(isFiltered ? rowCount : undefined);
  const { sheetName, openSheet, closeSheet } = useOpenSheet<'sort' | 'menu' | 'keepResult'>();
  const hasRows = rowCount > 0;
  const hasHiddenPoints = useLibrary(({ pointCount }) => isFiltered && rowCount < pointCount);
  const subtitle = (
    <AppText variant="caption" color="secondaryText" aria-live="polite" maxFontSizeMultiplier={1.4}>
      {countText}
    </AppText>
  );
  return (
    <PageHeader title="Points" subtitle={subtitle}>
      {hasRows && !isNarrowScreen && (
        <SquareButton
          icon="checkbox-multiple-marked-outline"
          label="Select"
          onPress={onStartSelection}
        />
      )}
      {hasRows && <SquareButton icon="sort" label="Sort" onPress={() => openSheet('sort')} />}
      <SquareButton icon="dots-vertical" label="More" onPress={() => openSheet('menu')} />
      {sheetName === 'sort' && <SortSheet onClose={closeSheet} />}
      {sheetName === 'menu' && (
        <ListMenuSheet
          onStartSelection={hasRows ? onStartSelection : undefined}
          onKeepResult={hasRows && hasHiddenPoints ? () => openSheet('keepResult') : undefined}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'keepResult' && <KeepResultDialog onClose={closeSheet} />}
    </PageHeader>
  );
}

function useCountText(matchCount: number | undefined): string {
  const isLoading = useIsLibraryLoading();
  const pointCount = useLibrary((state) => state.pointCount);
  const pointLimit = POINT_LIMIT_BY_TIER[useSetting('tier')];
  if (isLoading) return 'Loading your points…';
  if (matchCount === undefined || pointCount === 0) {
    return `${formatInteger(pointCount)}/${formatInteger(pointLimit)}`;
  }
  return `${formatInteger(matchCount)} of ${formatInteger(pointCount)} match`;
}
