import { forEachBatch, type Job } from '../jobs/job';
import type { Category } from '../model/category';
import type { Point } from '../model/point';
import { NATIVE_FILE_VERSION } from './fileFormats';

const POINTS_PER_CHUNK = 500;

/** Returns the JSON text in chunks, one record a line. The order of `points` is kept. */
export function* writeNativeFile(
  points: readonly Point[],
  categories: readonly Category[],
): Job<string[]> {
  const categoryLines = categories.map((category) => `\n${JSON.stringify(category)}`).join(',');
  const chunks = [`{"version":${NATIVE_FILE_VERSION},"categories":[${categoryLines}\n],"points":[`];
  yield* forEachBatch(
    points,
    (batch, startIndex) => {
      chunks.push((startIndex === 0 ? '\n' : ',\n') + batch.map(formatPoint).join(',\n'));
    },
    POINTS_PER_CHUNK,
  );
  chunks.push('\n]}\n');
  return chunks;
}

/** The file has no `sequence`, because the index in the list states the order. */
function formatPoint(point: Point): string {
  const record: Record<Exclude<keyof Point, 'sequence'>, unknown> = {
    id: point.id,
    lat: point.lat,
    lon: point.lon,
    name: point.name,
    categoryId: point.categoryId,
    note: point.note,
    extra: point.extra,
    speedLimitKmh: point.speedLimitKmh,
    directionDeg: point.directionDeg,
    isBidirectional: point.isBidirectional,
    enabled: point.enabled,
    source: point.source,
    createdAt: point.createdAt,
    updatedAt: point.updatedAt,
    listValues: point.listValues,
  };
  return JSON.stringify(record);
}
