import { forEachBatch, scaleProgress, type Job } from '../../jobs/job';
import { UNCATEGORISED, type Category } from '../../model/category';
import type { Point } from '../../model/point';
import { UserFacingError } from '../../model/UserFacingError';
import { formatInteger } from '../../text/format';
import { NATIVE_FILE_VERSION } from '../fileFormats';
import type { PointCollector } from '../PointCollector';
import type { NativeLibrary, ReaderResult } from '../types';
import { FieldError, isRecord, type JsonRecord } from './fieldRules';
import { parseJsonInChunks } from './parseJsonInChunks';
import { validateCategory, validatePoint } from './validateRecords';

const RECORDS_PER_STEP = 500;
const PROGRESS_WHEN_PARSED = 0.5;
const PROGRESS_WHEN_VALIDATED = 0.9;

interface NativeDocument {
  readonly categories: readonly unknown[];
  readonly points: readonly unknown[];
}

/** Validates the whole file before the first point goes to `collector`. */
export function* readNativeFile(text: string, collector: PointCollector): Job<ReaderResult> {
  const value = yield* scaleProgress(parseJsonInChunks(text), 0, PROGRESS_WHEN_PARSED);
  const validation = validateLibrary(validateDocument(value));
  const library = yield* scaleProgress(validation, PROGRESS_WHEN_PARSED, PROGRESS_WHEN_VALIDATED);

  const delivery = forEachBatch(library.points, (batch) => collector.addValidPoints(batch));
  yield* scaleProgress(delivery, PROGRESS_WHEN_VALIDATED, 1);
  return { library, emptyReason: 'This Roadcue file holds no points.' };
}

function validateDocument(value: unknown): NativeDocument {
  const { version, categories, points }: JsonRecord = isRecord(value) ? value : {};
  if (typeof version === 'number' && version > NATIVE_FILE_VERSION && points !== undefined) {
    throw new UserFacingError(
      `This file is from a newer Roadcue (file version ${version}). Update the app to import it.`,
    );
  }
  if (version !== NATIVE_FILE_VERSION || !Array.isArray(categories) || !Array.isArray(points)) {
    throw new UserFacingError(
      `This JSON file is not a Roadcue export: it needs “version”: ${NATIVE_FILE_VERSION} and the lists “categories” and “points”. From other apps, export GPX, KML or CSV.`,
    );
  }
  return { categories, points };
}

function* validateLibrary(file: NativeDocument): Job<NativeLibrary> {
  const categories = yield* scaleProgress(validateCategories(file.categories), 0, 0);
  return { categories, points: yield* validatePoints(file.points, categories) };
}

function validateCategories(values: readonly unknown[]): Job<Category[]> {
  const ids = new Set<string>();
  const names = new Set<string>();
  return validateList(values, 'Category', (record) => {
    const category = validateCategory(record);
    addUniqueValue(ids, category.id, 'id');
    addUniqueValue(names, category.name.toLowerCase(), 'name');
    if (category.id === UNCATEGORISED.id && category.name !== UNCATEGORISED.name) {
      throw new FieldError(`the id “${category.id}” is reserved for “${UNCATEGORISED.name}”`);
    }
    return category;
  });
}

function validatePoints(values: readonly unknown[], categories: readonly Category[]): Job<Point[]> {
  const categoryIds = new Set([UNCATEGORISED.id, ...categories.map(({ id }) => id)]);
  const ids = new Set<string>();
  return validateList(values, 'Point', (record, index) => {
    const point = validatePoint(record, index);
    addUniqueValue(ids, point.id, 'id');
    if (!categoryIds.has(point.categoryId)) {
      throw new FieldError(`its category “${point.categoryId}” is not in the file`);
    }
    return point;
  });
}

function addUniqueValue(values: Set<string>, value: string, field: string): void {
  const previousSize = values.size;
  if (values.add(value).size === previousSize) {
    throw new FieldError(`the ${field} “${value}” is used twice`);
  }
}

/** Adds the ordinal of the failing record to a `FieldError`. */
function* validateList<TRecord>(
  values: readonly unknown[],
  label: string,
  validateRecord: (record: JsonRecord, index: number) => TRecord,
): Job<TRecord[]> {
  const records: TRecord[] = [];
  const validateBatch = (batch: readonly unknown[]): void => {
    for (const value of batch) {
      if (!isRecord(value)) throw new FieldError('it is not an object');
      records.push(validateRecord(value, records.length));
    }
  };
  try {
    yield* forEachBatch(values, validateBatch, RECORDS_PER_STEP);
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    const ordinal = formatInteger(records.length + 1);
    throw new UserFacingError(`${label} ${ordinal} in this file is invalid: ${error.message}.`);
  }
  return records;
}
