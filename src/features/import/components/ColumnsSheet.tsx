import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { useClosingAction } from '../../../components/hooks/useClosingAction';
import { OptionSheet, type Option } from '../../../components/OptionSheet';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import type { ColumnMapping, TableLayout } from '../../../domain/formats/types';
import { assignColumn, canAssignColumn, COLUMN_ROLES, type ColumnRole } from '../columnRoles';

const MAX_LISTED_COLUMN_COUNT = 100;
const MAX_CELL_LENGTH = 60;

interface ColumnsSheetProps {
  readonly table: TableLayout;
  readonly initialColumns: ColumnMapping;
  readonly onApply: (columns: ColumnMapping) => void;
  /** Also called after applying. */
  readonly onClose: () => void;
}

export function ColumnsSheet(props: ColumnsSheetProps): ReactElement {
  const { table, initialColumns, onApply, onClose } = props;
  const [columns, setColumns] = useState(initialColumns);
  const [editedRole, setEditedRole] = useState<ColumnRole>();
  const closeAndRun = useClosingAction(onClose);

  if (editedRole) {
    return (
      <OptionSheet
        title={`${editedRole.title} column`}
        options={listColumnOptions(table, columns, editedRole)}
        selectedValue={columns[editedRole.key]}
        onSelect={(index) => setColumns(assignColumn(columns, editedRole.key, index))}
        onClose={() => setEditedRole(undefined)}
      />
    );
  }

  function applyColumns(): void {
    closeAndRun(() => onApply(columns));
  }

  return (
    <Sheet
      title="Columns"
      onClose={onClose}
      footer={<ActionButton label="Use these columns" onPress={applyColumns} />}
    >
      {COLUMN_ROLES.map((role) => {
        const index = columns[role.key];
        const column = index === undefined ? undefined : describeColumn(table, index);
        return (
          <Row
            key={role.key}
            title={role.title}
            subtitle={column?.subtitle}
            value={column?.title ?? getUnassignedTitle(role)}
            onPress={() => setEditedRole(role)}
          />
        );
      })}
    </Sheet>
  );
}

/** The reader detects the other optional columns whenever none is chosen. */
function getUnassignedTitle({ key }: ColumnRole): string {
  return key === 'name' ? 'None' : 'Automatic';
}

function describeColumn({ headerNames, sampleCells }: TableLayout, index: number): Option<number> {
  const headerName = headerNames?.[index]?.slice(0, MAX_CELL_LENGTH) ?? '';
  const sampleCell = sampleCells[index]?.slice(0, MAX_CELL_LENGTH) ?? '';
  return {
    value: index,
    title: headerName === '' ? `Column ${index + 1}` : headerName,
    subtitle: sampleCell === '' ? undefined : sampleCell,
  };
}

function listColumnOptions(
  table: TableLayout,
  columns: ColumnMapping,
  role: ColumnRole,
): Option<number | undefined>[] {
  const options = table.sampleCells
    .slice(0, MAX_LISTED_COLUMN_COUNT)
    .map((_, index) => describeColumn(table, index))
    .filter(({ value }) => canAssignColumn(columns, role.key, value));
  const isRequired = role.key === 'lat' || role.key === 'lon';
  return isRequired ? options : [{ value: undefined, title: getUnassignedTitle(role) }, ...options];
}
