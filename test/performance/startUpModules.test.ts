import { buildSync, type Metafile } from 'esbuild';
import path from 'node:path';

const ENTRY_PATH = 'index.ts';
const DEFERRED_MODULES = [
  'assets/regions.json',
  'src/domain/formats/readPointFile.ts',
  'src/domain/formats/writeKml.ts',
  'src/features/map/screens/MapScreen.tsx',
  'chardet',
  'fast-xml-parser',
  'fflate',
  'papaparse',
  '@shopify/flash-list',
  '@shopify/react-native-skia',
  'react-native-maps',
  'react-native-pdf',
];

/** Follows `import` statements only: a module behind `import()` or a screen loader waits for its call. */
function listStartUpModules(inputs: Metafile['inputs']): Set<string> {
  const modulePaths = new Set([ENTRY_PATH]);
  for (const modulePath of modulePaths) {
    for (const { kind, path: importedPath } of inputs[modulePath]?.imports ?? []) {
      if (kind === 'import-statement') modulePaths.add(importedPath);
    }
  }
  return modulePaths;
}

const { inputs } = buildSync({
  absWorkingDir: path.join(__dirname, '../..'),
  entryPoints: [ENTRY_PATH],
  bundle: true,
  packages: 'external',
  loader: { '.pdf': 'empty', '.png': 'empty', '.wav': 'empty' },
  metafile: true,
  write: false,
}).metafile;
const appModules = Object.values(inputs).flatMap(({ imports }) => imports.map((item) => item.path));
const startUpModules = listStartUpModules(inputs);

test('start-up evaluates Home', () => {
  expect(startUpModules).toContain('src/features/home/screens/HomeScreen.tsx');
});

test.each(DEFERRED_MODULES)('%s is evaluated on first use, not at start-up', (modulePath) => {
  expect(appModules).toContain(modulePath);
  expect(startUpModules).not.toContain(modulePath);
});
