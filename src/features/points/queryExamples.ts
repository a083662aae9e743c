import { DEFAULT_TOLERANCE_M } from '../../domain/duplicates/findDuplicates';
import { UNCATEGORISED } from '../../domain/model/category';
import type { Units } from '../../domain/model/settings';
import { formatCategoryClause } from '../../domain/query/clauses';
import type { IconName } from '../../components/Icon';

export interface QueryExample {
  readonly icon: IconName;
  readonly description: string;
  readonly query: string;
}

const SAMPLE_VALUES = {
  metric: { distance: '5 km', limit: '50 km/h' },
  imperial: { distance: '3 mi', limit: '30 mph' },
} as const;

export const DUPLICATES_CLAUSE = `dup(${DEFAULT_TOLERANCE_M})`;

export function getNearMeClause(units: Units): string {
  return `dist(gps) < ${SAMPLE_VALUES[units].distance}`;
}

export function getQueryExamples(units: Units): QueryExample[] {
  const { distance, limit } = SAMPLE_VALUES[units];
  return [
    { icon: 'format-text', description: 'Name contains “north”', query: 'name ~ north' },
    {
      icon: 'crosshairs-gps',
      description: `Within ${distance} of me`,
      query: getNearMeClause(units),
    },
    { icon: 'speedometer', description: `Limit of ${limit} or less`, query: `limit <= ${limit}` },
    {
      icon: 'shape',
      description: 'In one category',
      query: formatCategoryClause(UNCATEGORISED.name),
    },
    {
      icon: 'content-duplicate',
      description: `Duplicates within ${DEFAULT_TOLERANCE_M} m`,
      query: DUPLICATES_CLAUSE,
    },
    {
      icon: 'compass-outline',
      description: 'North of 45°, west of 10°',
      query: 'lat > 45 and lon < 10',
    },
    {
      icon: 'vector-square',
      description: 'Inside a box: south, west, north, east',
      query: 'bbox(50.7, 3.3, 53.6, 7.2)',
    },
    {
      icon: 'set-left',
      description: 'Neither of two names',
      query: 'not (name ~ mobile or name ~ "red light")',
    },
  ];
}
