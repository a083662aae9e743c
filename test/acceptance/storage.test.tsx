import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { addPoints } from '../../dev/sampleData/addPoints';
import { AD_TIMEOUT_MS } from '../../src/features/upgrade/components/AdBanner';
import { confirmImport, importFile, previewFile } from '../helpers/importFile';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { readContent, terminateProcess } from '../helpers/restartServices';
import {
  createTestStandIns,
  flushPromises,
  type TestContext,
  type TestStandIns,
} from '../helpers/startServices';

const CAMERAS_CSV =
  'lat,lon,name\n52.02578,4.36073,A13 Delft-Noord\n51.99012,4.35321,Kruithuisweg\n';

function addTwoPoints({ services }: TestContext): void {
  addPoints(services, [{ name: 'First' }, { name: 'Second' }]);
}

async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
    await flushPromises();
  });
}

async function restartApp(
  context: TestContext,
  prepare?: (standIns: TestStandIns) => void | Promise<void>,
): Promise<TestContext> {
  await screen.unmount();
  const standIns = terminateProcess(context);
  await prepare?.(standIns);
  return renderApp({ standIns });
}

async function openFromSettings(name: string | RegExp): Promise<void> {
  await openTab('Settings');
  await pressControl(name);
}

test('acceptance check 12: a native export restores everything, which then survives a restart', async () => {
  const context = await renderApp({ tier: 'full' });
  await openFromSettings(/^Categories/);
  await pressControl('New category');
  await fireEvent.changeText(screen.getByLabelText('Category name'), 'Flitsers');
  await pressControl('Create');
  await pressControl(/^Vibrate/, 'switch');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Import');
  await previewFile(context, 'cameras.csv', CAMERAS_CSV);
  await pressControl(/^New category/);
  await pressControl(/^Flitsers/, 'radio');
  await confirmImport();
  await pressControl('Back');
  const original = readContent(context);
  const categoryId = original.categories[0]?.id;
  expect(original).toMatchObject({
    categories: [{ name: 'Flitsers', vibrate: false }, { name: 'Uncategorised' }],
    points: [{ categoryId }, { categoryId }],
  });

  await pressControl('Export');
  await pressControl('Export 2 points');
  await pressControl('Back');
  const [exportedFile] = context.standIns.files.sharedFiles;
  if (!exportedFile) throw new Error('Export shared no file');

  await pressControl(/^Categories/);
  await pressControl(/^Flitsers/);
  await pressControl(/^Delete category/);
  await pressControl(/^Delete$/);
  await pressControl('Back');
  await openTab('List');
  await pressControl('More');
  await pressControl('Select points');
  await pressControl('Select all');
  await pressControl('Delete');
  await pressControl('Delete 2 points');
  expect(readContent(context)).toMatchObject({
    points: [],
    categories: [{ name: 'Uncategorised' }],
  });

  await pressControl('Import a file');
  await importFile(context, exportedFile.name, exportedFile.textChunks.join(''));
  const restored = readContent(context);
  expect(restored).toEqual({
    categories: original.categories,
    points: original.points.map((point) => ({ ...point, sequence: expect.any(Number) as number })),
  });

  const restartedContext = await restartApp(context);
  await openTab('List');
  expect(await screen.findByText('A13 Delft-Noord')).toBeOnTheScreen();
  expect(screen.getByText('Kruithuisweg')).toBeOnTheScreen();
  expect(readContent(restartedContext)).toEqual(restored);
});

