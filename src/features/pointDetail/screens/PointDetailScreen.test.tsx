import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addPoints } from '../../../../dev/sampleData/addPoints';
import { setFieldText, setSlider } from '../../../../test/helpers/formControls';
import { openTab, pressControl, renderApp, settleScreen } from '../../../../test/helpers/renderApp';
import type { Point } from '../../../domain/model/point';
import type { Units } from '../../../domain/model/settings';
import type { Services } from '../../../services/createServices';

const CAMERA = { name: 'A13 Delft', lat: 52.123456789, lon: 4.987654321, speedLimitKmh: 48.28 };

interface OpenedPoint {
  readonly services: Services;
  /** The library's only point, as it is now. */
  readonly getPoint: () => Point | undefined;
}

async function openPoint(units: Units = 'metric'): Promise<OpenedPoint> {
  const { services } = await renderApp({
    prepare(context) {
      context.services.settings.setState({ units });
      addPoints(context.services, [CAMERA]);
    },
  });
  await openTab('List');
  await pressControl(/^A13 Delft/);
  return { services, getPoint: () => services.library.getPoints()[0] };
}

async function typeCharacters(label: string, text: string): Promise<void> {
  for (let length = 0; length <= text.length; length++) {
    await setFieldText(label, text.slice(0, length));
  }
}

test('saving a new name returns to the list and alters no other field', async () => {
  const { getPoint } = await openPoint();
  const pointBefore = getPoint();

  await setFieldText('Name', 'A13 Rijswijk');
  await pressControl('Save');

  const listValues = { name: pointBefore?.name };
  expect(getPoint()).toEqual({ ...pointBefore, name: 'A13 Rijswijk', listValues });
  expect(screen.getByRole('button', { name: /^A13 Rijswijk/ })).toBeOnTheScreen();
});

test('every field is saved in one undo entry', async () => {
  const { services, getPoint } = await openPoint('imperial');

  await setFieldText('Latitude', '-33,5');
  await setFieldText('Longitude', '151,25');
  await setFieldText('Speed limit (mph)', '70');
  await setFieldText('Note', 'Behind the bridge');
  await pressControl('Alert for this point', 'switch');
  await pressControl('Both ways', 'radio');
  await setSlider('Traffic heads', 18);
  await pressControl('Save');

  expect(getPoint()).toMatchObject({
    lat: -33.5,
    lon: 151.25,
    speedLimitKmh: 112.65,
    note: 'Behind the bridge',
    enabled: false,
    directionDeg: 90,
    isBidirectional: true,
  });
  expect(services.library.getState().undoStack).toHaveLength(1);
});

test('the point can move to a category created from the form', async () => {
  const { services, getPoint } = await openPoint();

  await pressControl('Category, Uncategorised');
  await pressControl('New category');
  await setFieldText('Category name', 'Red lights');
  await pressControl('Create');
  await pressControl('Save');

  expect(services.library.getCategory(getPoint()?.categoryId ?? '').name).toBe('Red lights');
});

test('saving without changes adds no undo entry', async () => {
  const { services } = await openPoint();

  await pressControl('Save');

  expect(screen.queryByText('Edit point')).toBeNull();
  expect(services.library.getState().undoStack).toEqual([]);
});

test('an invalid field shows its error and blocks saving', async () => {
  const { getPoint } = await openPoint();

  await setFieldText('Latitude', '95');
  await pressControl('Save');

  expect(screen.getByText('Enter a latitude from -90 to 90.')).toBeOnTheScreen();
  expect(getPoint()).toMatchObject(CAMERA);
});

test('an error appears when its field loses focus, not during typing', async () => {
  await openPoint();
  await setFieldText('Name', '');
  expect(screen.queryByText('Enter a name.')).toBeNull();

  await fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a pasted pair fills both coordinate fields', async () => {
  await openPoint();

  await setFieldText('Longitude', '40.72301, -74.00063');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40.72301');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-74.00063');
});

test('a pasted pair clears an earlier coordinate error', async () => {
  await openPoint();
  await setFieldText('Latitude', 'north');
  await pressControl('Save');
  expect(screen.getByText(/^Enter the latitude/)).toBeOnTheScreen();

  await setFieldText('Latitude', '40.72301, -74.00063');

  expect(screen.queryByText(/^Enter the latitude/)).toBeNull();
});

test('a typed pair is read only once it is complete', async () => {
  const { getPoint } = await openPoint();

  await typeCharacters('Latitude', '40.7, -74.25');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('4.987654');
  await pressControl('Save');

  expect(getPoint()).toMatchObject({ lat: 40.7, lon: -74.25 });
});

test('the coordinate keyboard has a minus sign', async () => {
  await openPoint();

  const expectedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Longitude')).toHaveProp('keyboardType', expectedKeyboard);
});

test('leaving with unsaved changes can be cancelled', async () => {
  await openPoint();
  await setFieldText('Note', 'Unsaved');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

test('discarding leaves the screen and the point unchanged', async () => {
  const { getPoint } = await openPoint();
  await setFieldText('Note', 'Unsaved');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.queryByText('Edit point')).toBeNull();
  expect(getPoint()?.note).toBeUndefined();
});

test('Delete waits for confirmation', async () => {
  const { getPoint } = await openPoint();

  await pressControl('Delete');
  expect(getPoint()).toBeDefined();
  await pressControl('Delete point');

  expect(getPoint()).toBeUndefined();
  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});

test('a deletion can be undone from the snackbar', async () => {
  const { getPoint } = await openPoint();
  const pointBefore = getPoint();
  await pressControl('Delete');
  await pressControl('Delete point');

  await pressControl('Undo');

  expect(getPoint()).toBe(pointBefore);
});

test('Show on map opens the map with the point selected', async () => {
  await openPoint();

  await pressControl(/^Show on map/);

  expect(screen.queryByText('Edit point')).toBeNull();
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('a change made elsewhere survives saving another field', async () => {
  const { services, getPoint } = await openPoint();
  await setFieldText('Note', 'Typed');

  await act(() => {
    for (const point of services.library.getPoints()) {
      services.pointEditor.move(point, { lat: 1.23456789, lon: 2 });
    }
  });
  await settleScreen();
  await pressControl('Save');

  expect(getPoint()).toMatchObject({ lat: 1.23456789, lon: 2, note: 'Typed' });
});

test('a point that no longer exists is explained', async () => {
  const { services } = await openPoint();

  await act(() => {
    services.pointEditor.delete(services.library.getPoints());
  });
  await settleScreen();

  expect(screen.getByText('This point no longer exists')).toBeOnTheScreen();
});
