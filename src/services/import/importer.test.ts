import { addPoints } from '../../../dev/sampleData/addPoints';
import { createInputFile } from '../../../dev/standIns/fakeFiles';
import { createListText, getPreview, importText, openText } from '../../../test/helpers/importText';
import { readContent } from '../../../test/helpers/restartServices';
import {
  flushPromises,
  startServices,
  type TestContext,
} from '../../../test/helpers/startServices';
import { MAX_FILE_SIZE_BYTES } from '../../domain/formats/limits';
import type { InputFile } from '../../platform/FileAccess';
import type { Importer } from './importer';

let context: TestContext;
let importer: Importer;
beforeEach(async () => {
  context = await startServices();
  importer = context.services.importer;
});

function getPointCount(): number {
  return context.services.library.getState().pointCount;
}

async function pickInputFile(fields: Partial<InputFile>): Promise<void> {
  const file = { ...createInputFile('cameras.txt', createListText(3)), ...fields };
  jest.spyOn(context.standIns.files, 'pickFile').mockResolvedValueOnce(file);
  await importer.pickFile();
}

/** Makes every job pause after each batch, until the next macrotask. */
function slowDownJobs(): void {
  const { clock } = context.standIns;
  let time = clock.now();
  jest.spyOn(clock, 'now').mockImplementation(() => (time += 100));
  jest.spyOn(clock, 'yieldToEventLoop').mockImplementation(flushPromises);
}

