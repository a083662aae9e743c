import { screen } from '@testing-library/react-native';
import { addPoints } from '../../../../dev/sampleData/addPoints';
import { setFieldText } from '../../../../test/helpers/formControls';
import { openTab, pressControl, renderApp } from '../../../../test/helpers/renderApp';

const MUNICH = { lat: 48.14, lon: 11.58 };
const HAMBURG = { lat: 53.55, lon: 9.99 };
const SEARCH_LABEL = 'Country or region';

async function openRegionSheet({ isOnline } = { isOnline: true }): Promise<void> {
  await renderApp({
    prepare({ services, standIns }) {
      standIns.network.setOnline(isOnline);
      addPoints(services, [MUNICH, HAMBURG]);
    },
  });
  await openTab('List');
  await pressControl('Region');
}

test('before a search, the country with the most points comes first', async () => {
  await openRegionSheet();

  const [firstRow] = await screen.findAllByRole('button', { name: /, \d+ points?$/ });

  expect(firstRow).toHaveAccessibleName('Germany, 2 points');
});

test('a result shows its country and its point count', async () => {
  await openRegionSheet();

  await setFieldText(SEARCH_LABEL, 'bavaria');

  expect(await screen.findByRole('button', { name: 'Bayern, Germany, 1 point' })).toBeOnTheScreen();
});

test('choosing a result inserts its bounding box into the query', async () => {
  await openRegionSheet();

  await setFieldText(SEARCH_LABEL, 'bavaria');
  await pressControl('Bayern, Germany, 1 point');

  expect(screen.getByLabelText('Search points')).toHaveDisplayValue(
    /^bbox\(47\.25, ?8\.95, ?50\.59, ?13\.84\)$/,
  );
  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

test('offline, it shows "Needs connection" and still lists the regions', async () => {
  await openRegionSheet({ isOnline: false });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Germany, 2 points' })).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openRegionSheet();

  await setFieldText(SEARCH_LABEL, 'xyzzy');

  expect(await screen.findByText('No region found')).toBeOnTheScreen();
});
