import { addPoints } from '../../../dev/sampleData/addPoints';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { readContent, restartServices } from '../../../test/helpers/restartServices';
import {
  flushPromises,
  startServices,
  type TestContext,
  type TestStandIns,
} from '../../../test/helpers/startServices';
import { BATCH_SIZE } from './libraryTables';

async function startWithPoints(pointCount: number): Promise<TestContext> {
  const context = await startServices({ tier: 'full' });
  addPoints(context.services, generateCameras(pointCount));
  await context.services.storage.waitUntilIdle();
  return context;
}

async function startWithFailedWrite(): Promise<TestContext> {
  const context = await startWithPoints(1);
  context.standIns.databases.setDiskFull(true);
  addPoints(context.services, [{ name: 'Unsaved' }]);
  await flushPromises();
  return context;
}

function stopTimers({ clock }: TestStandIns): void {
  clock.setTimersSuspended(true);
  clock.yieldToEventLoop = () => new Promise(() => undefined);
}

describe('loading', () => {
  test('the services start, with the library loading, before any point is read', async () => {
    const { services } = await restartServices(await startWithPoints(3), ({ databases }) => {
      databases.setInterceptor((fileName) =>
        fileName === 'library.db' ? new Promise(() => undefined) : undefined,
      );
    });

    expect(services.library.getState()).toMatchObject({ status: 'loading', pointCount: 0 });
  });

  test('a large write and load finish while timers do not fire', async () => {
    const context = await startServices({ tier: 'full' });
    stopTimers(context.standIns);
    addPoints(context.services, generateCameras(BATCH_SIZE * 3));

    const { library } = (await restartServices(context, stopTimers)).services;

    expect(library.getState()).toMatchObject({ status: 'ready', pointCount: BATCH_SIZE * 3 });
  });

  test('a point that is added after a restart does not replace a stored one', async () => {
    const context = await restartServices(await startWithPoints(3));
    addPoints(context.services, [{ name: 'New' }]);

    expect(readContent(await restartServices(context)).points).toHaveLength(4);
  });

  test('points added while the library could not be read are merged at the retry', async () => {
    const context = await restartServices(await startWithPoints(3), ({ databases }) => {
      databases.setInterceptor((_fileName, sql) => {
        if (sql.includes('FROM points')) throw new Error('disk I/O error');
      });
    });
    expect(context.services.storage.getState().libraryProblem).toBe('readFailed');
    addPoints(context.services, [{ name: 'New' }]);

    context.standIns.databases.setInterceptor(undefined);
    context.services.storage.retry();

    expect(readContent(await restartServices(context)).points).toHaveLength(4);
  });
});

describe('a failed write', () => {
  test('is reported and announced, and the change stays in memory', async () => {
    const { services } = await startWithFailedWrite();

    expect(services.storage.getState().libraryProblem).toBe('writeFailed');
    expect(services.snackbar.getState().message?.text).toMatch(/not saved yet/);
    expect(services.library.getState().pointCount).toBe(2);
  });

  test('is retried on the return to the foreground', async () => {
    const context = await startWithFailedWrite();
    context.standIns.databases.setDiskFull(false);

    context.standIns.lifecycle.setInForeground(true);

    expect(readContent(await restartServices(context)).points).toHaveLength(2);
  });

  test('is not announced again by an automatic retry', async () => {
    const { services, standIns } = await startWithFailedWrite();
    services.snackbar.dismiss();

    standIns.clock.advance(5000);
    await flushPromises();

    expect(services.snackbar.getState().message).toBeUndefined();
  });

  test('is announced again for the next change', async () => {
    const { services } = await startWithFailedWrite();
    services.snackbar.dismiss();

    addPoints(services, [{}]);
    await flushPromises();

    expect(services.snackbar.getState().message?.text).toMatch(/not saved yet/);
  });

  test('is resolved by undoing the change, while the disk is still full', async () => {
    const { services, standIns } = await startWithPoints(1);
    standIns.databases.setDiskFull(true);
    services.categoryEditor.create('Does not fit');
    await flushPromises();

    services.changes.undo();
    await flushPromises();

    expect(services.storage.getState().libraryProblem).toBeUndefined();
  });
});

describe('a corrupt library', () => {
  function findQuarantinedFiles({ standIns: { databases } }: TestContext): Uint8Array[] {
    const fileNames = databases.getFileNames().filter((name) => name.startsWith('damaged-'));
    return fileNames.map(databases.readFile);
  }

  test('is kept byte for byte under another name, and reported', async () => {
    let corruptBytes: Uint8Array | undefined;
    const context = await restartServices(await startWithPoints(3), ({ databases }) => {
      databases.damage('library.db');
      corruptBytes = databases.readFile('library.db');
    });

    expect(findQuarantinedFiles(context)).toEqual([corruptBytes]);
    expect(context.services.storage.getState().recoveredPointCount).toBe(0);
  });

  test('does not lose the tier of an offline start', async () => {
    const { services } = await restartServices(await startWithPoints(3), (standIns) => {
      standIns.databases.damage('library.db');
      standIns.billing.isReachable = false;
    });

    expect(services.settings.getState().tier).toBe('full');
  });

  test('yields the points on both sides of the corruption, and saves them again', async () => {
    const original = await startWithPoints(BATCH_SIZE * 5);
    const recovered = await restartServices(original, ({ databases }) => {
      databases.damage('library.db', Math.round(databases.readFile('library.db').length / 2));
    });

    const { points } = readContent(await restartServices(recovered));

    expect(recovered.services.storage.getState().recoveredPointCount).toBe(BATCH_SIZE * 4);
    const originalPoints = readContent(original).points;
    expect(points).toEqual([
      ...originalPoints.slice(0, BATCH_SIZE * 2),
      ...originalPoints.slice(BATCH_SIZE * 3),
    ]);
  });

  test.each(['not JSON', '{"lat":1}'])('is detected from the record %s', async (record) => {
    const context = await restartServices(await startWithPoints(1), async ({ databases }) => {
      const database = await databases.open('library.db', 'documents');
      await database.run('UPDATE points SET record = ?', [record]);
    });

    expect(findQuarantinedFiles(context)).toHaveLength(1);
  });

  test('loses nothing when a write finds the corruption', async () => {
    const context = await startWithPoints(3);
    context.standIns.databases.damage('library.db');

    addPoints(context.services, [{ name: 'New' }]);

    expect(readContent(await restartServices(context))).toEqual(readContent(context));
    expect(findQuarantinedFiles(context)).toHaveLength(1);
  });
});

test('a library from a newer version is reported and left untouched', async () => {
  let newerBytes: Uint8Array | undefined;
  const context = await restartServices(await startWithPoints(3), async ({ databases }) => {
    await (await databases.open('library.db', 'documents')).execute('PRAGMA user_version = 999');
    newerBytes = databases.readFile('library.db');
  });

  addPoints(context.services, [{ name: 'New' }]);
  context.services.storage.retry();
  await flushPromises();

  expect(context.services.storage.getState().libraryProblem).toBe('newerVersion');
  expect(context.standIns.databases.readFile('library.db')).toEqual(newerBytes);
});
