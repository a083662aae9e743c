import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import {
  createListText,
  getPointByName,
  getPreview,
  importText,
  openText,
} from '../../../test/helpers/importText';
import { readContent } from '../../../test/helpers/restartServices';
import {
  flushPromises,
  startServices,
  type TestContext,
} from '../../../test/helpers/startServices';
import type { Point } from '../../domain/model/point';

const BRITISH_LIST = 'X,Y,TYPE,SPEED,DirType,Direction\n-2.04503,52.62682,1,30,1,90';

let context: TestContext;
beforeEach(async () => {
  context = await startServices();
});

function getPoints(): readonly Point[] {
  return context.services.library.getPoints();
}

describe('a first import', () => {
  test('goes to a new category that is named after the file', async () => {
    await importText(context, 'red-lights.txt', createListText(3));

    const { categoryId } = getPointByName(context, 'Camera 2');
    expect(context.services.library.getCategory(categoryId).name).toBe('Red Lights');
  });

  test('is one undo entry, which also removes the new category', async () => {
    const contentBefore = readContent(context);
    await importText(context, 'cameras.txt', createListText(3));
    expect(context.services.library.getState().undoStack).toMatchObject([{ label: 'import' }]);

    context.services.importer.undo();

    expect(readContent(context)).toEqual(contentBefore);
  });

  test('of another list under a known file name gets its own category', async () => {
    await importText(context, 'cameras.txt', createListText(3));

    await openText(context, 'cameras.txt', createListText(3, 100));

    expect(getPreview(context).plan.targetCategory?.name).toBe('Cameras 2');
  });
});

describe('a list imported again under a new name', () => {
  test('doubles nothing and keeps the points that were marked by hand', async () => {
    await importText(context, 'january.txt', createListText(10));
    const { categoryId } = getPointByName(context, 'Camera 0');
    addPoints(context.services, [{ name: 'Marked', source: 'manual', categoryId }]);
    const contentBefore = readContent(context);

    await importText(context, 'january (1).txt', createListText(10));

    expect(context.services.importer.getState().status).toBe('done');
    expect(readContent(context)).toEqual(contentBefore);
  });

  test('doubles nothing when the tier limit truncated the first import', async () => {
    await importText(context, 'europe.txt', createListText(3000));
    context.services.pointEditor.delete(getPoints().slice(0, 5));

    await importText(context, 'europe (1).txt', createListText(3000));

    expect(new Set(getPoints().map(({ name }) => name)).size).toBe(500);
  });

  test('is an update that presets Replace and counts the difference', async () => {
    await importText(context, 'january.txt', createListText(10));

    await openText(context, 'february.txt', createListText(11, 2));

    expect(getPreview(context).plan).toMatchObject({
      mode: 'replace',
      targetCategory: { name: 'January' },
      counts: { added: 3, removed: 2, unchanged: 8 },
    });
  });

  test.each([3, 6])('never presets Replace when it covers %i of 10 points', async (rowCount) => {
    await importText(context, 'france.txt', createListText(10));

    await openText(context, 'paris.txt', createListText(rowCount));

    expect(getPreview(context).plan).toMatchObject({ mode: 'append', counts: { added: 0 } });
  });

  test('keeps the id, note and switch of a point whose details change', async () => {
    await importText(context, 'january.txt', '4|52|A13 @100');
    context.services.pointEditor.update(getPointByName(context, 'A13 @100'), {
      note: 'Mine',
      enabled: false,
    });
    const { id } = getPointByName(context, 'A13 @100');

    await importText(context, 'february.txt', '4|52|A13 @80');

    expect(getPoints()).toMatchObject([{ id, note: 'Mine', enabled: false, speedLimitKmh: 80 }]);
  });
});

describe('a chosen category', () => {
  test('Append skips only points with the same position and name', async () => {
    await importText(context, 'a.txt', '4|52|North');

    await importText(context, 'b.txt', '4|52|North\n4|52|South\n5|52|North', {
      categoryName: 'A',
      mode: 'append',
    });

    expect(getPoints().map(({ lon, name }) => `${lon} ${name}`)).toEqual([
      '4 North',
      '4 South',
      '5 North',
    ]);
  });

  test('Replace leaves hand-made points and other categories alone', async () => {
    const categoryId = addCategory(context.services, 'Cameras').id;
    addPoints(context.services, [
      { name: 'Old', categoryId },
      { name: 'Marked', categoryId, source: 'manual' },
      { name: 'Elsewhere' },
    ]);

    await importText(context, 'b.txt', '9|50|New', { categoryName: 'Cameras', mode: 'replace' });

    expect(getPoints().map(({ name }) => name)).toEqual(['Marked', 'Elsewhere', 'New']);
  });

  test('Replace with a file without points removes nothing', async () => {
    await importText(context, 'a.txt', createListText(3));

    await importText(context, 'b.gpx', '<gpx></gpx>', { categoryName: 'A', mode: 'replace' });

    expect(getPoints()).toHaveLength(3);
  });
});

describe('past the tier limit', () => {
  test('the points nearest to a fix are kept, also when it arrives during the preview', async () => {
    await openText(context, 'europe.txt', createListText(1000));

    context.standIns.location.offerFix({ lat: 45, lon: 10, accuracyM: 5 });
    await flushPromises();
    await context.services.importer.confirm();

    expect(getPoints()).toHaveLength(500);
    expect(getPoints()[0]?.name).toBe('Camera 500');
  });

  test('a region narrows the file to what fits', async () => {
    const region = { name: 'East', s: 44, w: 9.5, n: 46, e: 11 };

    await importText(context, 'europe.txt', createListText(1000), { region });

    expect(getPoints()).toHaveLength(50);
    expect(getPoints()[0]?.name).toBe('Camera 950');
  });

  test('a 1,000,000-row file is cut to the nearest 100,000, and the rest is counted', async () => {
    context = await startServices({ tier: 'full' });
    context.standIns.location.offerFix({ lat: 55, lon: 5, accuracyM: 5 });

    await openText(context, 'world.txt', createListText(1_000_000));

    const { plan, filePoints } = getPreview(context);
    expect(plan.counts).toMatchObject({ added: 100_000, overLimit: 900_000 });
    expect(filePoints).toHaveLength(100_000);
    expect(plan.newPoints.every(({ lat }) => lat > 52)).toBe(true);
  });

  test('a region is found beyond the rows that the first scan kept', async () => {
    const region = { name: 'North', s: 46.095, w: 0, n: 47, e: 0.025 };

    await openText(context, 'world.txt', createListText(111_000), { region });

    expect(getPreview(context).plan.counts).toMatchObject({ added: 3, overLimit: 0 });
  });
});

describe('limits and directions', () => {
  test('a British list is read in mph', async () => {
    await importText(context, 'speedcam.txt', BRITISH_LIST);

    expect(getPoints()).toMatchObject([{ speedLimitKmh: 48.28, directionDeg: 90 }]);
  });

  test('the chosen unit overrides the preset', async () => {
    await importText(context, 'speedcam.txt', BRITISH_LIST, { speedUnits: 'metric' });

    expect(getPoints()).toMatchObject([{ speedLimitKmh: 30 }]);
  });
});
