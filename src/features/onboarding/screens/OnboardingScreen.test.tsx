import { screen } from '@testing-library/react-native';
import { NOTHING_REQUESTED } from '../../../../dev/standIns/fakePermissions';
import { pressControl, renderApp, setPermissions } from '../../../../test/helpers/renderApp';

async function renderFirstRun(): ReturnType<typeof renderApp> {
  const context = await renderApp({ isFirstRun: true });
  await setPermissions(context, NOTHING_REQUESTED);
  return context;
}

test('location is requested only after its explanation has been accepted', async () => {
  const { standIns } = await renderFirstRun();
  await pressControl('Next');
  expect(standIns.permissions.requestedKinds).toEqual([]);

  await pressControl('Continue');

  expect(standIns.permissions.requestedKinds).toEqual(['location']);
});

test('the last page leads to Import', async () => {
  await renderFirstRun();

  for (const label of ['Next', 'Continue', 'Import a file']) await pressControl(label);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('Skip ends the first run permanently and opens Home', async () => {
  const { services } = await renderFirstRun();

  await pressControl('Skip');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(services.settings.getState().hasCompletedOnboarding).toBe(true);
});