describe('the Upgrade screen', () => {
  test('a purchase from the "not saved" notice saves the points and removes the ad', async () => {
    const context = await renderApp({ prepare: addTwoPoints });
    expect(screen.getByText('Points are not saved')).toBeOnTheScreen();
    expect(screen.getByText('Advertisement')).toBeOnTheScreen();

    await pressControl('Upgrade');
    await pressControl('Buy for €7.99');
    expect(screen.getByText('You have the full version')).toBeOnTheScreen();
    await pressControl('Done');

    expect(screen.queryByText('Points are not saved')).toBeNull();
    expect(screen.queryByText('Advertisement')).toBeNull();
    expect(readContent(await restartApp(context)).points).toHaveLength(2);
  });

  test.each([
    ['pending', 'Waiting for your payment'],
    ['cancelled', 'Purchase cancelled'],
    ['unavailable', 'The purchase did not go through'],
  ] as const)('explains a purchase that is %s', async (outcome, expectedTitle) => {
    const { standIns } = await renderApp();
    standIns.billing.purchaseOutcome = outcome;
    await openFromSettings('Upgrade');

    await pressControl('Buy for €7.99');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('offers no purchase until the store has given its price', async () => {
    const { standIns } = await renderApp();
    standIns.billing.isReachable = false;
    await openFromSettings('Upgrade');
    expect(screen.getByText('The store is not answering')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();

    standIns.billing.isReachable = true;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Buy for €7.99' })).toBeOnTheScreen();
  });

  test('restores an earlier purchase', async () => {
    const { standIns } = await renderApp();
    standIns.billing.restore = () => Promise.resolve('full');
    await openFromSettings('Upgrade');

    await pressControl('Restore purchase');

    expect(screen.getByText('You have the full version')).toBeOnTheScreen();
  });
});

describe('the ad slot', () => {
  test('is never loaded on the full tier', async () => {
    const { standIns } = await renderApp({ tier: 'full' });

    expect(standIns.adSlot.loadCount).toBe(0);
  });

  test.each(['refused', 'slow'] as const)('stays collapsed when the ad is %s', async (response) => {
    const standIns = createTestStandIns();
    standIns.adSlot.response = response;
    await renderApp({ standIns });

    await runAndFlush(() => {
      standIns.clock.advance(AD_TIMEOUT_MS + 1);
      standIns.adSlot.finishSlowLoad();
    });

    expect(standIns.adSlot.loadCount).toBe(1);
    expect(screen.queryByText('Advertisement')).toBeNull();
  });
});

describe('a storage problem', () => {
  test('a failed write shows away from Home, and "Try again" on Home resolves it', async () => {
    const context = await renderApp({ tier: 'full' });
    await openTab('Settings');
    context.standIns.databases.setDiskFull(true);

    await runAndFlush(() => addTwoPoints(context));
    expect(screen.getByText(/^Your changes are not saved yet/)).toBeOnTheScreen();
    context.standIns.databases.setDiskFull(false);
    await openTab('Home');
    await pressControl('Try again');

    expect(screen.queryByText('Changes not saved')).toBeNull();
    expect(readContent(await restartApp(context)).points).toHaveLength(2);
  });

  test('a damaged library is reported on Home until it is dismissed', async () => {
    const context = await renderApp({ tier: 'full', prepare: addTwoPoints });
    await restartApp(context, ({ databases }) => databases.damage('library.db'));
    expect(screen.getByText('Saved points were damaged')).toBeOnTheScreen();

    await pressControl('Dismiss');

    expect(screen.queryByText('Saved points were damaged')).toBeNull();
  });

  test('a library from a newer version asks for an update', async () => {
    await restartApp(await renderApp({ tier: 'full' }), async ({ databases }) => {
      await (await databases.open('library.db', 'documents')).execute('PRAGMA user_version = 999');
    });

    expect(screen.getByText('Update Roadcue')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe("Android's Back on Home", () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    beforeEach(() => exitApp.mockClear());

    const pressBack = (): Promise<void> =>
      runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('asks before it loses unsaved points', async () => {
      await renderApp({ prepare: addTwoPoints });

      await pressBack();
      expect(screen.getByText(/You will lose 2 points/)).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();
      await pressControl('Leave');

      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('leaves at once when the points are saved', async () => {
      await renderApp({ tier: 'full', prepare: addTwoPoints });

      await pressBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
