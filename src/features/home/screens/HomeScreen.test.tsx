import { act, screen } from '@testing-library/react-native';
import { addPoints } from '../../../../dev/sampleData/addPoints';
import { NOTHING_REQUESTED } from '../../../../dev/standIns/fakePermissions';
import { createTestCar, getRoadPosition } from '../../../../test/helpers/drive';
import { pressControl, renderApp, setPermissions } from '../../../../test/helpers/renderApp';

test('the count card shows the points against the limit, and the nearest one', async () => {
  const { standIns } = await renderApp({
    prepare: ({ services }) => addPoints(services, [getRoadPosition(1200), getRoadPosition(9000)]),
  });

  await act(() => createTestCar(standIns).standStill(1));

  expect(screen.getByRole('button', { name: '2 of 500 points, free version' })).toHaveTextContent(
    /nearest 1.2 km/,
  );
});

test('the GPS status shows the accuracy of the fix', async () => {
  const { standIns } = await renderApp();

  await act(() => createTestCar(standIns).standStill(1));

  expect(screen.getByText('GPS good · ±5 m')).toBeOnTheScreen();
});

test.each(['Radar', 'List', 'Map'])('the %s card opens its tab', async (name) => {
  await renderApp();

  await pressControl(name);

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

describe('Mark here', () => {
  async function markPosition(): ReturnType<typeof renderApp> {
    const context = await renderApp();
    await act(() => createTestCar(context.standIns).standStill(1));
    await pressControl('Mark here');
    return context;
  }

  test('adds a point with one tap', async () => {
    const { services } = await markPosition();

    expect(services.library.getPoints()).toMatchObject([
      { name: 'Marked at 08:12', source: 'manual' },
    ]);
  });

  test('is undone from the snackbar', async () => {
    const { services } = await markPosition();

    await pressControl('Undo');

    expect(services.library.getPoints()).toEqual([]);
  });

  test('leads to the explainer when location is denied', async () => {
    await setPermissions(await renderApp(), { location: 'denied' });

    await pressControl('Mark here');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('the Background switch', () => {
  async function switchBackgroundOn(): ReturnType<typeof renderApp> {
    const context = await renderApp();
    await pressControl('Background', 'switch');
    await pressControl('Start background alerts');
    return context;
  }

  test('starts nothing before the explainer is accepted', async () => {
    const { standIns } = await renderApp();

    await pressControl('Background', 'switch');

    expect(standIns.backgroundService.status).toBe('stopped');
  });

  test('asks for each missing permission in turn and then starts', async () => {
    const context = await renderApp();
    await setPermissions(context, NOTHING_REQUESTED);

    await pressControl('Background', 'switch');
    for (const label of ['Continue', 'Continue', 'Continue', 'Start background alerts'])
      await pressControl(label);

    expect(context.standIns.permissions.requestedKinds).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
    ]);
    expect(screen.getByRole('switch', { name: 'Background' })).toBeChecked();
  });

  test('starts with one tap once the explainer has been seen', async () => {
    const { standIns } = await switchBackgroundOn();
    await pressControl('Background', 'switch');

    await pressControl('Background', 'switch');

    expect(standIns.backgroundService.status).toBe('running');
  });

  test('goes off, with a notice, when a permission is withdrawn', async () => {
    await setPermissions(await switchBackgroundOn(), { notifications: 'denied' });

    expect(screen.getByRole('switch', { name: 'Background' })).not.toBeChecked();
    expect(screen.getByText('Background alerts are off')).toBeOnTheScreen();
  });
});

describe('the alert banner', () => {
  async function approachCamera(): Promise<void> {
    const { standIns } = await renderApp({
      prepare: ({ services }) => addPoints(services, [{ ...getRoadPosition(600), name: 'Bridge' }]),
    });
    await act(() => createTestCar(standIns).driveTo(300));
  }

  test('shows above Home', async () => {
    await approachCamera();

    expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Bridge/);
  });

  test('can be hidden', async () => {
    await approachCamera();

    await pressControl('Hide alert');

    expect(screen.queryByTestId('alert-banner')).toBeNull();
  });
});
