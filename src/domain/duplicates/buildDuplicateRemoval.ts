import { computeAngleDifferenceDeg } from '../geo/coordinates';
import { createPointChangeSet, type ChangeSet } from '../model/changeSet';
import { editPoint } from '../model/pointEdits';
import type { DuplicateGroup } from './findDuplicates';

/** Two lists rarely give one camera exactly the same direction. */
const SAME_DIRECTION_TOLERANCE_DEG = 10;
const ANY_DIRECTION = { directionDeg: undefined, isBidirectional: undefined };

/** True when a duplicate applies to traffic that the kept point's direction excludes. */
export function hasDirectionConflict({ kept, duplicates }: DuplicateGroup): boolean {
  const { directionDeg: keptDirectionDeg, isBidirectional } = kept;
  if (keptDirectionDeg === undefined) return false;
  return duplicates.some((duplicate) => {
    if (duplicate.directionDeg === undefined) return true;
    if (duplicate.isBidirectional && !isBidirectional) return true;
    const angleDeg = Math.abs(computeAngleDifferenceDeg(keptDirectionDeg, duplicate.directionDeg));
    const offsetDeg = isBidirectional ? Math.min(angleDeg, 180 - angleDeg) : angleDeg;
    return offsetDeg > SAME_DIRECTION_TOLERANCE_DEG;
  });
}

/**
 * "Keep first of each": deletes the duplicates. A kept point with a direction conflict becomes
 * valid for any direction, so that no direction of travel loses its alert. That counts as
 * an edit, so an update of the point's list does not restore the direction.
 */
export function buildDuplicateRemoval(
  groups: readonly DuplicateGroup[],
  updatedAt: number,
): ChangeSet {
  const conflictingPoints = groups.filter(hasDirectionConflict).map(({ kept }) => kept);
  const duplicates = groups.flatMap((group) => group.duplicates);
  return createPointChangeSet('duplicate removal', {
    before: conflictingPoints.concat(duplicates),
    after: conflictingPoints.map((point) => editPoint(point, ANY_DIRECTION, updatedAt)),
  });
}
