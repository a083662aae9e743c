import { isInCone, matchesTravelDirection } from '../../domain/alerts/alertGeometry';
import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../domain/geo/coordinates';
import { findNearest } from '../../domain/geo/findNearest';
import { CONE_DEG_BY_STRENGTH } from '../../domain/model/category';
import type { Fix } from '../../domain/model/fix';
import type { Point } from '../../domain/model/point';
import type { Services } from '../../services/createServices';
import type { LibraryStore } from '../../store/library/libraryStore';

/** More dots than this cannot be told apart, so only the nearest are drawn. */
const MAX_DOT_COUNT = 120;

/** `silent`: visible, but excluded by "Alert only these" or by its direction. */
export type DotState = 'silent' | 'outside' | 'inCone' | 'alerting';

export interface RadarDot {
  readonly point: Point;
  readonly color: string;
  readonly state: DotState;
}

/** Canvas axes in metres: x to the east, y to the south. */
export interface PlanePosition {
  readonly x: number;
  readonly y: number;
}

/** The enabled points within `rangeM` of `fix`, farthest first so that the nearest draw on top. */
export function selectRadarDots(
  { library, drive, alertScope }: Pick<Services, 'library' | 'drive' | 'alertScope'>,
  fix: Fix,
  rangeM: number,
): RadarDot[] {
  const { alertingPointIds } = drive.getState();

  function getDotState(point: Point): DotState {
    const { headingDeg } = fix;
    const category = library.getCategory(point.categoryId);
    if (alertingPointIds.includes(point.id)) return 'alerting';
    if (!alertScope.includesPoint(point, fix)) return 'silent';
    if (headingDeg === undefined) return 'outside';
    if (category.matchDirection && !matchesTravelDirection(point, headingDeg)) return 'silent';
    return isInCone(category, headingDeg, computeBearingDeg(fix, point)) ? 'inCone' : 'outside';
  }

  return findNearest(library.getGrid(), fix, {
    maxDistanceM: rangeM,
    maxCount: MAX_DOT_COUNT,
    isEligible: (point) => point.enabled && library.getCategory(point.categoryId).enabled,
  })
    .reverse()
    .map(({ item: point }) => ({
      point,
      color: library.getCategory(point.categoryId).color,
      state: getDotState(point),
    }));
}

/** The widest cone of an enabled smart category, preferring those with points; 0 without one. */
export function findWidestConeDeg(library: LibraryStore): number {
  const { categories, pointCount } = library.getState();
  const conesDeg = categories
    .filter(({ id }) => pointCount === 0 || library.getCategoryPointCount(id) > 0)
    .filter(({ enabled, mode }) => enabled && mode === 'smart')
    .map(({ strength }) => CONE_DEG_BY_STRENGTH[strength]);
  return Math.max(0, ...conesDeg);
}

/** Equirectangular projection. Within half a degree of `origin` it distorts by about 1%. */
export function projectToPlane(position: Coordinates, origin: Coordinates): PlanePosition {
  const eastDeg =
    computeAngleDifferenceDeg(origin.lon, position.lon) * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return { x: eastDeg * METERS_PER_DEGREE, y: (origin.lat - position.lat) * METERS_PER_DEGREE };
}
