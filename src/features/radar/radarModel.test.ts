import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { getRoadPosition, ROAD_START, startDrive } from '../../../test/helpers/drive';
import { findWidestConeDeg, projectToPlane, selectRadarDots } from './radarModel';

const NORTHBOUND_FIX = { ...ROAD_START, headingDeg: 0, speedMps: 20, at: 0 };

test.each([
  ['ahead', getRoadPosition(300), ['inCone']],
  ['abeam', getRoadPosition(0, 300), ['outside']],
  ['facing the other way', { ...getRoadPosition(300), directionDeg: 180 }, ['silent']],
  ['out of range', getRoadPosition(600), []],
  ['switched off', { ...getRoadPosition(300), enabled: false }, []],
])('a point that is %s has the expected dot', async (_, fields, expectedStates) => {
  const drive = await startDrive({ matchDirection: true });
  drive.addCamera(0, fields);

  const dots = selectRadarDots(drive.services, NORTHBOUND_FIX, 500);

  expect(dots.map(({ state }) => state)).toEqual(expectedStates);
});

test('a crowded radar keeps the nearest 120 points', async () => {
  const { services } = await startDrive();
  const points = addPoints(
    services,
    Array.from({ length: 200 }, (_, index) => getRoadPosition(index)),
  );

  const dots = selectRadarDots(services, NORTHBOUND_FIX, 500);

  expect(dots.map(({ point }) => point)).toEqual(points.slice(0, 120).reverse());
});

test('the cone ignores a category without points', async () => {
  const drive = await startDrive({ strength: 4 });
  drive.addCamera(300);
  addCategory(drive.services, 'Empty', { strength: 1 });

  expect(findWidestConeDeg(drive.services.library)).toBe(20);
});

test('the plane continues across the antimeridian', () => {
  expect(projectToPlane({ lat: 0, lon: -179.999 }, { lat: 0, lon: 180 }).x).toBeCloseTo(111.2, 1);
});
