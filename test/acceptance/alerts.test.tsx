import { act, screen, within } from '@testing-library/react-native';
import { addCategory, addPoints } from '../../dev/sampleData/addPoints';
import type { Point } from '../../src/domain/model/point';
import { KMH_PER_MPS } from '../../src/domain/text/units';
import { createTestCar, getRoadPosition, type TestCar } from '../helpers/drive';
import { setSlider } from '../helpers/formControls';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { flushPromises, type TestContext } from '../helpers/startServices';

/** Where a car at 50 km/h starts so that its first fix is at the start of the road. */
const RUN_UP_NORTH_M = -50 / KMH_PER_MPS;

interface RadarContext extends TestContext {
  readonly car: TestCar;
}

/** Opens the Radar with one camera in a smart category of radius 400 m and strength 3. */
async function openRadar(cameraFields: Partial<Point>): Promise<RadarContext> {
  const context = await renderApp({
    prepare({ services }) {
      const { id } = addCategory(services, 'Cameras', { mode: 'smart', radiusM: 400, strength: 3 });
      addPoints(services, [{ name: 'A13 Delft', categoryId: id, ...cameraFields }]);
    },
  });
  await openTab('Radar');
  return { ...context, car: createTestCar(context.standIns, RUN_UP_NORTH_M) };
}

async function driveTo(car: TestCar, northM: number, speedKmh: number): Promise<void> {
  await act(async () => {
    car.driveTo(northM, speedKmh);
    await flushPromises();
  });
}

function expectBannerText(text: string): void {
  expect(within(screen.getByTestId('alert-banner')).getByText(text)).toBeOnTheScreen();
}

test('acceptance check 5: a point 300 m dead ahead at 50 km/h sounds once', async () => {
  const { car, standIns } = await openRadar(getRoadPosition(300));

  await driveTo(car, 0, 50);
  expectBannerText('A13 Delft');
  expectBannerText('300');

  await driveTo(car, 1000, 50);
  expect(screen.queryByTestId('alert-banner')).not.toBeOnTheScreen();
  expect(standIns.soundPlayer.requests).toHaveLength(1);
});

test('acceptance check 6: a point 300 m abeam alerts in distance mode only', async () => {
  const { car, standIns } = await openRadar(getRoadPosition(0, 300));

  await driveTo(car, 0, 50);
  expect(screen.queryByTestId('alert-banner')).not.toBeOnTheScreen();
  expect(standIns.soundPlayer.requests).toHaveLength(0);

  await openTab('Settings');
  await pressControl(/^Categories/);
  await pressControl('Cameras, 1 point');
  await pressControl('Distance', 'radio');
  expectBannerText('A13 Delft');
  expect(standIns.soundPlayer.requests).toHaveLength(1);
});

test('acceptance check 7: 10 km/h under a minimum speed of 20 km/h gives no alert', async () => {
  const { car, services, standIns } = await openRadar(getRoadPosition(300));
  await openTab('Settings');
  await setSlider('Minimum speed', 4);
  await openTab('Radar');
  expect(services.settings.getState().minSpeedKmh).toBe(20);

  await driveTo(car, 100, 10);
  expect(screen.getByLabelText('Speed 10 km/h')).toBeOnTheScreen();
  expect(screen.queryByTestId('alert-banner')).not.toBeOnTheScreen();
  expect(standIns.soundPlayer.requests).toHaveLength(0);
});
