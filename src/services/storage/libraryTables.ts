import { UNCATEGORISED, type Category } from '../../domain/model/category';
import type { Point } from '../../domain/model/point';
import type { SqlDatabase } from '../../platform/SqlDatabase';
import type { LibraryChanges } from './libraryChanges';
import { decodePoint, encodePoint, type PointRecord } from './pointRecord';
import { InvalidRecordError } from './storageErrors';

/** Rows per statement. The JavaScript thread is free while each statement runs natively. */
export const BATCH_SIZE = 1000;

export type ScanDirection = 'ascending' | 'descending';

/** Both bounds are exclusive. */
export interface SequenceRange {
  readonly lowerBound: number;
  readonly upperBound: number;
}

/** A page is one JSON string, so that it crosses the native bridge as one value. */
function createPageQuery(direction: ScanDirection): string {
  return `
    SELECT min(sequence) AS firstSequence, max(sequence) AS lastSequence,
      '[' || group_concat(record) || ']' AS records
    FROM (
      SELECT sequence, record FROM points WHERE sequence > ? AND sequence < ?
      ORDER BY sequence ${direction === 'ascending' ? 'ASC' : 'DESC'} LIMIT ${BATCH_SIZE}
    ) HAVING count(*) > 0`;
}

export interface PointPage {
  readonly firstSequence: number;
  readonly lastSequence: number;
  readonly records: string;
}

/** Resolves undefined when the range holds no point. */
export async function readPointPage(
  database: SqlDatabase,
  { lowerBound, upperBound }: SequenceRange,
  direction: ScanDirection,
): Promise<PointPage | undefined> {
  const rows = await database.getRows<PointPage>(createPageQuery(direction), [
    lowerBound,
    upperBound,
  ]);
  return rows[0];
}

export function decodePointPage(
  page: PointPage,
  resolveCategoryId: (id: string) => string,
): Point[] {
  const records = parseRecord(page.records) as PointRecord[];
  return records.map((record) => decodePoint(record, resolveCategoryId));
}

export async function readCategories(database: SqlDatabase): Promise<Category[]> {
  const rows = await database.getRows<{ record: string }>('SELECT record FROM categories');
  // A field that was added after the row was written takes its default.
  return rows.map(({ record }) => ({ ...UNCATEGORISED, ...(parseRecord(record) as object) }));
}

/** The caller provides the transaction. */
export async function writeChanges(
  database: SqlDatabase,
  { points, categories }: LibraryChanges,
): Promise<void> {
  async function runInBatches<TRecord>(
    sql: string,
    records: readonly TRecord[],
    encodeRecord: (record: TRecord) => unknown,
  ): Promise<void> {
    for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
      const batch = records.slice(startIndex, startIndex + BATCH_SIZE);
      await database.run(sql, [JSON.stringify(batch.map(encodeRecord))]);
    }
  }

  await runInBatches(
    'DELETE FROM categories WHERE id IN (SELECT value FROM json_each(?))',
    categories.before,
    (category) => category.id,
  );
  await runInBatches(
    "INSERT OR REPLACE INTO categories SELECT value ->> 'id', value FROM json_each(?)",
    categories.after,
    (category) => category,
  );
  await runInBatches(
    'DELETE FROM points WHERE sequence IN (SELECT value FROM json_each(?))',
    points.before,
    (point) => point.sequence,
  );
  await runInBatches(
    'INSERT OR REPLACE INTO points SELECT value ->> 0, value FROM json_each(?)',
    points.after,
    encodePoint,
  );
}

function parseRecord(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new InvalidRecordError(`Stored record is not JSON: cause=${String(error)}`);
  }
}