describe('reading', () => {
  test('a malformed file is reported and leaves the library as it was', async () => {
    addPoints(context.services, [{}]);
    const contentBefore = readContent(context);

    await importText(context, 'cut.gpx', '<gpx><wpt lat="52" lon="4"/><wpt lat="5');

    expect(importer.getState().failure?.message).toMatch(/cut off/);
    expect(readContent(context)).toEqual(contentBefore);
  });

  test('a file over the size limit is refused without being read', async () => {
    const readBytes = jest.fn();

    await pickInputFile({ sizeBytes: MAX_FILE_SIZE_BYTES + 1, readBytes });

    expect(importer.getState().failure?.message).toMatch(/128 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a system error is reported without its technical message', async () => {
    await pickInputFile({ readBytes: () => Promise.reject(new Error('ENOENT')) });

    expect(importer.getState().failure?.message).toMatch(/^This file could not be read\./);
  });

  test.each([3, MAX_FILE_SIZE_BYTES + 1])(
    'the copy of a %i-byte file is deleted',
    async (sizeBytes) => {
      const dispose = jest.fn();

      await pickInputFile({ sizeBytes, dispose });

      expect(dispose).toHaveBeenCalledTimes(1);
    },
  );

  test('a cancelled picker keeps the preview', async () => {
    await openText(context, 'cameras.txt', createListText(3));

    await importer.pickFile();

    expect(getPreview(context).plan.counts.added).toBe(3);
  });

  test('a double tap opens one picker', async () => {
    const pickFile = jest.spyOn(context.standIns.files, 'pickFile');

    await Promise.all([importer.pickFile(), importer.pickFile()]);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  test('a slow file does not replace the one that was opened after it', async () => {
    const slowFile = createInputFile('slow.txt', createListText(9));
    await pickInputFile({
      async readBytes() {
        context.standIns.files.openWithApp('fast.txt', createListText(2));
        await flushPromises();
        return slowFile.readBytes();
      },
    });
    await flushPromises();

    expect(getPreview(context).plan.counts.added).toBe(2);
  });

  test('cancelling a new reading returns to the previous preview and its choices', async () => {
    await openText(context, 'cameras.txt', createListText(3));
    slowDownJobs();

    importer.updateChoices({ readOptions: { swapCoordinates: true } });
    importer.cancel();
    await flushPromises();

    expect(importer.getState().choices.readOptions).toEqual({});
    expect(getPreview(context).firstPoints[0]).toMatchObject({ lat: 45, lon: 0 });
  });
});

describe('the preview', () => {
  test('waits while stored points load', async () => {
    context.services.library.setStatus('loading');
    await openText(context, 'cameras.txt', createListText(3));
    expect(importer.getState().status).toBe('waiting');

    context.services.library.setStatus('ready');
    await flushPromises();

    expect(getPreview(context).plan.counts.added).toBe(3);
  });

  test('follows an upgrade', async () => {
    await openText(context, 'cameras.txt', createListText(600));

    await context.services.entitlement.purchase();
    await flushPromises();

    expect(getPreview(context).plan.counts).toMatchObject({ added: 600, overLimit: 0 });
  });

  test('follows a change to the library', async () => {
    await openText(context, 'cameras.txt', createListText(600));

    addPoints(context.services, [{}]);
    await flushPromises();

    expect(getPreview(context).plan.counts.added).toBe(499);
  });
});

describe('the summary', () => {
  test('an upgrade offers the points that did not fit, for the same category', async () => {
    await importText(context, 'cameras.txt', createListText(2000));

    await context.services.entitlement.purchase();
    await flushPromises();

    expect(getPreview(context).plan).toMatchObject({
      targetCategory: { name: 'Cameras' },
      counts: { added: 1500, unchanged: 500, overLimit: 0 },
    });
  });

  test('stays after an upgrade when every point fitted', async () => {
    await importText(context, 'cameras.txt', createListText(3));

    await context.services.entitlement.purchase();
    await flushPromises();

    expect(importer.getState().status).toBe('done');
  });

  test('Undo reports that it has lifted "Alert only these"', async () => {
    await importText(context, 'cameras.txt', createListText(3));
    context.services.alertScope.restrictToQuery('category = Cameras');

    importer.undo();

    expect(context.services.snackbar.getState().message?.text).toMatch(/all points alert again/);
  });
});

describe('importing', () => {
  beforeEach(async () => {
    context = await startServices({ tier: 'full' });
    importer = context.services.importer;
    await openText(context, 'cameras.txt', createListText(5000));
    slowDownJobs();
  });

  test('reports its progress', async () => {
    const progressValues: number[] = [];
    importer.subscribe(({ progress }) => progressValues.push(progress));

    await importer.confirm();

    expect(progressValues).toEqual(expect.arrayContaining([0.4, 0.8, 1]));
  });

  test('a double tap imports once', async () => {
    await Promise.all([importer.confirm(), importer.confirm()]);

    expect(getPointCount()).toBe(5000);
    expect(importer.getState().status).toBe('done');
  });

  test.each(['cancel', 'close'] as const)('%s leaves the library as it was', async (action) => {
    const contentBefore = readContent(context);
    const confirmation = importer.confirm();
    await flushPromises();

    importer[action]();
    await confirmation;

    expect(readContent(context)).toEqual(contentBefore);
  });

  test('can be started again after a cancellation', async () => {
    const cancelledConfirmation = importer.confirm();
    importer.cancel();

    await Promise.all([cancelledConfirmation, importer.confirm()]);

    expect(getPointCount()).toBe(5000);
  });

  test('a failure is reported and returns to the preview', async () => {
    jest.spyOn(context.standIns.ids, 'createId').mockImplementation(() => {
      throw new Error('Out of memory');
    });

    await importer.confirm();

    expect(context.services.snackbar.getState().message?.text).toMatch(/^The import failed/);
    expect([importer.getState().status, getPointCount()]).toEqual(['ready', 0]);
  });

  test('a refund stops the import and previews it for the free tier', async () => {
    const confirmation = importer.confirm();

    context.standIns.billing.setTier('free');
    await confirmation;
    while (importer.getState().status !== 'ready') await flushPromises();

    expect(getPointCount()).toBe(0);
    expect(getPreview(context).plan.counts.added).toBe(500);
  });

  test('Undo on the summary does not undo a later change', async () => {
    await importer.confirm();
    context.services.pointEditor.delete(context.services.library.getPoints().slice(0, 1));

    importer.undo();

    expect(getPointCount()).toBe(4999);
  });
});
