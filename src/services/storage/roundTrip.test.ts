import * as fc from 'fast-check';
import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { readContent, restartServices } from '../../../test/helpers/restartServices';
import { startServices } from '../../../test/helpers/startServices';
import type { Category } from '../../domain/model/category';
import type { Point } from '../../domain/model/point';
import { BATCH_SIZE } from './libraryTables';

const SPECIAL_FRAGMENTS = ['\0', '\ud83d', '\ude00', '📷', '"', '\\', '\u2028', "'); DROP TABLE"];

const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ unit: 'binary' })),
  maxLength: 6,
});

/** Adding 0 turns -0 into 0, which is how JSON stores it. */
function createDoubleArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

const pointArbitrary = fc.record<Required<Omit<Point, 'id' | 'sequence' | 'categoryId'>>>(
  {
    lat: createDoubleArbitrary(-90, 90),
    lon: createDoubleArbitrary(-180, 180),
    name: textArbitrary,
    note: textArbitrary,
    extra: textArbitrary,
    speedLimitKmh: createDoubleArbitrary(10, 300),
    directionDeg: createDoubleArbitrary(0, 359),
    isBidirectional: fc.boolean(),
    enabled: fc.boolean(),
    source: fc.constantFrom('gpx', 'manual'),
    createdAt: fc.maxSafeNat(),
    updatedAt: fc.maxSafeNat(),
    listValues: textArbitrary.map((name) => ({ name, speedLimitKmh: null })),
  },
  { requiredKeys: [] },
);

const EDITED_CATEGORY_FIELDS: Omit<Category, 'id' | 'name'> = {
  color: '#06B6D4',
  icon: 'train',
  enabled: false,
  mode: 'distance',
  radiusM: 1234,
  strength: 5,
  warningTimeS: 25,
  matchDirection: true,
  soundId: 'bell',
  loop: true,
  speed: 0.1 + 0.7,
  speak: true,
  vibrate: false,
  mute: true,
};

test('every field of a point and a category is the same after a restart', async () => {
  await fc.assert(
    fc.property(fc.array(pointArbitrary), textArbitrary, async (fieldsList, name) => {
      const context = await startServices({ tier: 'full' });
      const categoryId = addCategory(context.services, `x${name}`, EDITED_CATEGORY_FIELDS).id;
      addPoints(
        context.services,
        fieldsList.map((fields) => ({ ...fields, categoryId })),
      );

      expect(readContent(await restartServices(context))).toStrictEqual(readContent(context));
    }),
  );
});

test('a library of several pages keeps its order and is searchable after a restart', async () => {
  const context = await startServices({ tier: 'full' });
  const points = addPoints(context.services, generateCameras(BATCH_SIZE * 2 + 1));

  const { library } = (await restartServices(context)).services;

  expect(library.getPoints()).toEqual(points);
  expect(library.getGrid().findInBounds({ s: -90, w: -180, n: 90, e: 180 })).toHaveLength(
    points.length,
  );
});

test('a restart finds the result of any series of edits, undos and redos', async () => {
  const actions = ['add', 'delete', 'move', 'addCategory', 'deleteCategory', 'undo', 'redo'];
  const stepArbitrary = fc.tuple(fc.constantFrom(...actions), fc.boolean());
  await fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
      const context = await startServices({ tier: 'full' });
      const { library, changes, pointEditor, categoryEditor, storage } = context.services;

      for (const [index, [action, isDiskFull]] of steps.entries()) {
        context.standIns.databases.setDiskFull(isDiskFull);
        const [point] = library.getPoints();
        const { categories } = library.getState();
        const category = categories.length > 1 ? categories[0] : undefined;
        if (action === 'add')
          addPoints(context.services, [category ? { categoryId: category.id } : {}]);
        if (action === 'delete' && point) pointEditor.delete([point]);
        if (action === 'move' && point) pointEditor.move(point, { lat: index, lon: 1 });
        if (action === 'addCategory') categoryEditor.create(`Category ${index}`);
        if (action === 'deleteCategory' && category) await categoryEditor.delete(category);
        if (action === 'undo') changes.undo();
        if (action === 'redo') changes.redo();
        await storage.waitUntilIdle();
      }
      context.standIns.databases.setDiskFull(false);
      storage.retry();

      expect(readContent(await restartServices(context))).toEqual(readContent(context));
    }),
  );
});
