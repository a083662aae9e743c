import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'];
// Source map paths start at the repository root, with a slash.
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exitCode = runExpo(
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    { EXPO_OFFLINE: '1' },
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const [bundleFile] = globSync(`_expo/static/js/${platform}/*.hbc`, { cwd: outputDirectory });
  if (!bundleFile) throw new Error(`expo export wrote no ${platform} bundle`);
  const bundlePath = path.join(outputDirectory, bundleFile);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  // If the form of the paths changed, the search below would pass without checking anything.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB, ${sources.length} modules, none of them development code`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'roadcue-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
