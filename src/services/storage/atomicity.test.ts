import { isDeepStrictEqual } from 'node:util';
import { addCategory, addPoints } from '../../../dev/sampleData/addPoints';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import {
  readContent,
  restartServices,
  terminateProcess,
} from '../../../test/helpers/restartServices';
import {
  flushPromises,
  startServices,
  type TestContext,
} from '../../../test/helpers/startServices';
import type { LibraryContent } from './libraryChanges';
import { BATCH_SIZE } from './libraryTables';

interface Scenario {
  /** Resolves the running app, and what a restart on the full tier finds before the operation. */
  prepare(): Promise<{ context: TestContext; before: LibraryContent }>;
  runOperation(context: TestContext): void;
}

async function prepareFullTier(): ReturnType<Scenario['prepare']> {
  const context = await startServices({ tier: 'full' });
  const categoryId = addCategory(context.services, 'Old list').id;
  addPoints(context.services, [{ categoryId }, { categoryId }, { name: 'Marked' }]);
  await context.services.storage.waitUntilIdle();
  return { context, before: readContent(context) };
}

function addUnsavedRecords({ services }: TestContext): void {
  addPoints(services, [{ categoryId: addCategory(services, 'Free list').id }, { name: 'Free' }]);
}

function purchaseFullTier({ services }: TestContext): void {
  void services.entitlement.purchase();
}

const SCENARIOS: Record<string, Scenario> = {
  'an import that replaces the library': {
    prepare: prepareFullTier,
    runOperation({ services: { library, categoryEditor, pointEditor } }) {
      const category = categoryEditor.buildCategory('New list');
      const points = generateCameras(BATCH_SIZE + 1).map((content) =>
        pointEditor.buildPoint({ ...content, categoryId: category.id }),
      );
      library.apply({
        label: 'import',
        points: { before: library.getPoints(), after: points },
        categories: { before: library.getState().categories.slice(0, 1), after: [category] },
      });
    },
  },
  'an edit': {
    prepare: prepareFullTier,
    runOperation({ services: { library, pointEditor } }) {
      const [point] = library.getPoints();
      if (point) pointEditor.update(point, { name: 'Renamed' });
    },
  },
  'a first upgrade': {
    async prepare() {
      const context = await startServices();
      const before = readContent(context);
      addUnsavedRecords(context);
      return { context, before };
    },
    runOperation: purchaseFullTier,
  },
  'an upgrade after a refund': {
    async prepare() {
      const { context, before } = await prepareFullTier();
      context.standIns.billing.setTier('free');
      await flushPromises();
      addUnsavedRecords(context);
      return { context, before };
    },
    runOperation: purchaseFullTier,
  },
};

/** Category and point ids differ between runs, so runs are compared by name. */
function listNames({ points, categories }: LibraryContent): string[] {
  const nameById = new Map(categories.map(({ id, name }) => [id, name]));
  const pointNames = points.map(({ name, categoryId }) => `${nameById.get(categoryId)}/${name}`);
  return [...nameById.values(), ...pointNames];
}

/** Runs the operation, and calls `injectFault` before the statement at `faultIndex`. */
async function runScenario(
  scenario: Scenario,
  faultIndex: number,
  injectFault: () => Promise<void>,
): Promise<{ context: TestContext; before: LibraryContent; statementCount: number }> {
  const { context, before } = await scenario.prepare();
  let statementCount = 0;
  context.standIns.databases.setInterceptor(() =>
    statementCount++ === faultIndex ? injectFault() : undefined,
  );
  scenario.runOperation(context);
  await flushPromises();
  return { context, before, statementCount };
}

const failStatement = (): Promise<void> => Promise.reject(new Error('disk I/O error'));
const blockStatement = (): Promise<void> => new Promise(() => undefined);

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
  let faultIndexes: number[];
  let namesBefore: string[];
  let namesAfter: string[];

  beforeAll(async () => {
    const { context, before, statementCount } = await runScenario(scenario, -1, failStatement);
    faultIndexes = Array.from({ length: statementCount }, (_value, index) => index);
    namesBefore = listNames(before);
    namesAfter = listNames(readContent(context));
  });

  test.each([
    ['an error', failStatement],
    ['process death', blockStatement],
  ])('is all or nothing with %s at any statement', async (_fault, injectFault) => {
    const states = new Set<string>();
    for (const faultIndex of faultIndexes) {
      const { context } = await runScenario(scenario, faultIndex, injectFault);
      const standIns = terminateProcess(context);
      const names = listNames(readContent(await startServices({ standIns })));
      if (isDeepStrictEqual(names, namesBefore)) states.add('before');
      else if (!isDeepStrictEqual(names, namesAfter)) states.add(`partial at ${faultIndex}`);
    }

    expect(namesAfter).not.toEqual(namesBefore);
    expect(Array.from(states)).toEqual(['before']);
  });

  test('is complete after the automatic retry of an error at any statement', async () => {
    for (const faultIndex of faultIndexes) {
      const { context } = await runScenario(scenario, faultIndex, failStatement);
      context.standIns.clock.advance(5000);

      expect(listNames(readContent(await restartServices(context)))).toEqual(namesAfter);
    }
  });
});
