import type { Coordinates } from '../../src/domain/geo/coordinates';
import { completeJob } from '../../src/domain/jobs/job';
import type { Point } from '../../src/domain/model/point';
import { compileQuery } from '../../src/domain/query/compileQuery';
import { createTestPoint } from './createTestPoint';

export const QUERY_CATEGORIES = [
  { id: 'speed', name: 'Speed cameras' },
  { id: 'lights', name: 'Red lights' },
  { id: 'tolls', name: 'Péages' },
] as const;

export function buildQueryPoints(fieldsList: readonly Partial<Point>[]): Point[] {
  return fieldsList.map((fields, sequence) =>
    createTestPoint({ categoryId: 'speed', ...fields }, sequence),
  );
}

export function runQuery(query: string, points: readonly Point[], position?: Coordinates): Point[] {
  const context = { categories: QUERY_CATEGORIES, position };
  return completeJob(compileQuery(query).filterPoints(points, context));
}
