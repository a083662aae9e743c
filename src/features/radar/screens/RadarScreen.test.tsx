import { act, fireEvent, screen } from '@testing-library/react-native';
import { addPoints } from '../../../../dev/sampleData/addPoints';
import { createTestCar, getRoadPosition, type TestCar } from '../../../../test/helpers/drive';
import {
  openTab,
  pressControl,
  renderApp,
  setPermissions,
} from '../../../../test/helpers/renderApp';
import type { TestContext } from '../../../../test/helpers/startServices';

/** Opens the radar 600 m before a camera with a limit of 80 km/h. */
async function openRadar(): Promise<TestContext & { car: TestCar }> {
  const camera = { ...getRoadPosition(600), name: 'Bridge', speedLimitKmh: 80 };
  const context = await renderApp({ prepare: ({ services }) => addPoints(services, [camera]) });
  await openTab('Radar');
  await fireEvent(screen.getByTestId('radar-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  return { ...context, car: createTestCar(context.standIns) };
}

test('the rings are labelled from the largest radius', async () => {
  await openRadar();

  expect(screen.getByRole('img', { name: 'Radar, range 500 m' })).toHaveTextContent(/250 m.*500 m/);
});

test('the readouts show speed and heading', async () => {
  const { car } = await openRadar();

  await act(() => car.driveTo(60));

  expect(screen.getByLabelText('Speed 72 km/h')).toBeOnTheScreen();
  expect(screen.getByText('heading 0°')).toBeOnTheScreen();
});

test('the banner shows the name, distance and limit of the alerting point', async () => {
  const { car } = await openRadar();

  await act(() => car.driveTo(300));

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Bridge300m80/);
});

test('the speed is flagged while it is over the limit of the alerting point', async () => {
  const { car } = await openRadar();

  await act(() => car.driveTo(300, 100));

  expect(screen.getByLabelText('Speed 100 km/h, over the limit')).toBeOnTheScreen();
});

test('a lost signal replaces the alert with "No GPS signal"', async () => {
  const { car } = await openRadar();
  await act(() => car.driveTo(300));

  await act(() => car.loseSignal(11));

  expect(screen.getByRole('heading', { name: 'No GPS signal' })).toBeOnTheScreen();
});

test('Mute silences the next alert', async () => {
  const { car, standIns } = await openRadar();

  await pressControl('Mute', 'switch');
  await act(() => car.driveTo(300));

  expect(standIns.soundPlayer.requests).toEqual([]);
});

test('Mute is shown on Home', async () => {
  await openRadar();

  await pressControl('Mute', 'switch');
  await openTab('Home');

  expect(screen.getByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
});

test('Alert all ends "Alert only these" during an alert', async () => {
  const { car, services } = await openRadar();
  await act(() => services.alertScope.restrictToQuery('Bridge'));
  await act(() => car.driveTo(300));

  await pressControl('Alert all');

  expect(services.settings.getState().alertScope).toBe('all');
});

test('the status says why background mode stopped', async () => {
  const context = await openRadar();
  await act(() => context.services.driving.startBackgroundMode());

  await setPermissions(context, { notifications: 'denied' });

  expect(screen.getByText('Notifications for Roadcue were switched off.')).toBeOnTheScreen();
});

test('the screen stays awake only while the radar is focused', async () => {
  const { standIns } = await openRadar();
  expect(standIns.lifecycle.isScreenKeptAwake()).toBe(true);

  await openTab('Home');

  expect(standIns.lifecycle.isScreenKeptAwake()).toBe(false);
});

test('windscreen mode mirrors the speed, limit and distance', async () => {
  const { car } = await openRadar();

  await pressControl('Windscreen mode');
  await act(() => car.driveTo(300));

  expect(screen.getByTestId('windscreen-readouts')).toHaveTextContent('72km/h80300 m');
  expect(screen.getByTestId('windscreen-readouts')).toHaveStyle({ transform: [{ scaleX: -1 }] });
});

test.each([
  [{ location: 'denied' }, 'Location is not allowed', 'app'],
  [{ isPrecise: false }, 'Precise location is off', 'app'],
  [{ areLocationServicesEnabled: false }, 'Location is switched off', 'locationServices'],
] as const)(
  'with %j the explainer says "%s" and opens the %s settings',
  async (permissions, title, page) => {
    const context = await openRadar();
    await setPermissions(context, permissions);

    await pressControl('Open Settings');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(context.standIns.permissions.openedSettingsPages).toEqual([page]);
  },
);
