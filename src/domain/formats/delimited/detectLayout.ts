import type { ColumnMapping, TableLayout } from '../types';
import { getCell, hasNumberPair, isBlankRow, isCommentRow } from './cells';
import {
  addDefaultNameColumn,
  addHeaderColumns,
  detectPositionalColumns,
  findHeaderCoordinates,
  mergeColumns,
} from './detectColumns';
import { detectHemispheres, type HemisphereColumns } from './detectHemispheres';
import { findAmbiguity } from './findAmbiguity';
import { findHeaderRowIndex, selectFirstList } from './headerRows';
import type { Delimiter, Row } from './splitRows';

export interface DetectedLayout {
  readonly table: TableLayout;
  readonly hemispheres: HemisphereColumns;
  /** Zero-based; -1 without a header. */
  readonly headerRowIndex: number;
  /** Set when reading would be a guess: says what the user has to choose or correct. */
  readonly ambiguity?: string;
}

/** Describes the list that `sampleRows` start with. */
export function detectLayout(
  sampleRows: readonly Row[],
  delimiter: Delimiter,
  chosenColumns?: ColumnMapping,
): DetectedLayout {
  const rows = selectFirstList(sampleRows);
  const headerRowIndex = findHeaderRowIndex(rows);
  const header = rows[headerRowIndex];
  const bodyRows = rows.slice(headerRowIndex + 1);
  const dataRows = bodyRows.filter(hasNumberPair);

  const namedColumns = header && findHeaderCoordinates(header);
  const detectedColumns = namedColumns
    ? addDefaultNameColumn(addHeaderColumns(namedColumns, header), dataRows)
    : addHeaderColumns(detectPositionalColumns(dataRows), header ?? []);
  const columns = chosenColumns ? mergeColumns(chosenColumns, detectedColumns) : detectedColumns;
  const hemispheres = detectHemispheres(dataRows, columns, header ?? []);
  const table: TableLayout = {
    columns: removeHemisphereName(columns, hemispheres),
    headerNames: header?.map((name) => name.trim()),
    sampleCells: selectSampleCells(dataRows.length > 0 ? dataRows : bodyRows, header),
  };

  const ambiguity = chosenColumns ? undefined : findAmbiguity(delimiter, dataRows, table);
  return { table, hemispheres, headerRowIndex, ambiguity };
}

/** In `11.5,48.1,E,N` the default position of the name holds a hemisphere. */
function removeHemisphereName(
  columns: ColumnMapping,
  hemispheres: HemisphereColumns,
): ColumnMapping {
  const { name, ...otherColumns } = columns;
  return name === hemispheres.northSouth || name === hemispheres.eastWest ? otherColumns : columns;
}

function selectSampleCells(rows: readonly Row[], header: Row | undefined): string[] {
  const contentRows = rows.filter((row) => !isBlankRow(row) && !isCommentRow(row));
  const columnCount = Math.max(header?.length ?? 0, ...contentRows.map((row) => row.length));
  return Array.from(
    { length: columnCount },
    (_, index) => contentRows.map((row) => getCell(row, index)).find((cell) => cell !== '') ?? '',
  );
}
