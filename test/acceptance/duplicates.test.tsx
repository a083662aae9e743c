import { act, screen } from '@testing-library/react-native';
import { addCategory, addPoints } from '../../dev/sampleData/addPoints';
import { computeDestination } from '../../src/domain/geo/coordinates';
import type { Point } from '../../src/domain/model/point';
import { setSlider } from '../helpers/formControls';
import { openTab, pressControl, renderApp, settleScreen } from '../helpers/renderApp';
import type { TestContext } from '../helpers/startServices';

const ORIGINAL = { name: 'Original', lat: 52.01, lon: 4.36 };
const COPY = { name: 'Copy', ...computeDestination(ORIGINAL, 90, 5) };

async function openDuplicates(points: readonly Partial<Point>[]): Promise<TestContext> {
  const context = await renderApp({ prepare: ({ services }) => addPoints(services, points) });
  await openTab('List');
  await pressControl('More');
  await pressControl('Find duplicates');
  return context;
}

test('acceptance check 11: of two points 5 m apart, Keep first at 10 m leaves one', async () => {
  const { services } = await openDuplicates([ORIGINAL, COPY]);
  expect(screen.getByText('10 m')).toBeOnTheScreen();

  await pressControl('Keep first of each');

  expect(services.library.getPoints().map(({ name }) => name)).toEqual(['Original']);
  expect(screen.getByText('No duplicates found')).toBeOnTheScreen();
});

test('a group shows names, categories and distances', async () => {
  const { services } = await openDuplicates([ORIGINAL]);

  await act(() => {
    addPoints(services, [{ ...COPY, categoryId: addCategory(services, 'Red lights').id }]);
  });
  await settleScreen();

  expect(screen.getByText('1 duplicate in 1 group')).toBeOnTheScreen();
  expect(screen.getByLabelText('Original, Uncategorised, keep')).toBeOnTheScreen();
  expect(screen.getByLabelText('Copy, Red lights, delete, 5 m apart')).toBeOnTheScreen();
});

test('a tolerance below the distance finds nothing', async () => {
  await openDuplicates([ORIGINAL, COPY]);

  await setSlider('Tolerance', 4);

  expect(screen.getByText(/none has another within 4 m/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep first of each' })).toBeNull();
});

test('one Undo restores the duplicates and the direction of the kept point', async () => {
  const { services } = await openDuplicates([
    { ...ORIGINAL, directionDeg: 0 },
    { ...COPY, directionDeg: 180 },
  ]);
  const pointsBefore = services.library.getPoints();
  await pressControl('Keep first of each');
  expect(services.library.getPoints().map((point) => point.directionDeg)).toEqual([undefined]);

  await pressControl('Undo duplicate removal');

  expect(services.library.getPoints()).toEqual(pointsBefore);
});

test('a large group shows its first duplicates and counts the rest', async () => {
  await openDuplicates(Array.from({ length: 400 }, () => ORIGINAL));

  expect(screen.getByText('and 394 more duplicates')).toBeOnTheScreen();
});

test('the search waits while stored points load', async () => {
  const { services } = await openDuplicates([ORIGINAL, COPY]);

  await act(() => {
    services.library.setStatus('loading');
  });
  await settleScreen();

  expect(screen.getByText('Loading your points…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep first of each' })).toBeNull();
});
