import { act, fireEvent, screen } from '@testing-library/react-native';
import { addCategory, addPoints } from '../../dev/sampleData/addPoints';
import { createTestCar, getRoadPosition } from '../helpers/drive';
import {
  openTab,
  pressControl,
  renderApp,
  setPermissions,
  settleScreen,
} from '../helpers/renderApp';
import { flushPromises, type TestContext } from '../helpers/startServices';

/** Delivers both presses before React renders the first, as happens while the app is busy. */
async function pressTwice(name: string | RegExp): Promise<void> {
  const control = await screen.findByRole('button', { name });
  const clickControl = control.props.onClick as (event: object) => void;
  const event = { nativeEvent: {}, currentTarget: 1, target: 1 };
  await act(() => {
    clickControl(event);
    clickControl(event);
  });
  await settleScreen();
}

async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
    await flushPromises();
  });
  await settleScreen();
}

function renderLibrary(): Promise<TestContext> {
  return renderApp({
    prepare({ services }) {
      const { id: categoryId } = addCategory(services, 'Cameras', { loop: true });
      addPoints(services, [{ name: 'A13 Delft', categoryId, ...getRoadPosition(400) }]);
    },
  });
}

async function openCategories(): Promise<void> {
  await openTab('Settings');
  await pressControl(/^Categories/);
}

async function openPoint(): Promise<void> {
  await openTab('List');
  await pressControl(/^A13 Delft/);
}

describe('a double tap', () => {
  test('on Back closes one screen', async () => {
    await renderLibrary();
    await openCategories();
    await pressControl(/^Cameras/);

    await pressTwice('Back');

    expect(screen.getByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
  });

  test('on Create makes one category', async () => {
    const { services } = await renderLibrary();
    await openCategories();
    await pressControl('New category');
    await fireEvent.changeText(screen.getByLabelText('Category name'), 'Red lights');

    await pressTwice('Create');

    const names = services.library.getState().categories.map(({ name }) => name);
    expect(names).toEqual(['Cameras', 'Red lights', 'Uncategorised']);
  });

  test('on the button of a dialog deletes once, and still offers Undo', async () => {
    await renderLibrary();
    await openCategories();
    await pressControl(/^Cameras/);
    await pressControl(/^Delete category/);

    await pressTwice(/^Delete$/);

    expect(screen.getByTestId('snackbar')).toHaveTextContent('Deleted CamerasUndo');
  });

  test('on Undo in the menu undoes one change', async () => {
    const { services } = await renderLibrary();
    await runAndSettle(() => services.categoryEditor.create('First'));
    await runAndSettle(() => services.categoryEditor.create('Second'));
    await openTab('List');
    await pressControl('More');

    await pressTwice('Undo new category');

    expect(services.library.getState().redoStack).toHaveLength(1);
  });
});

test('a tab that is opened from a pushed screen does not mount the tabs again', async () => {
  await renderLibrary();
  await openPoint();

  await pressControl(/^Show on map/);
  await pressControl('Close');

  expect(screen.getAllByRole('tab', { name: 'Home', includeHiddenElements: true })).toHaveLength(1);
});

test('leaving Export while it writes opens no share sheet', async () => {
  const { standIns } = await renderLibrary();
  await openTab('Settings');
  await pressControl(/^Export/);
  const { clock } = standIns;
  let time = clock.now();
  let resumeJob = (): void => undefined;
  jest.spyOn(clock, 'now').mockImplementation(() => (time += 100));
  jest
    .spyOn(clock, 'yieldToEventLoop')
    .mockImplementationOnce(() => new Promise((resolve) => (resumeJob = resolve)));
  await pressControl('Export 1 point');
  expect(screen.getByText('Writing the file…')).toBeOnTheScreen();

  await pressControl('Back');
  await runAndSettle(resumeJob);

  expect(standIns.files.sharedFiles).toEqual([]);
});

test('the map sheet closes when its point is deleted elsewhere', async () => {
  const { services } = await renderLibrary();
  await openPoint();
  await pressControl(/^Show on map/);
  expect(screen.getByRole('heading', { name: 'A13 Delft' })).toBeOnTheScreen();

  await runAndSettle(() => services.pointEditor.delete(services.library.getPoints()));

  expect(screen.queryByRole('heading', { name: 'A13 Delft' })).not.toBeOnTheScreen();
});

test('withdrawing location during an alert replaces the banner with the explainer', async () => {
  const context = await renderLibrary();
  await openTab('Radar');
  await runAndSettle(() => createTestCar(context.standIns).driveTo(100));
  expect(screen.getByTestId('alert-banner')).toBeOnTheScreen();

  await setPermissions(context, { location: 'denied' });

  expect(screen.queryByTestId('alert-banner')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
