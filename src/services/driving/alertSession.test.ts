import { startDrive } from '../../../test/helpers/drive';

test('a camera on the road sounds once', async () => {
  const { addCamera, car, getPlayedSoundIds } = await startDrive();
  addCamera(1000);
  car.driveTo(2000);
  expect(getPlayedSoundIds()).toEqual(['double-chime']);
});
