import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { addCategory, addPoints } from '../../dev/sampleData/addPoints';
import type { Coordinates } from '../../src/domain/geo/coordinates';
import { openTab, pressControl, renderApp, settleScreen } from '../helpers/renderApp';
import type { TestContext } from '../helpers/startServices';

const DELFT = { name: 'Delft', lat: 52, lon: 4.36, speedLimitKmh: 100 };
const VIENNA = { name: 'Vienna', lat: 48.2, lon: 16.37 };
const MADRID = { name: 'Madrid', lat: 40.42, lon: -3.7 };
const LYON = { name: 'Lyon', lat: 45.76, lon: 4.84 };
const ALL_NAMES = ['Delft', 'Vienna', 'Madrid', 'Lyon'];

async function openList(): Promise<TestContext> {
  const context = await renderApp({
    prepare: ({ services }) => addPoints(services, [DELFT, VIENNA, MADRID, LYON]),
  });
  await openTab('List');
  await screen.findByLabelText('Search points');
  return context;
}

function getRowNames(): (string | undefined)[] {
  const rows = screen.queryAllByTestId('point-row');
  return rows.map((row) => (row.props.accessibilityLabel as string).split(',')[0]);
}

/** Types one character at a time, as a user does. */
async function typeQuery(query: string): Promise<void> {
  for (let length = 1; length <= query.length; length++) {
    await fireEvent.changeText(screen.getByLabelText('Search points'), query.slice(0, length));
    await settleScreen();
  }
}

async function publishFix({ services }: TestContext, { lat, lon }: Coordinates): Promise<void> {
  await act(() => services.drive.setState({ fix: { lat, lon, at: 0 } }));
  await settleScreen();
}

async function selectRow(name: string): Promise<void> {
  await fireEvent(screen.getByRole('button', { name: new RegExp(`^${name},`) }), 'longPress');
}

