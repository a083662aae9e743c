import * as fc from 'fast-check';
import { createTestPoint } from '../../../test/helpers/createTestPoint';
import { createLibraryStore } from '../../store/library/libraryStore';
import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  normalizeBearingDeg,
  type Coordinates,
} from '../geo/coordinates';
import { ALERT_MODES, STRENGTHS, UNCATEGORISED, type Category } from '../model/category';
import type { Fix } from '../model/fix';
import type { Point } from '../model/point';
import { AlertEngine } from './AlertEngine';
import { computeSamplingIntervalS } from './sampling';

const MIN_SPEED_KMH = 10;
const CONES_DEG = [60, 45, 30, 20, 12];

type Step = Record<'turnDeg' | 'speedMps' | 'durationS', number>;
type MovingFix = Fix & { speedMps: number; headingDeg: number };

/** The rules as written, with all four states, for one point and without any index. */
class ReferencePoint {
  phase: 'idle' | 'armed' | 'alerting' | 'passed' = 'idle';
  distanceToRadiusM = Infinity;
  private lastM = Infinity;
  private minM = Infinity;
  private radiusM = 0;

  constructor(
    readonly point: Point,
    private readonly category: Category,
  ) {}

  processFix(fix: MovingFix): void {
    const { point, category } = this;
    if (!point.enabled || !category.enabled) return;
    const distanceM = computeDistanceM(fix, point);
    const getOffsetDeg = (deg: number): number =>
      Math.abs(computeAngleDifferenceDeg(fix.headingDeg, deg));
    const offsetDeg = getOffsetDeg(computeBearingDeg(fix, point));
    const isInCone =
      category.mode === 'distance' || offsetDeg <= (CONES_DEG[category.strength - 1] ?? 0);
    const isOtherDirection = category.matchDirection && getOffsetDeg(point.directionDeg ?? 0) > 50;
    const radiusM = Math.min(
      5000,
      Math.max(category.radiusM, fix.speedMps * category.warningTimeS),
    );

    this.radiusM = Math.max(this.radiusM, radiusM);
    if (distanceM > this.radiusM + 200) this.phase = 'idle';
    if (this.phase === 'idle' || this.phase === 'armed') {
      this.radiusM = radiusM;
      this.minM = distanceM;
      this.phase = distanceM <= radiusM + 200 ? 'armed' : 'idle';
      const isFastEnough = fix.speedMps * 3.6 >= MIN_SPEED_KMH;
      if (distanceM <= radiusM && isInCone && isFastEnough && !isOtherDirection) {
        this.phase = 'alerting';
      }
    } else if (this.phase === 'alerting') {
      this.minM = Math.min(this.minM, distanceM);
      const hasLeftCone = !isInCone && distanceM > this.lastM;
      if (distanceM >= this.minM + 30 || hasLeftCone) this.phase = 'passed';
    }
    this.lastM = distanceM;
    const isRelevant = this.phase === 'idle' ? offsetDeg <= 90 : this.phase !== 'passed';
    this.distanceToRadiusM = isRelevant ? Math.max(0, distanceM - this.radiusM) : Infinity;
  }
}

const categoryArbitrary = fc.record({
  enabled: fc.constantFrom(true, true, true, false),
  mode: fc.constantFrom(...ALERT_MODES),
  strength: fc.constantFrom(...STRENGTHS),
  radiusM: fc.constantFrom(50, 400, 1000, 5000),
  warningTimeS: fc.constantFrom(0, 20, 40),
  matchDirection: fc.boolean(),
});
const stepArbitrary = fc.record({
  turnDeg: fc.integer({ min: -60, max: 60 }),
  speedMps: fc.integer({ min: 0, max: 50 }),
  durationS: fc.constantFrom(1, 2, 5, 15),
});
const placementArbitrary = fc.record({
  fixIndex: fc.nat(59),
  bearingDeg: fc.nat(359).map((deg) => deg + 0.37),
  distanceM: fc.oneof(fc.nat(60), fc.nat(7000)).map((meters) => meters + 0.37),
  directionDeg: fc.nat(359).map((deg) => deg + 0.37),
  enabled: fc.constantFrom(true, true, true, false),
});

function buildFixes(start: Coordinates, steps: Step[]): MovingFix[] {
  let fix: MovingFix = { ...start, speedMps: 0, headingDeg: 80, at: 0 };
  return steps.map(({ turnDeg, speedMps, durationS }) => {
    const headingDeg = normalizeBearingDeg(fix.headingDeg + turnDeg);
    const position = computeDestination(fix, headingDeg, speedMps * durationS);
    fix = { ...position, speedMps, headingDeg, at: fix.at + durationS * 1000 };
    return fix;
  });
}

test.each([
  ['in the Netherlands', { lat: 52, lon: 4.35 }],
  ['across the antimeridian', { lat: -16.8, lon: 179.995 }],
  ['at 85° north', { lat: 85, lon: -179.9 }],
  ['beside the South Pole', { lat: -89.98, lon: 20 }],
])('the engine agrees with brute force %s', async (_description, start) => {
  const seenPhases = new Set<string>();
  await fc.assert(
    fc.property(
      fc.tuple(categoryArbitrary, categoryArbitrary),
      fc.array(stepArbitrary, { minLength: 60, maxLength: 60 }),
      fc.array(placementArbitrary, { minLength: 20, maxLength: 40 }),
      ([firstFields, secondFields], steps, placements) => {
        const fixes = buildFixes(start, steps);
        const first = { ...UNCATEGORISED, ...firstFields };
        const second = { ...UNCATEGORISED, ...secondFields, id: 'second' };
        const references = placements.map((placement, sequence) => {
          const { fixIndex, bearingDeg, distanceM, directionDeg, enabled } = placement;
          const category = sequence % 2 === 0 ? first : second;
          const position = computeDestination(fixes[fixIndex] ?? start, bearingDeg, distanceM);
          const fields = { ...position, categoryId: category.id, directionDeg, enabled };
          return new ReferencePoint(createTestPoint(fields, sequence), category);
        });
        const library = createLibraryStore(() => Infinity);
        library.load(
          references.map(({ point }) => point),
          [first, second],
        );
        const engine = new AlertEngine(library, () => true);

        for (const fix of fixes) {
          const { distanceToRadiusM } = engine.processFix(fix, MIN_SPEED_KMH);
          for (const reference of references) {
            reference.processFix(fix);
            seenPhases.add(reference.phase);
          }
          const expected = references.filter(({ phase }) => phase !== 'idle' && phase !== 'armed');
          expect(listPhases(engine.getStates())).toBe(listPhases(expected));
          const expectedM = Math.min(...references.map((item) => item.distanceToRadiusM));
          expect(computeSamplingIntervalS(fix, distanceToRadiusM, true)).toBe(
            computeSamplingIntervalS(fix, expectedM, true),
          );
        }
      },
    ),
    { numRuns: 50 },
  );
  expect(seenPhases.size).toBe(4);
});

function listPhases(states: readonly { point: Point; phase: string }[]): string {
  return states
    .map(({ point, phase }) => `${point.id}:${phase}`)
    .sort()
    .join(' ');
}
