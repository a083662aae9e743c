import type { ParsedPoint } from '../formats/types';
import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import { UNCATEGORISED } from '../model/category';
import type { ChangeSet } from '../model/changeSet';
import type { Point, PointContent } from '../model/point';
import { editPoint, getEdits, getListPoint } from '../model/pointEdits';
import type { ImportPlan } from './importPlan';

export interface IdentitySource {
  readonly now: number;
  createId(): string;
  /** Reserves `count` consecutive values for `Point.sequence` and returns the first. */
  reserveSequences(count: number): number;
}

type PointIdentity = Omit<Point, keyof PointContent | 'source' | 'listValues'>;

/** Creates the records of `plan`. Returns undefined when the library already matches the file. */
export function* buildChangeSet(
  { newPoints, restoredPoints, updates, deletedPoints, categories, targetCategory }: ImportPlan,
  { now, createId, reserveSequences }: IdentitySource,
): Job<ChangeSet | undefined> {
  const categoryId = (targetCategory ?? UNCATEGORISED).id;
  const before = deletedPoints.slice();
  const after: Point[] = [];
  const totalCount = updates.length + newPoints.length + restoredPoints.length;
  let sequence = reserveSequences(newPoints.length + restoredPoints.length);

  function addPoints<TItem>(
    items: readonly TItem[],
    buildPoint: (item: TItem) => Point,
  ): Job<void> {
    const job = forEachBatch(items, (batch) => after.push(...batch.map(buildPoint)));
    return scaleProgress(
      job,
      after.length / totalCount,
      (after.length + items.length) / totalCount,
    );
  }

  yield* addPoints(updates, ({ before: point, content }) => {
    before.push(point);
    const note = point.note ?? content.note;
    const listPoint = createPoint({ ...content, note }, getListPoint(point));
    return editPoint(listPoint, getEdits(point), now);
  });
  yield* addPoints(newPoints, (content) =>
    createPoint(content, {
      id: createId(),
      sequence: sequence++,
      categoryId,
      enabled: true,
      createdAt: now,
      updatedAt: now,
    }),
  );
  yield* addPoints(restoredPoints, (point) => ({ ...point, sequence: sequence++ }));

  if (before.length + after.length + categories.after.length === 0) return undefined;
  return { label: 'import', points: { before, after }, categories };
}

/** One literal gives every point the same shape, and is faster on Hermes than two spreads. */
function createPoint(content: ParsedPoint, identity: PointIdentity): Point {
  return {
    id: identity.id,
    sequence: identity.sequence,
    categoryId: identity.categoryId,
    enabled: identity.enabled,
    createdAt: identity.createdAt,
    updatedAt: identity.updatedAt,
    source: content.source,
    lat: content.lat,
    lon: content.lon,
    name: content.name,
    note: content.note,
    extra: content.extra,
    speedLimitKmh: content.speedLimitKmh,
    directionDeg: content.directionDeg,
    isBidirectional: content.isBidirectional,
  };
}
