import { startDrive, type DriveContext } from '../../../test/helpers/drive';

async function startMutedDrive(): Promise<DriveContext> {
  const context = await startDrive();
  context.services.driving.setMuted(true);
  return context;
}

test('the mute silences the sound and keeps the banner and the vibration', async () => {
  const { addCamera, car, getPlayedSoundIds, services, standIns } = await startMutedDrive();
  addCamera(1000);
  car.driveTo(800);
  expect(getPlayedSoundIds()).toEqual([]);
  expect(services.drive.getState().alert).toBeDefined();
  expect(standIns.vibrator.vibrations).toEqual(['alert']);
});

test('unmuting sounds the point that is still ahead', async () => {
  const { addCamera, car, getPlayedSoundIds, services } = await startMutedDrive();
  addCamera(1000);
  car.driveTo(800);
  services.driving.setMuted(false);
  expect(getPlayedSoundIds()).toHaveLength(1);
});

test('the mute lasts through an hour of driving', async () => {
  const { car, services } = await startMutedDrive();
  car.driveTo(72_000);
  expect(services.drive.getState().isMuted).toBe(true);
});

test('the mute ends after 30 minutes standing still', async () => {
  const { car, services } = await startMutedDrive();
  car.standStill(29 * 60);
  expect(services.drive.getState().isMuted).toBe(true);
  car.standStill(70);
  expect(services.drive.getState().isMuted).toBe(false);
});

test('the mute has ended when the app is opened the next morning', async () => {
  const { services, standIns } = await startMutedDrive();
  standIns.lifecycle.setInForeground(false);
  standIns.clock.advance(10 * 3_600_000);
  standIns.lifecycle.setInForeground(true);
  expect(services.drive.getState().isMuted).toBe(false);
});

test('the first fix after a night without signal already sounds', async () => {
  const { addCamera, car, getPlayedSoundIds } = await startMutedDrive();
  addCamera(300);
  car.loseSignal(3600);
  car.driveTo(20);
  expect(getPlayedSoundIds()).toHaveLength(1);
});
