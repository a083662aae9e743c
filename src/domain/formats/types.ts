import type { Category } from '../model/category';
import type { Point, PointContent, PointSource } from '../model/point';
import type { FileFormat } from './fileFormats';

export interface PointFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface ParsedPoint extends PointContent {
  readonly source: PointSource;
}

export type PointBatchHandler = (batch: ParsedPoint[]) => void;

/** Zero-based column indexes of delimited text. Unmapped columns are joined into `extra`. */
export interface ColumnMapping {
  readonly lon: number;
  readonly lat: number;
  readonly name?: number;
  readonly note?: number;
  readonly speedLimit?: number;
  readonly direction?: number;
  /** iGO's DirType: 0 is any direction, 1 one way, 2 both ways. */
  readonly directionType?: number;
}

export interface ReadOptions {
  /** Overrides the format that the signature and the extension indicate. */
  readonly format?: FileFormat;
  /** A `TextDecoder` label; overrides detection. */
  readonly encoding?: string;
  /**
   * Overrides the detected columns. An absent `name` means no name column. The other absent roles
   * keep their detected column, unless a given role takes it.
   */
  readonly columns?: ColumnMapping;
  /** Exchanges latitude and longitude before the range check. Ignored for a native file. */
  readonly swapCoordinates?: boolean;
}

export interface SkippedRow {
  /** One-based row of delimited text, or ordinal of the waypoint, placemark or record. */
  readonly row: number;
  /** Lower-case text for users, such as "latitude out of range". */
  readonly reason: string;
  /** The archive member that holds the row. */
  readonly member?: string;
}

export interface TableLayout {
  /** The columns that were read, before `swapCoordinates`. */
  readonly columns: ColumnMapping;
  /** Absent when the file has no header row. */
  readonly headerNames?: readonly string[];
  /** One example value per column; its length is the number of columns. */
  readonly sampleCells: readonly string[];
}

export interface NativeLibrary {
  readonly categories: readonly Category[];
  /** In file order; `sequence` is the index in the file. */
  readonly points: readonly Point[];
}

export interface ReadResult {
  readonly format: FileFormat;
  /** Lower-case `TextDecoder` label; for an archive, that of its first member. */
  readonly encoding?: string;
  readonly pointCount: number;
  readonly skippedCount: number;
  /** The first `MAX_LISTED_SKIPPED_ROWS` skipped rows. */
  readonly skippedRows: readonly SkippedRow[];
  /** Present for delimited text; for an archive, that of its first delimited member. */
  readonly table?: TableLayout;
  /** Sentences for users on why a valid file gave no points. Present when `pointCount` is 0. */
  readonly emptyReason?: string;
  /** True when the file has limits and states no unit, so `speedLimitKmh` holds bare numbers. */
  readonly hasUnitlessLimits: boolean;
  /** Present for a native file. Its points also go to `onPoints`, after the whole is validated. */
  readonly library?: NativeLibrary;
}

/** What the reader of one format adds to the counts that `PointCollector` keeps. */
export type ReaderResult = Pick<ReadResult, 'encoding' | 'table' | 'emptyReason' | 'library'>;

/** For building a record field by field, which is faster on Hermes than spreading. */
export type Mutable<TRecord> = { -readonly [TKey in keyof TRecord]: TRecord[TKey] };
