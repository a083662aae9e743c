import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { readContent, restartServices } from '../../../test/helpers/restartServices';
import {
  flushPromises,
  startServices,
  type TestContext,
} from '../../../test/helpers/startServices';
import { createPointChangeSet } from '../../domain/model/changeSet';
import type { Tier } from '../../domain/model/tier';

const getTier = ({ services }: TestContext): Tier => services.settings.getState().tier;
const getPointNames = (context: TestContext): string[] =>
  readContent(context).points.map((point) => point.name);

async function startWithPoints(tier: Tier): Promise<TestContext> {
  const context = await startServices({ tier });
  const categoryId = addCategory(context.services, 'Cameras').id;
  addPoints(context.services, [{ name: 'First', categoryId }, { name: 'Second' }]);
  await flushPromises();
  return context;
}

async function refundPurchase({ standIns }: TestContext): Promise<void> {
  standIns.billing.setTier('free');
  await flushPromises();
}

describe('the free tier', () => {
  test('never opens the library database', async () => {
    const context = await restartServices(await startWithPoints('free'));

    expect(getPointNames(context)).toEqual([]);
    expect(context.standIns.databases.getFileNames()).not.toContain('library.db');
  });

  test.each(['undo', 'redo'] as const)('refuses a 501st point from %s', async (action) => {
    const { services } = await startServices();
    const { library, changes, pointEditor } = services;
    const point = pointEditor.buildPoint({ lat: 1, lon: 1, name: 'Extra' });
    changes.commit(createPointChangeSet('mark', { before: [], after: [point] }));
    if (action === 'undo') pointEditor.delete([point]);
    else changes.undo();
    // Edits cannot build a history that exceeds the limit, so the points are loaded around it.
    library.load(generateCameras(500).map(pointEditor.buildPoint));

    expect(changes[action]()).toBe(false);
    expect(library.getState().pointCount).toBe(500);
    expect(services.snackbar.getState().message).toMatchObject({ offersUpgrade: true });
  });
});

describe('a purchase', () => {
  test('keeps the points and categories in memory, and saves them', async () => {
    const context = await startWithPoints('free');
    const { categories } = readContent(context);

    expect(await context.services.entitlement.purchase()).toBe('purchased');

    expect(getPointNames(context)).toEqual(['First', 'Second']);
    expect(readContent(context).categories).toEqual(categories);
    expect(readContent(await restartServices(context))).toEqual(readContent(context));
  });

  test('clears the undo history', async () => {
    const { services } = await startServices();
    services.categoryEditor.create('Cameras');

    await services.entitlement.purchase();

    expect(services.library.getState().undoStack).toEqual([]);
  });

  test.each(['pending', 'cancelled', 'unavailable'] as const)(
    'that is %s leaves the tier free',
    async (outcome) => {
      const context = await startServices();
      context.standIns.billing.purchaseOutcome = outcome;

      expect(await context.services.entitlement.purchase()).toBe(outcome);
      expect(getTier(context)).toBe('free');
    },
  );

  test('opens one payment sheet for two taps', async () => {
    const { services, standIns } = await startServices();
    const purchaseFull = jest.spyOn(standIns.billing, 'purchaseFull');

    await Promise.all([services.entitlement.purchase(), services.entitlement.purchase()]);

    expect(purchaseFull).toHaveBeenCalledTimes(1);
  });

  test('is not undone by the late response to an earlier check', async () => {
    const context = await startServices();
    let respond: (tier: Tier) => void = () => undefined;
    context.standIns.billing.getTier = () => new Promise((resolve) => (respond = resolve));
    context.standIns.lifecycle.setInForeground(true);
    await context.services.entitlement.purchase();

    respond('free');
    await flushPromises();

    expect(getTier(context)).toBe('full');
  });

  test('made elsewhere is found on the return to the foreground', async () => {
    const context = await startServices();
    context.standIns.billing.getTier = () => Promise.resolve('full');

    context.standIns.lifecycle.setInForeground(true);
    await flushPromises();

    expect(getTier(context)).toBe('full');
  });
});

describe('a start on the full tier', () => {
  test('keeps the tier and the points when the store fails', async () => {
    const context = await restartServices(await startWithPoints('full'), ({ billing }) => {
      billing.isReachable = false;
    });

    expect(getTier(context)).toBe('full');
    expect(getPointNames(context)).toEqual(['First', 'Second']);
  });

  test('keeps the tier when an offline store lists no purchase', async () => {
    const context = await restartServices(await startWithPoints('full'), ({ billing, network }) => {
      billing.setTier('free');
      network.setOnline(false);
    });

    expect(getTier(context)).toBe('full');
  });

  test('ends empty and ready when the refund arrives during the load', async () => {
    const context = await restartServices(await startWithPoints('full'), ({ billing }) => {
      billing.setTier('free');
    });

    expect(context.services.library.getState()).toMatchObject({ status: 'ready', pointCount: 0 });
  });
});

describe('a refund', () => {
  test('lowers the tier, empties memory and says so', async () => {
    const context = await startWithPoints('full');

    await refundPurchase(context);

    expect(getTier(context)).toBe('free');
    expect(getPointNames(context)).toEqual([]);
    expect(context.services.snackbar.getState().message?.text).toMatch(/saved points are kept/);
  });

  test('waits for the foreground, so that background alerts never end unnoticed', async () => {
    const context = await startWithPoints('full');
    context.standIns.lifecycle.setInForeground(false);
    await refundPurchase(context);
    expect(getTier(context)).toBe('full');

    context.standIns.lifecycle.setInForeground(true);
    await flushPromises();

    expect(getTier(context)).toBe('free');
  });

  test('leaves the database untouched by later edits', async () => {
    const context = await startWithPoints('full');
    const storedBytes = context.standIns.databases.readFile('library.db');
    await refundPurchase(context);

    addPoints(context.services, [{ name: 'Free' }]);
    await flushPromises();

    expect(context.standIns.databases.readFile('library.db')).toEqual(storedBytes);
  });

  test('followed by a restore loses neither the stored nor the new points', async () => {
    const firstContext = await startWithPoints('full');
    await refundPurchase(firstContext);
    const context = await restartServices(firstContext);
    addPoints(context.services, [{ name: 'Free' }]);
    context.standIns.billing.restore = () => Promise.resolve('full');

    expect(await context.services.entitlement.restore()).toBe('restored');

    expect(getPointNames(await restartServices(context))).toEqual(['First', 'Second', 'Free']);
  });

  test('does not drop a change that was still waiting for disk space', async () => {
    const context = await startWithPoints('full');
    context.standIns.databases.setDiskFull(true);
    addPoints(context.services, [{ name: 'Waiting' }]);
    await refundPurchase(context);
    context.standIns.databases.setDiskFull(false);

    await context.services.entitlement.purchase();

    expect(getPointNames(context)).toEqual(['First', 'Second', 'Waiting']);
  });
});

describe('a restore', () => {
  test('without a purchase says that none was found', async () => {
    const { services } = await startServices();

    expect(await services.entitlement.restore()).toBe('notFound');
    expect(services.snackbar.getState().message?.text).toMatch(/No purchase found/);
  });

  test('without a connection does not claim that there is no purchase', async () => {
    const { services, standIns } = await startServices();
    standIns.network.setOnline(false);

    expect(await services.entitlement.restore()).toBe('unavailable');
  });
});
