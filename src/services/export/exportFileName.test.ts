import * as fc from 'fast-check';
import { createExportFileName } from './exportFileName';

const NOW = new Date(2027, 0, 5, 23, 30).getTime();

test.each([
  ['Speed cameras', 'Speed cameras 2027-01-05.kml'],
  ['Łódź 東京 🚦', 'Łódź 東京 🚦 2027-01-05.kml'],
  ['../../A/B: 50%?', 'A B 50 2027-01-05.kml'],
  ['line\nbreak\u0000', 'line break 2027-01-05.kml'],
  ['///', 'Roadcue points 2027-01-05.kml'],
])('names the export of %j "%s"', (title, expected) => {
  expect(createExportFileName(title, 'kml', NOW)).toBe(expected);
});

test('any title gives one visible path segment of at most 255 bytes', async () => {
  const titleArbitrary = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  const property = fc.property(titleArbitrary, (title) => {
    const name = createExportFileName(title, 'json', NOW);

    expect(name).toMatch(/^[^./\\][^/\\]*\.json$/);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
  await fc.assert(property);
});
