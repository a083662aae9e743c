import { readInputFile } from './runCommand';

test('a missing file is reported by its path', () => {
  expect(() => readInputFile('missing.csv')).toThrow('The file "missing.csv" does not exist.');
});

test('a directory is reported as not being a file', () => {
  expect(() => readInputFile(__dirname)).toThrow('is a directory, not a file.');
});
