import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import type { ReadResult, SkippedRow } from '../../../domain/formats/types';
import { formatCount, formatInteger } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';

const MAX_LISTED_ROW_COUNT = 30;

interface SkippedRowsSheetProps {
  readonly result: ReadResult;
  readonly onClose: () => void;
}

/** The skipped rows, grouped by reason, so that a thousand blank rows do not hide one fault. */
export function SkippedRowsSheet({ result, onClose }: SkippedRowsSheetProps): ReactElement {
  const colors = useColors();
  const { skippedCount, skippedRows } = result;
  return (
    <Sheet title={`${formatCount(skippedCount, 'row')} skipped`} onClose={onClose}>
      {groupByReason(skippedRows).map(([reason, rows]) => (
        <Row
          key={reason}
          icon="alert-circle"
          iconColor={colors.warning}
          title={reason}
          subtitle={describeRows(rows)}
        />
      ))}
      <AppText variant="caption" color="secondaryText" style={styles.footnote}>
        {skippedCount > skippedRows.length
          ? `These are the reasons for the first ${formatInteger(skippedRows.length)}. `
          : ''}
        Skipped rows do not affect the other points.
      </AppText>
    </Sheet>
  );
}

function groupByReason(skippedRows: readonly SkippedRow[]): [string, SkippedRow[]][] {
  const reasons = new Set(skippedRows.map(({ reason }) => reason));
  return Array.from(reasons, (reason) => [
    reason,
    skippedRows.filter((row) => row.reason === reason),
  ]);
}

function describeRows(rows: readonly SkippedRow[]): string {
  const listedRows = rows.slice(0, MAX_LISTED_ROW_COUNT).map(({ row, member }, index) => {
    const isLastOfMember = index === MAX_LISTED_ROW_COUNT - 1 || member !== rows[index + 1]?.member;
    return member !== undefined && isLastOfMember ? `${row} in ${member}` : String(row);
  });
  const otherCount = rows.length - listedRows.length;
  const suffix = otherCount > 0 ? ` and ${formatInteger(otherCount)} more` : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listedRows.join(', ')}${suffix}`;
}

const styles = StyleSheet.create({
  footnote: { marginVertical: 12 },
});
