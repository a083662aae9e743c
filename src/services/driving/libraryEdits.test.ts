import { getRoadPosition, startDrive, type DriveContext } from '../../../test/helpers/drive';
import type { Point } from '../../domain/model/point';

type LoopContext = DriveContext & { readonly point: Point };

/** A looping alert for a camera 200 m ahead. */
async function startLoopingAlert(): Promise<LoopContext> {
  const context = await startDrive({ loop: true, soundId: 'bell' });
  const point = context.addCamera(1000);
  context.addCamera(90_000, { name: 'Elsewhere' });
  context.car.driveTo(800);
  expect(context.standIns.soundPlayer.getCurrentRequest()?.loop).toBe(true);
  return { ...context, point };
}

test.each<[string, (context: LoopContext) => unknown]>([
  ['deleting the point', ({ services, point }) => services.pointEditor.delete([point])],
  [
    'disabling the point',
    ({ services, point }) => services.pointEditor.update(point, { enabled: false }),
  ],
  [
    'moving the point away',
    ({ services, point }) => services.pointEditor.move(point, getRoadPosition(800, 300)),
  ],
  [
    'disabling the category',
    ({ services, category }) => services.categoryEditor.update(category, { enabled: false }),
  ],
  [
    'restricting alerts to others',
    ({ services }) => services.alertScope.restrictToQuery('name ~ Elsewhere'),
  ],
  ['resetting the library', ({ services }) => services.library.reset('loading')],
])('%s ends the alert without a further fix', async (_description, editLibrary) => {
  const context = await startLoopingAlert();
  editLibrary(context);
  expect(context.services.drive.getState().alert).toBeUndefined();
  expect(context.standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
});

test('muting the category stops the sound and keeps the banner', async () => {
  const { category, services, standIns } = await startLoopingAlert();
  services.categoryEditor.update(category, { mute: true });
  expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
  expect(services.drive.getState().alert?.category.mute).toBe(true);
});

test('deleting the category continues the alert with the settings of Uncategorised', async () => {
  const { category, services, standIns } = await startLoopingAlert();
  await services.categoryEditor.delete(category);
  expect(services.drive.getState().alert?.category.name).toBe('Uncategorised');
  expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
});

test('renaming the point updates the banner without a second sound', async () => {
  const { getPlayedSoundIds, point, services } = await startLoopingAlert();
  services.pointEditor.update(point, { name: 'A13' });
  expect(services.drive.getState().alert?.point.name).toBe('A13');
  expect(getPlayedSoundIds()).toHaveLength(1);
});

test('a stored point alerts as soon as it is loaded, while the rest still loads', async () => {
  const { category, point, services } = await startLoopingAlert();
  services.library.reset('loading');
  services.library.load([point], [category]);
  expect(services.drive.getState().alert?.point).toBe(point);
});

test('an edit after the signal is lost starts no alert from the stale position', async () => {
  const { addCamera, car, getPlayedSoundIds } = await startDrive();
  car.driveTo(800);
  car.loseSignal(60);
  addCamera(1000);
  expect(getPlayedSoundIds()).toEqual([]);
});
