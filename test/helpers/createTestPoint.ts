import { UNCATEGORISED } from '../../src/domain/model/category';
import type { Point } from '../../src/domain/model/point';

/** A point that belongs to no library, for tests of pure functions. */
export function createTestPoint(fields: Partial<Point> = {}, sequence = 0): Point {
  return {
    id: `point-${sequence}`,
    sequence,
    lat: 52,
    lon: 4,
    name: 'Camera',
    categoryId: UNCATEGORISED.id,
    enabled: true,
    source: 'txt',
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
}