test('acceptance check 1: a fresh install shows the empty list and 0/500', async () => {
  await renderApp();
  await openTab('List');
  expect(
    await screen.findByText('No points yet — import a file or mark your position.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('0/500')).toBeOnTheScreen();
});

test('acceptance check 8: a query lists only the matching points and counts them', async () => {
  await openList();
  await typeQuery('lat > 45 and lon < 10');
  expect(getRowNames()).toEqual(['Delft', 'Lyon']);
  expect(screen.getByText('2 of 4 match')).toBeOnTheScreen();
});

test('acceptance check 9: a faulty query names its position and leaves the list unchanged', async () => {
  await openList();
  await typeQuery('lat >');
  expect(screen.getByText('Expected a number at position 6.')).toBeOnTheScreen();
  expect(getRowNames()).toEqual(ALL_NAMES);
});

test('the bar marks the faulty part of a query', async () => {
  await openList();
  await typeQuery('lat > x');
  const mark = screen.getByTestId('query-error-mark', { includeHiddenElements: true });
  expect(mark).toHaveTextContent('x');
});

test('a search without matches offers to show all points', async () => {
  await openList();
  await typeQuery('zz');
  await pressControl('Show all points');
  expect(getRowNames()).toEqual(ALL_NAMES);
});

test('a row shows its speed limit as a sign', async () => {
  await openList();
  const row = screen.getByRole('button', { name: /^Delft,/ });
  expect(within(row).getByText('100')).toBeOnTheScreen();
});

test('a row opens its point', async () => {
  await openList();
  await pressControl(/^Lyon,/);
  expect(await screen.findByDisplayValue('Lyon')).toBeOnTheScreen();
});

test('the list sorts by name', async () => {
  await openList();
  await pressControl('Sort');
  await pressControl('Name', 'radio');
  expect(getRowNames()).toEqual(['Delft', 'Lyon', 'Madrid', 'Vienna']);
});

test('a fix updates the distances and moves no row', async () => {
  await publishFix(await openList(), LYON);
  expect(screen.getByRole('button', { name: /^Lyon, Uncategorised, 0 m/ })).toBeOnTheScreen();
  expect(getRowNames()).toEqual(ALL_NAMES);
});

test('"Sort from here" puts the nearest point first', async () => {
  await publishFix(await openList(), LYON);
  await pressControl('Sort from here');
  expect(getRowNames()[0]).toBe('Lyon');
});

test('the Near me chip reports a missing fix', async () => {
  await openList();
  await pressControl('Near me');
  expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
});

test('the Category chip narrows a name search', async () => {
  await openList();
  await typeQuery('ly');
  await pressControl('Category');
  await pressControl('Uncategorised', 'radio');
  expect(screen.getByDisplayValue('name ~ "ly" and category = "Uncategorised"')).toBeOnTheScreen();
});

test('an example of the help sheet becomes the query', async () => {
  await openList();
  await pressControl('Search help');
  await pressControl('North of 45°, west of 10°');
  expect(getRowNames()).toEqual(['Delft', 'Lyon']);
});

test('Select all and Delete remove only the result', async () => {
  const { services } = await openList();
  await typeQuery('lat<46');
  await selectRow('Lyon');
  await pressControl('Select all');
  await pressControl('Delete');
  await pressControl('Delete 2 points');
  expect(services.library.getPoints().map(({ name }) => name)).toEqual(['Delft', 'Vienna']);
});

test('Keep only these deletes every point outside the result', async () => {
  await openList();
  await typeQuery('lat > 45 and lon < 10');

  await pressControl('More');
  await pressControl('Keep only these');
  await pressControl('Delete 2 other points');

  expect(getRowNames()).toEqual(['Delft', 'Lyon']);
  expect(screen.getByText('2/500')).toBeOnTheScreen();
});

test('an action spares a selected point that the search hides', async () => {
  await openList();
  await selectRow('Lyon');
  await pressControl(/^Delft,/, 'checkbox');
  await typeQuery('de');
  await pressControl('Delete');
  expect(screen.getByText('Delete 1 point?')).toBeOnTheScreen();
});

test('the menu undoes and redoes a delete', async () => {
  await openList();
  await selectRow('Vienna');
  await pressControl('Delete');
  await pressControl('Delete 1 point');
  await pressControl('More');
  await pressControl('Undo delete');
  expect(screen.getByText('4/500')).toBeOnTheScreen();
  await pressControl('More');
  await pressControl('Redo delete');
  expect(screen.getByText('3/500')).toBeOnTheScreen();
});

test('Set category moves the selected point', async () => {
  const { services } = await openList();
  await act(() => addCategory(services, 'Tolls'));
  await selectRow('Lyon');
  await pressControl('Set category');
  await pressControl('Tolls', 'radio');
  expect(screen.getByRole('button', { name: 'Lyon, Tolls' })).toBeOnTheScreen();
});

test('Alert only these restricts the alerts until its notice clears it', async () => {
  const { services } = await openList();
  await typeQuery('ly');
  await pressControl('Alert only these');
  expect(services.settings.getState()).toMatchObject({ alertScope: 'query', alertQuery: 'ly' });
  await pressControl('Alert all');
  expect(services.settings.getState().alertScope).toBe('all');
});

test('the list shows a skeleton while the points load', async () => {
  const { services } = await openList();
  await act(() => services.library.setStatus('loading'));
  expect(screen.getByRole('progressbar', { name: 'Loading your points' })).toBeOnTheScreen();
});

test('Show on map opens the map on the result', async () => {
  await openList();
  await typeQuery('ly');
  await pressControl('Show on map');
  expect(await screen.findByRole('switch', { name: /Show filtered/ })).toBeChecked();
});

test('Export opens on the selected points', async () => {
  await openList();
  await selectRow('Lyon');
  await pressControl(/^Delft,/, 'checkbox');
  await pressControl('Export');
  expect(await screen.findByRole('button', { name: /2 points/ })).toBeOnTheScreen();
});

test('the Region chip lists the points of the chosen country', async () => {
  await openList();
  await pressControl('Region');
  await fireEvent.changeText(await screen.findByLabelText(/country or region/i), 'Austria');
  await pressControl(/^Austria/);
  expect(getRowNames()).toEqual(['Vienna']);
});
