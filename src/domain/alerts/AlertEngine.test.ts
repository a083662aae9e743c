import { createTestPoint } from '../../../test/helpers/createTestPoint';
import { getRoadPosition } from '../../../test/helpers/drive';
import { createLibraryStore } from '../../store/library/libraryStore';
import type { Coordinates } from '../geo/coordinates';
import { UNCATEGORISED, type CategoryChanges } from '../model/category';
import type { Fix } from '../model/fix';
import { AlertEngine } from './AlertEngine';

function createEngine(positions: Coordinates[], fields: CategoryChanges = {}): AlertEngine {
  const points = positions.map(createTestPoint);
  const library = createLibraryStore(() => Infinity);
  library.load(points, [{ ...UNCATEGORISED, radiusM: 400, ...fields }]);
  return new AlertEngine(library, () => true);
}

/** The phase of one point at 1,000 m after each fix, given as its `northM` and other fields. */
function listPhases(fixes: [number, Partial<Fix>?][], fields?: CategoryChanges): string[] {
  const engine = createEngine([getRoadPosition(1000)], fields);
  return fixes.map(([northM, fixFields], index) => {
    const position = getRoadPosition(northM);
    engine.processFix({ ...position, speedMps: 20, headingDeg: 0, at: index, ...fixFields }, 10);
    return engine.getStates()[0]?.phase ?? 'silent';
  });
}

test('one fix takes a point from idle to alerting', () => {
  expect(listPhases([[0], [700]])).toEqual(['silent', 'alerting']);
});

test('a point that leaves the cone while it gets nearer keeps alerting', () => {
  expect(listPhases([[700], [720, { headingDeg: 70 }]])).toEqual(['alerting', 'alerting']);
});

test('a point that leaves the cone while it recedes is passed', () => {
  expect(listPhases([[700], [695, { headingDeg: 100 }]])).toEqual(['alerting', 'passed']);
});

test('in distance mode a point is passed 30 m above its minimum distance', () => {
  const phases = listPhases([[1000], [1029], [1031]], { mode: 'distance' });
  expect(phases).toEqual(['alerting', 'alerting', 'passed']);
});

test('re-entering the cone does not re-arm a passed point', () => {
  const phases = listPhases([[990], [1300], [1200, { headingDeg: 180 }]]);
  expect(phases).toEqual(['alerting', 'passed', 'passed']);
});

test('a passed point alerts again after the vehicle was beyond radius + 200 m', () => {
  const phases = listPhases([[990], [1599], [1601], [1300, { headingDeg: 180 }]]);
  expect(phases).toEqual(['alerting', 'passed', 'silent', 'alerting']);
});

test('a passed point alerts again on a trip that starts 30 minutes later', () => {
  const phases = listPhases([[990], [1300], [1290, { headingDeg: 180, at: 31 * 60_000 }]]);
  expect(phases).toEqual(['alerting', 'passed', 'alerting']);
});

test('an alerting point becomes idle when the search no longer reaches it', () => {
  expect(listPhases([[700], [50_000]])).toEqual(['alerting', 'silent']);
});

test('smart mode stays silent without a heading', () => {
  expect(listPhases([[700, { headingDeg: undefined }]])).toEqual(['silent']);
});

test('braking does not re-arm a point that alerted early because of the warning time', () => {
  const phases = listPhases(
    [
      [0, { speedMps: 36 }],
      [30, { speedMps: 5 }],
    ],
    { warningTimeS: 30 },
  );
  expect(phases).toEqual(['alerting', 'alerting']);
});

test('the next point is the nearest one ahead', () => {
  const engine = createEngine([-100, 900, 800].map((northM) => getRoadPosition(northM)));
  const fix = { ...getRoadPosition(0), speedMps: 20, headingDeg: 0, at: 0 };
  expect(engine.processFix(fix, 10).nextPointDistanceM).toBeCloseTo(800);
});

test('over an 8-hour drive the engine keeps only the points around the vehicle', () => {
  const engine = createEngine(
    Array.from({ length: 1728 }, (_, index) => getRoadPosition(index * 500)),
  );
  const alertedIds = new Set<string>();
  let largestStateCount = 0;
  for (let second = 0; second < 8 * 3600; second++) {
    const position = getRoadPosition(second * 30 - 100);
    engine.processFix({ ...position, speedMps: 30, headingDeg: 0, at: second * 1000 }, 10);
    for (const id of engine.getCue(false)?.alertingPointIds ?? []) alertedIds.add(id);
    largestStateCount = Math.max(largestStateCount, engine.getStates().length);
  }
  expect(alertedIds.size).toBe(1728);
  expect(largestStateCount).toBeLessThanOrEqual(3);
});
