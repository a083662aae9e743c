import { addCategory } from '../../../dev/sampleData/addPoints';
import {
  createListText,
  exportText,
  getPointByName,
  getPreview,
  importText,
  openText,
} from '../../../test/helpers/importText';
import { restartServices } from '../../../test/helpers/restartServices';
import { startServices, type TestContext } from '../../../test/helpers/startServices';
import { buildDuplicateRemoval } from '../../domain/duplicates/buildDuplicateRemoval';
import { findDuplicates } from '../../domain/duplicates/findDuplicates';
import { completeJob } from '../../domain/jobs/job';
import type { Point } from '../../domain/model/point';

/** Drops Camera 0 and adds Camera 10. */
const NEXT_LIST = createListText(10, 1);

let context: TestContext;
beforeEach(async () => {
  context = await startServices({ tier: 'full' });
  await importText(context, 'january.txt', createListText(10));
});

function getPoints(): readonly Point[] {
  return context.services.library.getPoints();
}

function getCategoryNames(): string[] {
  return getPoints().map(({ categoryId }) => context.services.library.getCategory(categoryId).name);
}

async function moveToNewCategory(points: readonly Point[], name: string): Promise<void> {
  await context.services.pointEditor.setCategory(points, addCategory(context.services, name));
}

describe('points that were moved to other categories', () => {
  beforeEach(() => moveToNewCategory(getPoints(), 'Fixed'));

  test('stay there, while new points go to the category of the list', async () => {
    await importText(context, 'february.txt', NEXT_LIST);

    expect(getCategoryNames()).toEqual([...Array<string>(9).fill('Fixed'), 'January']);
  });

  test('are not doubled by Append', async () => {
    await openText(context, 'february.txt', NEXT_LIST, { mode: 'append' });

    expect(getPreview(context).plan.counts).toMatchObject({ added: 1, unchanged: 9 });
  });

  test('are updated through Uncategorised once the category of the list is deleted', async () => {
    const { library, categoryEditor } = context.services;
    const listCategory = library.getState().categories.find(({ name }) => name === 'January');
    if (listCategory) await categoryEditor.delete(listCategory);

    await importText(context, 'february.txt', NEXT_LIST);

    expect(getCategoryNames()).toEqual([...Array<string>(9).fill('Fixed'), 'Uncategorised']);
  });

  test('are recognised after a restart', async () => {
    context = await restartServices(context);

    await openText(context, 'february.txt', NEXT_LIST);

    expect(getPreview(context).plan.counts).toMatchObject({ added: 1, removed: 1, unchanged: 9 });
  });

  test('are recognised after a native round trip into a category with another id', async () => {
    const backup = await exportText(context, 'native');
    context = await startServices({ tier: 'full' });
    addCategory(context.services, 'Other');
    addCategory(context.services, 'January');
    await importText(context, 'backup.json', backup);

    await openText(context, 'february.txt', NEXT_LIST);

    expect(getPreview(context).plan).toMatchObject({
      targetCategory: { name: 'January' },
      counts: { added: 1, removed: 1, unchanged: 9 },
    });
  });
});

test('a point that was moved in from another list survives the update', async () => {
  const { library, pointEditor } = context.services;
  await importText(context, 'other.txt', '9|50|Other');
  const listCategory = library.getCategory(getPointByName(context, 'Camera 1').categoryId);
  await pointEditor.setCategory([getPointByName(context, 'Other')], listCategory);

  await importText(context, 'february.txt', NEXT_LIST);

  expect(getPointByName(context, 'Other').categoryId).toBe(listCategory.id);
});

test.each(['replace', 'append'] as const)('%s keeps a corrected point as it is', async (mode) => {
  context.services.pointEditor.update(getPointByName(context, 'Camera 5'), {
    lat: 45.001,
    name: 'Bridge',
  });
  const correctedPoint = getPointByName(context, 'Bridge');

  await importText(context, 'february.txt', NEXT_LIST, { mode });

  expect(getPoints().filter(({ lon }) => lon === correctedPoint.lon)).toEqual([correctedPoint]);
});

test('a corrected point takes the new values of the fields that were not edited', async () => {
  context.services.pointEditor.move(getPointByName(context, 'Camera 5'), {
    lat: 45.001,
    lon: 0.05,
  });

  await importText(context, 'february.txt', NEXT_LIST.replace('Camera 5', 'Tunnel @80'));

  expect(getPoints().filter(({ lon }) => lon === 0.05)).toMatchObject([
    { lat: 45.001, speedLimitKmh: 80, listValues: { lat: 45 } },
  ]);
});

test('an edited limit outlasts a change to the same point in the list', async () => {
  context.services.pointEditor.update(getPointByName(context, 'Camera 5'), { speedLimitKmh: 70 });

  await importText(context, 'february.txt', NEXT_LIST.replace('Camera 5', 'Tunnel'));

  expect(getPointByName(context, 'Tunnel').speedLimitKmh).toBe(70);
});

test('a direction that duplicate removal dropped does not return with the update', async () => {
  const header = 'X,Y,TYPE,SPEED,DirType,Direction\n';
  const { library, changes } = context.services;
  await importText(context, 'eastbound.txt', `${header}9,50,1,50,1,90`);
  await importText(context, 'westbound.txt', `${header}9.00005,50,1,50,1,270`);
  changes.commit(buildDuplicateRemoval(completeJob(findDuplicates(library.getPoints(), 10)), 0));
  await importText(context, 'eastbound.txt', `${header}9,50,1,70,1,90`);
  expect(getPoints().filter(({ lat }) => lat === 50)).toMatchObject([
    { speedLimitKmh: 70, directionDeg: undefined },
  ]);
});

test('a list that the tier limit truncated keeps its area when there is no fix', async () => {
  context = await startServices();
  const region = { name: 'East', s: 44, w: 9.5, n: 46, e: 11 };
  await importText(context, 'january.txt', createListText(1000), { region });

  await openText(context, 'february.txt', createListText(1000));

  expect(getPreview(context).plan.counts).toMatchObject({ unchanged: 50, removed: 0 });
});

describe('a list that was cut to one area', () => {
  beforeEach(() => {
    context.services.pointEditor.delete(getPoints().slice(4));
  });

  test('is not doubled by the whole file, even under other names', async () => {
    await importText(context, 'february.txt', createListText(10).replaceAll('Camera', 'Radar'));

    expect(getCategoryNames()).toEqual(Array<string>(10).fill('January'));
  });

  test('is updated by the same area of the file', async () => {
    const region = { name: 'West', s: 44, w: -1, n: 46, e: 0.035 };

    await openText(context, 'february.txt', NEXT_LIST, { region });

    expect(getPreview(context).plan).toMatchObject({
      mode: 'replace',
      counts: { added: 0, removed: 1, unchanged: 3 },
    });
  });
});
