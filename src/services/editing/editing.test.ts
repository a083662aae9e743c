import * as fc from 'fast-check';
import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { createTestStandIns, flushPromises } from '../../../test/helpers/startServices';
import { UNCATEGORISED } from '../../domain/model/category';
import { createPointChangeSet } from '../../domain/model/changeSet';
import { createCoreServices, type CoreServices } from '../coreServices';

const WORLD = { s: -90, w: -180, n: 90, e: 180 };

function createLibraryServices(pointCount: number): CoreServices {
  const services = createCoreServices(createTestStandIns());
  const { id: categoryId } = addCategory(services, 'Cameras');
  addPoints(
    services,
    generateCameras(pointCount).map((camera) => ({ ...camera, categoryId })),
  );
  return services;
}

function addPoint({ changes, pointEditor }: CoreServices): boolean {
  const point = pointEditor.buildPoint({ lat: 1, lon: 2, name: 'Added' });
  return changes.commit(createPointChangeSet('add', { before: [], after: [point] }));
}

/** Applies one of seven kinds of edit; `seed` selects the records that it affects. */
async function applyEdit(services: CoreServices, kind: number, seed: number): Promise<void> {
  const { library, pointEditor, categoryEditor } = services;
  const points = library.getPoints().filter((_, index) => index % 7 === seed % 7);
  const { categories } = library.getState();
  const category = categories[seed % categories.length] ?? UNCATEGORISED;
  const edits = [
    () => addPoint(services),
    () => pointEditor.delete(points),
    () => points[0] && pointEditor.move(points[0], { lat: seed % 90, lon: -(seed % 180) }),
    () => pointEditor.setCategory(points, category),
    () => categoryEditor.create(`Category ${library.getState().revision}`),
    () => categoryEditor.update(category, { radiusM: 50 + seed }),
    () => categoryEditor.delete(category),
  ];
  await edits[kind]?.();
}

function takeSnapshot({ library }: CoreServices): unknown {
  const { categories } = library.getState();
  return {
    categories,
    points: library.getPoints(),
    gridPoints: library
      .getGrid()
      .findInBounds(WORLD)
      .sort((a, b) => a.sequence - b.sequence),
    pointCounts: categories.map(({ id }) => library.getCategoryPointCount(id)),
  };
}

const editLists = fc.array(fc.tuple(fc.nat(6), fc.nat(1000)), { maxLength: 100, size: 'medium' });

test('any edits followed by as many undos restore the library exactly', async () => {
  await fc.assert(
    fc.property(editLists, async (edits) => {
      const services = createLibraryServices(40);
      const expected = takeSnapshot(services);

      for (const [kind, seed] of edits) await applyEdit(services, kind, seed);
      edits.forEach(() => services.changes.undo());

      expect(takeSnapshot(services)).toEqual(expected);
    }),
  );
});

test('redoing every undone edit restores the edited library exactly', async () => {
  await fc.assert(
    fc.property(editLists, async (edits) => {
      const services = createLibraryServices(40);
      for (const [kind, seed] of edits) await applyEdit(services, kind, seed);
      const expected = takeSnapshot(services);

      edits.forEach(() => services.changes.undo());
      edits.forEach(() => services.changes.redo());

      expect(takeSnapshot(services)).toEqual(expected);
    }),
  );
});

test('deleting a category moves its points to Uncategorised', async () => {
  const { library, categoryEditor } = createLibraryServices(3);
  const [cameras = UNCATEGORISED] = library.getState().categories;

  await categoryEditor.delete(cameras);

  expect(library.getCategoryPointCount(UNCATEGORISED.id)).toBe(3);
});

test('a new category starts with the default radius', () => {
  const { settings, categoryEditor } = createLibraryServices(0);
  settings.setState({ defaultRadiusM: 800 });

  expect(categoryEditor.create('Red lights')?.radiusM).toBe(800);
});

test('an addition past the free limit is explained, with an offer to upgrade', () => {
  const services = createLibraryServices(500);

  addPoint(services);

  expect(services.snackbar.getState().message).toEqual({
    text: 'The free version holds 500 points.',
    offersUpgrade: true,
  });
});

describe('an undo that restores many points', () => {
  const POINT_COUNT = 20_000;

  function deleteAllPoints(): CoreServices {
    const services = createLibraryServices(0);
    services.settings.setState({ tier: 'full' });
    addPoints(services, generateCameras(POINT_COUNT));
    services.pointEditor.delete(services.library.getPoints());
    return services;
  }

  test('says so before it starts', () => {
    const { changes, library, snackbar } = deleteAllPoints();

    changes.undo();

    expect(snackbar.getState().message).toEqual({ text: 'Undoing delete…' });
    expect(library.getState().pointCount).toBe(0);
  });

  test('confirms when it has ended', async () => {
    const { changes, library, snackbar } = deleteAllPoints();

    changes.undo();
    await flushPromises();

    expect(snackbar.getState().message).toEqual({ text: 'Undone: delete' });
    expect(library.getState().pointCount).toBe(POINT_COUNT);
  });

  test('ignores a second tap meanwhile', () => {
    const { changes } = deleteAllPoints();
    changes.undo();

    expect(changes.undo()).toBe(false);
  });

  test('does not undo a change that was made meanwhile', async () => {
    const services = deleteAllPoints();

    services.changes.undo();
    addPoint(services);
    await flushPromises();

    expect(services.library.getState().pointCount).toBe(1);
  });
});
