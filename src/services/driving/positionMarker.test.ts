import { addPoints } from '../../../dev/sampleData/addPoints';
import { getRoadPosition, startDrive, type DriveContext } from '../../../test/helpers/drive';
import { flushPromises } from '../../../test/helpers/startServices';
import { computeDistanceM } from '../../domain/geo/coordinates';
import type { Point } from '../../domain/model/point';

/** A drive at 20 m/s whose last fix, at 20 m, has just arrived. */
async function startMovingDrive(): Promise<DriveContext> {
  const context = await startDrive();
  context.car.driveTo(20);
  return context;
}

async function getMarkedPoint({ services }: DriveContext): Promise<Point> {
  await flushPromises();
  const [point, ...otherPoints] = services.library.getPoints();
  if (!point || otherPoints.length > 0) throw new Error('Expected exactly one point');
  return point;
}

test('one tap adds an uncategorised point named after the time', async () => {
  const context = await startMovingDrive();
  context.services.driving.markHere();
  const expected = { name: 'Marked at 08:12', categoryId: 'uncategorised', source: 'manual' };
  expect(await getMarkedPoint(context)).toMatchObject(expected);
});

test('a haptic and a snackbar with Edit and Undo confirm the mark', async () => {
  const context = await startMovingDrive();
  context.services.driving.markHere();
  const { id } = await getMarkedPoint(context);
  const [undoEntry] = context.services.library.getState().undoStack;
  expect(context.services.snackbar.getState().message).toMatchObject({
    editPointId: id,
    undoEntry,
  });
  expect(context.standIns.vibrator.vibrations).toEqual(['confirmation']);
});

test('a fresh fix is projected forwards to the time of the tap', async () => {
  const context = await startMovingDrive();
  context.standIns.clock.advance(500);
  context.services.driving.markHere();
  expect(computeDistanceM(await getMarkedPoint(context), getRoadPosition(30))).toBeLessThan(0.1);
});

test('in saver mode a new fix is requested and projected back to the tap', async () => {
  const context = await startMovingDrive();
  context.services.settings.setState({ batterySaver: true });
  context.car.driveTo(100);
  context.services.driving.markHere();
  context.car.driveTo(140);
  expect(computeDistanceM(await getMarkedPoint(context), getRoadPosition(100))).toBeLessThan(0.1);
  expect(context.standIns.location.getIntervalS()).toBe(15);
});

test('the direction of travel is recorded while moving', async () => {
  const context = await startDrive();
  context.car.driveTo(-20);
  context.services.driving.markHere();
  expect((await getMarkedPoint(context)).directionDeg).toBe(180);
});

test('no direction is recorded while standing', async () => {
  const context = await startMovingDrive();
  context.car.standStill(2);
  context.services.driving.markHere();
  expect((await getMarkedPoint(context)).directionDeg).toBeUndefined();
});

test('the new point is silent now, and alerts on the way back', async () => {
  const context = await startMovingDrive();
  context.standIns.clock.advance(500);
  context.services.driving.markHere();
  await getMarkedPoint(context);
  context.car.driveTo(1000);
  expect(context.getPlayedSoundIds()).toHaveLength(0);
  context.car.driveTo(100);
  expect(context.getPlayedSoundIds()).toHaveLength(1);
});

test('a double tap adds one point', async () => {
  const { services } = await startMovingDrive();
  services.driving.markHere();
  await flushPromises();
  services.driving.markHere();
  await flushPromises();
  expect(services.library.getState().pointCount).toBe(1);
});

test('without a fix the failure is reported after 10 s', async () => {
  const { services, standIns } = await startDrive();
  services.driving.markHere();
  standIns.clock.advance(9999);
  await flushPromises();
  expect(services.drive.getState().isMarking).toBe(true);
  standIns.clock.advance(1);
  await flushPromises();
  expect(services.drive.getState().isMarking).toBe(false);
  expect(services.snackbar.getState().message?.text).toMatch(/No GPS signal/);
});

test('without the location permission the tap is explained at once', async () => {
  const { services, standIns } = await startDrive();
  standIns.permissions.setStatus({ location: 'denied' });
  await flushPromises();
  services.driving.markHere();
  expect(services.snackbar.getState().message?.text).toMatch(/location/);
});

test('at the tier limit the refusal offers the upgrade, without a haptic', async () => {
  const { services, standIns } = await startMovingDrive();
  addPoints(
    services,
    Array.from({ length: 500 }, () => ({ lat: 10 })),
  );
  services.driving.markHere();
  await flushPromises();
  expect(services.snackbar.getState().message?.offersUpgrade).toBe(true);
  expect(standIns.vibrator.vibrations).toEqual([]);
});

test('while the library loads the mark is queued with the position of the tap', async () => {
  const context = await startMovingDrive();
  context.services.library.setStatus('loading');
  context.services.driving.markHere();
  context.car.driveTo(300);
  await flushPromises();
  context.services.library.setStatus('ready');
  expect(computeDistanceM(await getMarkedPoint(context), getRoadPosition(20))).toBeLessThan(0.1);
});
