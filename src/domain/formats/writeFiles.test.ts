import * as fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { getNames, readWholeFile } from '../../../test/helpers/pointFiles';
import { completeJob } from '../jobs/job';
import { STRENGTHS, UNCATEGORISED, type Category } from '../model/category';
import { POINT_SOURCES, type Point, type PointContent } from '../model/point';
import { SOUND_IDS } from '../model/sound';
import { writeKml } from './writeKml';
import { writeNativeFile } from './writeNativeFile';

const CAMERAS: Category = { ...UNCATEGORISED, id: 'cameras', name: 'Speed & <red> lights' };

const markup = fc.constantFrom('<b>', '&', '&amp;', '&#60;', ']]>', '<!--', '"', ' @50 ', '\t');
const lineText = fc
  .string({ unit: fc.oneof(markup, fc.string({ unit: 'grapheme', maxLength: 1 })), maxLength: 8 })
  .map((text) => text.trim())
  .filter((text) => text !== '' && text.length <= 60);
const multilineText = fc
  .tuple(lineText, fc.constantFrom('', '\n', '\r\n'), lineText)
  .map((parts) => parts.join(''));
const anyText = fc.string({ unit: 'binary' });

function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  // Adding 0 turns -0 into 0, which neither format distinguishes.
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

function createContentArbitrary(
  name: fc.Arbitrary<string>,
  text: fc.Arbitrary<string>,
): fc.Arbitrary<PointContent> {
  const directionDeg = createNumberArbitrary(0, 359.99);
  const direction = fc.oneof(
    fc.constant({}),
    fc.record({ directionDeg }),
    fc.record({ directionDeg, isBidirectional: fc.constant(true) }),
  );
  const fields = fc.record(
    {
      lat: createNumberArbitrary(-90, 90),
      lon: createNumberArbitrary(-180, 180),
      name,
      note: text,
      extra: text,
      speedLimitKmh: createNumberArbitrary(10, 300),
    },
    { requiredKeys: ['lat', 'lon', 'name'] },
  );
  return fc.tuple(fields, direction).map(([first, second]) => ({ ...first, ...second }));
}

function createPoint(fields: Partial<Point>, sequence = 0): Point {
  const identity = { id: `point-${sequence}`, sequence, categoryId: CAMERAS.id };
  const defaults = {
    lat: 48.1,
    lon: 11.5,
    name: 'Bridge',
    enabled: true,
    createdAt: 1,
    updatedAt: 2,
  };
  return { ...identity, ...defaults, source: 'manual', ...fields };
}

function formatKml(points: readonly Point[]): string {
  return completeJob(writeKml(points, [UNCATEGORISED, CAMERAS])).join('');
}

describe('KML', () => {
  test('export then import returns the content of every point', async () => {
    const property = fc.property(
      fc.array(createContentArbitrary(lineText, multilineText)),
      (contents) => {
        const { points } = readWholeFile('export.kml', formatKml(contents.map(createPoint)));

        expect(points).toEqual(contents.map((content) => ({ ...content, source: 'kml' })));
      },
    );
    await fc.assert(property, { numRuns: 300 });
  });

  test('characters that XML forbids are dropped', () => {
    const text = formatKml([createPoint({ name: 'A\0\x1b\ud800B\uffff 🚗' })]);

    expect(getNames(readWholeFile('export.kml', text))).toEqual(['AB 🚗']);
  });

  test('limits state their unit, so that a British list is not converted twice', () => {
    const text = formatKml([createPoint({ name: 'max @30', speedLimitKmh: 48.28 })]);

    expect(readWholeFile('export.kml', text).hasUnitlessLimits).toBe(false);
  });

  test('each category with points is one folder', () => {
    const categoryIds = [CAMERAS.id, UNCATEGORISED.id, CAMERAS.id];
    const points = categoryIds.map((categoryId, index) =>
      createPoint({ categoryId, name: `P${index}` }),
    );

    const tree: unknown = new XMLParser().parse(formatKml(points));

    const folders = [
      { name: CAMERAS.name, Placemark: [{ name: 'P0' }, { name: 'P2' }] },
      { name: UNCATEGORISED.name, Placemark: { name: 'P1' } },
    ];
    expect(tree).toMatchObject({ kml: { Document: { Folder: folders } } });
  });
});

describe('native file', () => {
  test('export then import is the identity', async () => {
    const settings = fc.record({
      radiusM: fc.integer({ min: 50, max: 5000 }),
      strength: fc.constantFrom(...STRENGTHS),
      soundId: fc.constantFrom(...SOUND_IDS),
      warningTimeS: fc.constantFrom(0, 10, 40),
      speed: createNumberArbitrary(0.5, 2),
      mute: fc.boolean(),
    });
    const state = fc.record({ enabled: fc.boolean(), source: fc.constantFrom(...POINT_SOURCES) });
    const pointFields = fc.array(fc.tuple(createContentArbitrary(anyText, anyText), state));

    const property = fc.property(pointFields, settings, (fields, categorySettings) => {
      const categories = [{ ...CAMERAS, ...categorySettings }, UNCATEGORISED];
      const points = fields.map(([content, other], index) =>
        createPoint({ ...content, ...other }, index),
      );

      const text = completeJob(writeNativeFile(points, categories)).join('');

      expect(readWholeFile('export.json', text).library).toEqual({ categories, points });
    });
    await fc.assert(property, { numRuns: 300 });
  });

  test('a library of several chunks keeps its order', () => {
    const points = Array.from({ length: 3000 }, (_, index) => createPoint({}, index));

    const text = completeJob(writeNativeFile(points, [CAMERAS])).join('');

    expect(readWholeFile('export.json', text).library?.points).toEqual(points);
  });
});
