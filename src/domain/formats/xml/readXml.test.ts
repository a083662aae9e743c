import { getNames, readWholeFile, type WholeFile } from '../../../../test/helpers/pointFiles';

const POINT = '<Point><coordinates>11.5,48.1,0</coordinates></Point>';

function readGpx(body: string): WholeFile {
  return readWholeFile('list.gpx', `<?xml version="1.0"?>\n<gpx>${body}</gpx>`);
}

function readKml(body: string): WholeFile {
  return readWholeFile('list.kml', `<kml><Document>${body}</Document></kml>`);
}

function createPlacemark(name: string, content = POINT): string {
  return `<Placemark><name>${name}</name>${content}</Placemark>`;
}

describe('GPX', () => {
  test.each([
    ['01', '01'],
    ['A &amp;lt; B', 'A &lt; B'],
    ['&#x1F697; &quot;Gr&#252;n&apos;', '🚗 "Grün\''],
    ['Exit <![CDATA[<3> &amp; </wpt>]]> east', 'Exit <3> &amp; </wpt> east'],
    ['North<!-- </name> --> gate', 'North gate'],
    ['\n  Two\r\nlines ', 'Two lines'],
  ])('the name %j reads as %j', (markup, name) => {
    expect(getNames(readGpx(`<wpt lat="1" lon="2"><name>${markup}</name></wpt>`))).toEqual([name]);
  });

  test('a waypoint may be an empty element with single-quoted attributes on several lines', () => {
    expect(readGpx("<wpt\n lon = '11.5'\n lat='48.1' />").points).toMatchObject([
      { lon: 11.5, lat: 48.1 },
    ]);
  });

  test('the description is the note, and a different comment the extra', () => {
    const { points } = readGpx('<wpt lat="1" lon="2"><cmt>Fixed</cmt><desc>North</desc></wpt>');

    expect(points).toMatchObject([{ note: 'North', extra: 'Fixed' }]);
  });

  test.each([
    ['nested', '<extensions><name>Other</name></extensions>'],
    ['foreign', '<x:name>Other</x:name>'],
  ])('a %s name element is not the name', (_kind, markup) => {
    const body = `<wpt lat="1" lon="2"><name>Gate</name>${markup}</wpt>`;

    expect(getNames(readGpx(body))).toEqual(['Gate']);
  });

  test('plain and escaped names stay with their waypoints across chunks', () => {
    const names = Array.from({ length: 1000 }, (_, index) => `${index}${index % 3 ? '' : ' &'}`);
    const waypoints = names.map(
      (name) => `<wpt lat="1" lon="2"><name>${name.replace('&', '&amp;')}</name></wpt>`,
    );

    expect(getNames(readGpx(waypoints.join('')))).toEqual(names);
  });

  test('a waypoint without a latitude is skipped with its ordinal', () => {
    expect(readGpx('<wpt lat="1" lon="2"/><wpt lon="2"/>').skippedRows).toEqual([
      { row: 2, reason: 'latitude missing' },
    ]);
  });

  test('a file with only a route says so', () => {
    expect(readGpx('<rte><rtept lat="1" lon="2"/></rte>').emptyReason).toMatch(/route or a track/);
  });
});

describe('KML', () => {
  test('placemarks keep their document order around folders', () => {
    const body = `${createPlacemark('A')}<Folder>${createPlacemark('B')}</Folder>${createPlacemark('C')}`;

    expect(getNames(readKml(body))).toEqual(['A', 'B', 'C']);
  });

  test('a placemark counts once, by its first valid point', () => {
    const line = '<LineString><coordinates>1,2 3,4</coordinates></LineString>';
    const invalidPoint = '<Point><coordinates>1,95</coordinates></Point>';
    const geometry = `<MultiGeometry>${line}${invalidPoint}${POINT}${POINT}</MultiGeometry>`;

    expect(readKml(createPlacemark('A', geometry)).points).toMatchObject([
      { lon: 11.5, lat: 48.1 },
    ]);
  });

  test.each([' 11.5 ,\n 48.1 ', '11.5,48.1 11.6,48.2', '11,5,48,1,0'])(
    'the coordinates %j are longitude 11.5 and latitude 48.1',
    (text) => {
      const placemark = createPlacemark('A', `<Point><coordinates>${text}</coordinates></Point>`);

      expect(readKml(placemark).points).toMatchObject([{ lon: 11.5, lat: 48.1 }]);
    },
  );

  test('unescaped HTML in a description leaves its text as the note', () => {
    const placemark = createPlacemark(
      'A',
      `<description><b>Fixed</b> <i>50</i></description>${POINT}`,
    );

    expect(readKml(placemark).points[0]?.note).toBe('Fixed 50');
  });

  test('schema data gives the limit, the direction and the extra', () => {
    const fields = Object.entries({ maxspeed: 70, heading: 90, operator: 'City' })
      .map(([name, value]) => `<SimpleData name="${name}">${value}</SimpleData>`)
      .join('');
    const data = `<ExtendedData><SchemaData>${fields}</SchemaData></ExtendedData>`;

    expect(readKml(createPlacemark('A', data + POINT)).points).toMatchObject([
      { speedLimitKmh: 70, directionDeg: 90, extra: 'City' },
    ]);
  });

  test('a placemark without a point is skipped', () => {
    expect(readKml(createPlacemark('A', '')).skippedRows).toEqual([
      { row: 1, reason: 'placemark without a point' },
    ]);
  });

  test('a file with only a network link says so', () => {
    expect(readKml('<NetworkLink/>').emptyReason).toMatch(/links to a map on the internet/);
  });
});

describe('malformed XML', () => {
  test.each([
    ['a missing root end tag', '<gpx><wpt lat="1" lon="2"/>', /cut off/],
    ['a cut inside a tag', '<gpx><wpt lat="1', /cut off/],
    ['an unclosed element', '<gpx>\n<wpt><name>A</wpt></gpx>', /line 2: <name> is not closed/],
    ['a bare "<"', '<gpx><wpt><name>A < B</name></wpt></gpx>', /line 1: a “<” starts no valid/],
    ['a custom entity', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', /own XML entities/],
    ['101 levels', `<gpx>${'<a>'.repeat(100)}`, /limit of 100 levels/],
  ])('%s is refused with its cause', (_fault, text, message) => {
    expect(() => readWholeFile('list.gpx', text)).toThrow(message);
  });

  test('100 levels are accepted', () => {
    const body = `${'<a>'.repeat(98)}<wpt lat="1" lon="2"/>${'</a>'.repeat(98)}`;

    expect(readGpx(body).pointCount).toBe(1);
  });
});
