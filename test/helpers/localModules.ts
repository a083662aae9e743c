import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** What Expo's autolinking would add to the native project for `modules/<packageName>`. */
export function resolveModule(packageName: string, platform: 'android' | 'apple'): unknown {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.find((module) => module.packageName === packageName);
}

/** The first group of each match of `pattern` in the file at `projectPath`. */
export function findCaptures(projectPath: string, pattern: RegExp): (string | undefined)[] {
  const source = readFileSync(path.join(PROJECT_DIRECTORY, projectPath), 'utf8');
  return Array.from(source.matchAll(pattern), (match) => match[1]);
}
