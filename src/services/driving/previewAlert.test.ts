import { startDrive } from '../../../test/helpers/drive';

test('a preview plays the sound of a looping category once', async () => {
  const { category, services, standIns } = await startDrive({ soundId: 'sonar', loop: true });
  services.driving.previewAlert(category);
  expect(standIns.soundPlayer.requests).toMatchObject([{ soundId: 'sonar', loop: false }]);
});

test('a preview speaks a sample after the sound', async () => {
  const { category, services, standIns } = await startDrive({ speak: true });
  services.driving.previewAlert(category);
  standIns.clock.advance(2000);
  expect(standIns.speech.spokenTexts).toEqual(['Cameras in 400 metres.']);
});

test('the returned function stops the preview', async () => {
  const { category, services, standIns } = await startDrive();
  services.driving.previewAlert(category)();
  expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
});

test('stopping a preview does not stop the real alert that replaced it', async () => {
  const { addCamera, car, category, services, standIns } = await startDrive({ soundId: 'bell' });
  addCamera(300);
  const stopPreview = services.driving.previewAlert({ ...category, soundId: 'sonar' });
  car.driveTo(20);
  stopPreview();
  expect(standIns.soundPlayer.getCurrentRequest()?.soundId).toBe('bell');
});

test('a preview does not interrupt a real alert', async () => {
  const { addCamera, car, category, getPlayedSoundIds, services } = await startDrive();
  addCamera(300);
  car.driveTo(20);
  services.driving.previewAlert({ ...category, soundId: 'sonar' });
  expect(getPlayedSoundIds()).toEqual(['double-chime']);
});
