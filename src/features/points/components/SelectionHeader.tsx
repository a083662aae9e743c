import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { PageHeader } from '../../../components/PageHeader';
import { SquareButton } from '../../../components/SquareButton';
import { formatInteger } from '../../../domain/text/format';
import type { Selection } from '../hooks/useSelection';

interface SelectionHeaderProps {
  readonly selection: Selection;
  readonly rowCount: number;
}

/** As high as `ListHeader`, so that a long press does not move the row under the finger. */
export function SelectionHeader({ selection, rowCount }: SelectionHeaderProps): ReactElement {
  const { points, isAllSelected, toggleAll, stop } = selection;
  const subtitle = (
    <AppText variant="caption" color="accentText" aria-live="polite" maxFontSizeMultiplier={1.4}>
      {`${formatInteger(points.length)} of ${formatInteger(rowCount)} selected`}
    </AppText>
  );
  return (
    <PageHeader title="Select" subtitle={subtitle}>
      <SquareButton
        icon="check-all"
        label={isAllSelected ? 'Select none' : 'Select all'}
        variant={isAllSelected ? 'primary' : 'card'}
        onPress={toggleAll}
      />
      <SquareButton icon="close" label="Stop selecting" onPress={stop} />
    </PageHeader>
  );
}
