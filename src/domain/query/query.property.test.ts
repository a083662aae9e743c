import * as fc from 'fast-check';
import { buildQueryPoints, QUERY_CATEGORIES, runQuery } from '../../../test/helpers/queryFixtures';
import { computeDistanceM } from '../geo/coordinates';
import type { Point } from '../model/point';
import { joinClause } from './clauses';
import { QueryError } from './QueryError';

/** A query's text with an evaluator that shares no code with the compiler. */
interface Model {
  readonly text: string;
  /** 1 for `or`, 2 for `and`, 3 for anything that needs no parentheses. */
  readonly precedence: number;
  readonly evaluate: (point: Point, points: readonly Point[]) => boolean;
}

const POSITION = { lat: 1, lon: 1 };
const COMPARISONS = {
  '<': (left: number, right: number) => left < right,
  '<=': (left: number, right: number) => left <= right,
  '>': (left: number, right: number) => left > right,
  '>=': (left: number, right: number) => left >= right,
  '=': (left: number, right: number) => left === right,
  '!=': (left: number, right: number) => left !== right,
};

const degrees = fc.integer({ min: -2, max: 2 });
const pointsArbitrary = fc
  .array(
    fc.record({
      lat: degrees,
      lon: degrees,
      name: fc.constantFrom('Liège', 'liege ring', 'A13', 'Ring'),
      categoryId: fc.constantFrom(...QUERY_CATEGORIES.map(({ id }) => id)),
      speedLimitKmh: fc.constantFrom(undefined, 48.28, 50, 80),
    }),
    { minLength: 10, maxLength: 30 },
  )
  .map(buildQueryPoints);

function createTerm(text: string, evaluate: Model['evaluate']): Model {
  return { text, precedence: 3, evaluate };
}

function createNumberTerms(
  field: string,
  values: fc.Arbitrary<number>,
  getValue: (point: Point) => number,
): fc.Arbitrary<Model> {
  return fc
    .tuple(fc.constantFrom(...Object.entries(COMPARISONS)), values)
    .map(([[operator, compare], value]) =>
      createTerm(`${field} ${operator} ${value}`, (point) => compare(getValue(point), value)),
    );
}

function createTextTerms(field: string, getText: (point: Point) => string): fc.Arbitrary<Model> {
  const normalize = (text: string): string => text.toLowerCase().replace(/[éè]/g, 'e');
  const values = fc.constantFrom('LIÈGE', 'ring', 'a1', 'peages', 'Red lights', 'e');
  return fc.tuple(fc.constantFrom('=', '!=', '~'), values).map(([operator, value]) =>
    createTerm(`${field}${operator}“${value}”`, (point) => {
      const actual = normalize(getText(point));
      if (operator === '~') return actual.includes(normalize(value));
      return (actual === normalize(value)) === (operator === '=');
    }),
  );
}

const termArbitrary = fc.oneof(
  createNumberTerms('lat', degrees, ({ lat }) => lat),
  createNumberTerms('LON', degrees, ({ lon }) => lon),
  createNumberTerms('limit', fc.constantFrom(48, 50, 60), (point) =>
    Math.round(point.speedLimitKmh ?? NaN),
  ),
  createNumberTerms('dist(gps)', fc.nat(400_000), (point) => computeDistanceM(POSITION, point)),
  createTextTerms('name', ({ name }) => name),
  createTextTerms(
    'category',
    (point) => QUERY_CATEGORIES.find(({ id }) => id === point.categoryId)?.name ?? '',
  ),
  fc.tuple(degrees, degrees, degrees).map(([s, w, e]) =>
    createTerm(`bbox(${s},${w},${s + 2},${e})`, ({ lat, lon }) => {
      const isInLongitudes = (lon - w + 360) % 360 <= (e - w + 360) % 360;
      return lat >= s && lat <= s + 2 && isInLongitudes;
    }),
  ),
  // The points lie on whole degrees, so a duplicate is at exactly the same position.
  fc.constant(
    createTerm(
      'dup(10)',
      (point, points) =>
        point !== points.find(({ lat, lon }) => lat === point.lat && lon === point.lon),
    ),
  ),
);

function encloseBelow(precedence: number, model: Model): string {
  return model.precedence < precedence ? `(${model.text})` : model.text;
}

const { expression } = fc.letrec<{ expression: Model }>((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    termArbitrary,
    tie('expression').map((operand) =>
      createTerm(`not ${encloseBelow(3, operand)}`, (...args) => !operand.evaluate(...args)),
    ),
    fc.tuple(tie('expression'), tie('expression')).map<Model>(([left, right]) => ({
      text: `${encloseBelow(2, left)} and ${encloseBelow(2, right)}`,
      precedence: 2,
      evaluate: (...args) => left.evaluate(...args) && right.evaluate(...args),
    })),
    fc.tuple(tie('expression'), tie('expression')).map<Model>(([left, right]) => ({
      text: `${left.text} Or ${right.text}`,
      precedence: 1,
      evaluate: (...args) => left.evaluate(...args) || right.evaluate(...args),
    })),
  ),
}));

test('a random query agrees with a naive evaluator', async () => {
  const property = fc.property(expression, pointsArbitrary, ({ text, evaluate }, points) => {
    expect(runQuery(text, points, POSITION)).toEqual(
      points.filter((point) => evaluate(point, points)),
    );
  });
  await fc.assert(property, { numRuns: 1000 });
});

test('a joined clause narrows a random query by exactly that clause', async () => {
  const property = fc.property(expression, pointsArbitrary, ({ text }, points) => {
    fc.pre(!text.includes('bbox'));
    const expectedPoints = runQuery(text, points, POSITION).filter(({ lat }) => lat >= 0);
    expect(runQuery(joinClause(text, 'bbox(0,-180,90,180)'), points, POSITION)).toEqual(
      expectedPoints,
    );
  });
  await fc.assert(property, { numRuns: 300 });
});

test('random text gives a result or an error with a position inside the text', async () => {
  const points = buildQueryPoints([{}, {}]);
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'lat name limit dist gps bbox dup and or not constructor 5 -1.5 km'.split(' '),
    ),
    fc.constantFrom(...'( ) , < >= = != ! ~ " “ ’'.split(' '), ' ', ' '),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const property = fc.property(
    fc.array(fragment),
    fc.constantFrom('', ' '),
    (fragments, delimiter) => {
      const text = fragments.join(delimiter);
      try {
        expect(points).toEqual(expect.arrayContaining(runQuery(text, points, POSITION)));
      } catch (error) {
        if (!(error instanceof QueryError)) throw error;
        expect(error.message).toContain(`at position ${error.position}.`);
        expect(error.span.start).toBeLessThanOrEqual(error.span.end);
        expect(error.span.end).toBeLessThanOrEqual(text.length);
      }
    },
  );
  await fc.assert(property, { numRuns: 5000 });
});
