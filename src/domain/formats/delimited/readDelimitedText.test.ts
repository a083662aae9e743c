import * as fc from 'fast-check';
import Papa from 'papaparse';
import { getNames, readWholeFile } from '../../../../test/helpers/pointFiles';
import { DELIMITERS } from './splitRows';

const BRIDGE = { lon: 11.5, lat: 48.1, name: 'Bridge', source: 'txt' };

describe('the same row in different layouts', () => {
  test.each([
    ['pipes', '11.5|48.1|Bridge'],
    ['tabs', '11.5\t48.1\tBridge\n'],
    ['semicolons and decimal commas', '11,5;48,1;Bridge'],
    ['quoted decimal commas', '"11,5","48,1",Bridge'],
    ['padding and quotes', '  11.5,  48.1, "Bridge" \r\r\n'],
    ['a stated delimiter', 'sep=;\r\n11,5;48,1;Bridge\r\n'],
    ['carriage returns only', 'lon,lat,name\r11.5,48.1,Bridge\r'],
    ['a header with latitude first', 'Name,Latitude,Longitude\nBridge,48.1,11.5'],
    ['a header with units', 'Latitude (deg),Longitude (deg),Title\n48.1,11.5,Bridge'],
    ['a German header', 'Breitengrad;Längengrad;Bezeichnung\n48,1;11,5;Bridge'],
    ['a header of joined words', 'gpslat,gpslon,name\n48.1,11.5,Bridge'],
    ['a header with digits', 'LATITUDE84,LONGITUDE84,NAME\n48.1,11.5,Bridge'],
    ['a header of compass points', 'North,East,Name\n48.1,11.5,Bridge'],
    ['a Czech header', 'Název;Zeměpisná šířka;Zeměpisná délka\nBridge;48,1;11,5'],
    ['a Ukrainian header', 'Назва;Широта;Довгота\nBridge;48,1;11,5'],
    ['a header with an unknown name column', 'lat,lon,camera\n48.1,11.5,Bridge'],
    ['a header in an unknown language', 'pituus,leveys,nimi\n11.5,48.1,Bridge'],
    ['a header in a comment', '# Columns: lat, lon, name\n48.1,11.5,Bridge'],
    ['an empty first column', ',11.5,48.1,Bridge'],
    ['NUL padding', '11.5|48.1|Bridge\0\0'],
  ])('%s', (_layout, text) => {
    const { points, skippedCount } = readWholeFile('list.csv', text);

    expect({ points, skippedCount }).toEqual({ points: [BRIDGE], skippedCount: 0 });
  });

  test.each([
    ['a comment about coordinates', '# Sorted by latitude, then longitude\n11.5,48.1,Bridge'],
    ['a title about coordinates', 'By latitude, longitude\nlon,lat,name\n11.5,48.1,Bridge'],
    ['a title with two decimals', 'Version;1,2;Month;01.2026\nlat;lon;name\n48,1;11,5;Bridge'],
    ['a comment that starts with the delimiter', '; lon; lat; name\n11.5;48.1;Bridge'],
    ['a long licence', `${'# licence\n'.repeat(300)}lat;lon;name\n48,1;11,5;Bridge`],
  ])('below %s', (_layout, text) => {
    expect(readWholeFile('list.csv', text).points).toEqual([BRIDGE]);
  });
});

test('whole degrees are coordinates in a file without a header', () => {
  expect(readWholeFile('list.txt', '11|48|Bridge').points).toMatchObject([{ lon: 11, lat: 48 }]);
});

test('the German words for length and width yield to columns that name the coordinates', () => {
  const { points } = readWholeFile('list.csv', 'Länge;Breite;GPS Lat;GPS Lon\n3,5;2,5;48,1;11,5');

  expect(points).toMatchObject([{ lon: 11.5, lat: 48.1 }]);
});

describe('skipped rows', () => {
  test.each([
    ['11.6|95|North', 'latitude out of range'],
    ['181|48.2|East', 'longitude out of range'],
    ['11.6||Empty', 'latitude missing'],
    ['2018-03-01|48.2|Date', 'longitude is not a number'],
    ['11.6|NaN|Fault', 'latitude is not a number'],
    ['0x10|48.2|Hex', 'longitude is not a number'],
    ['# 11.6|48.2|Removed', 'comment'],
    [' | ', 'blank row'],
  ])('"%s" is skipped as "%s"', (row, reason) => {
    const { skippedRows } = readWholeFile('list.txt', `11.5|48.1|Bridge\n${row}\n`);

    expect(skippedRows).toEqual([{ row: 2, reason }]);
  });

  test('a title is reported as text above the header', () => {
    const { skippedRows } = readWholeFile('list.csv', 'Spring list\nlon,lat\n11.5,48.1');

    expect(skippedRows).toEqual([{ row: 1, reason: 'text above the header' }]);
  });

  test('a row shifted by an unquoted comma is not read from the wrong columns', () => {
    const text = 'name,id,lat,lon\nBridge,6,48.1,11.5\nMain St, east,7,48.2,11.6';

    expect(readWholeFile('list.csv', text).skippedRows).toEqual([
      { row: 3, reason: 'more columns than the header' },
    ]);
  });

  test('all are counted, and the first 1,000 are listed', () => {
    const { skippedCount, skippedRows } = readWholeFile('list.txt', '11.5|95|x\n'.repeat(5000));

    expect([skippedCount, skippedRows.length]).toEqual([5000, 1000]);
  });
});

describe('ambiguous files give no points and say why', () => {
  test.each([
    ['an identifier before the coordinates', '7,48.1,11.5\n8,48.2,11.6', /Choose the longitude/],
    ['unquoted decimal commas', '11,5,48,1,Bridge', /both the columns and the decimals/],
    ['decimal commas under a header', 'lon,lat,name\n11,5,48,1,Bridge', /and the decimals/],
    ['a UTM zone in the second column', 'No,Zone,E,N\n1,44,413954,2809536', /Choose the longitude/],
    ['a position in one cell', 'id;limit;geo_point_2d\n1;50;48.1,11.5', /share one column/],
    ['a position in one cell, without a header', '1,50,"(48.1, 11.5)"', /share one column/],
    ['a Google My Maps table', 'WKT,name\n"POINT (11.5 48.1)",Bridge', /share one column/],
    ['latitude first, west of 90°', '37.4,-122.1,Gate', /wrong way round/],
    ['projected metres', 'x,y\n288075.46,4601625.06', /projected metres/],
    ['degrees and minutes', 'lat;lon\n48°06′N;11°30′E', /decimal degrees/],
  ])('%s', (_layout, text, reason) => {
    const { points, emptyReason } = readWholeFile('list.csv', text);

    expect(points).toEqual([]);
    expect(emptyReason).toMatch(reason);
  });
});

describe('choices in the preview', () => {
  test('chosen columns resolve an ambiguous file', () => {
    const { points } = readWholeFile('list.csv', 'Bridge,48.1,11.5', {
      columns: { lon: 2, lat: 1, name: 0 },
    });

    expect(points).toEqual([BRIDGE]);
  });

  test('choosing the name column keeps the detected limit column', () => {
    const text = 'lon,lat,maxspeed,road\n11.5,48.1,50,Bridge';

    const { points } = readWholeFile('list.csv', text, { columns: { lon: 0, lat: 1, name: 3 } });

    expect(points).toEqual([{ ...BRIDGE, speedLimitKmh: 50 }]);
  });

  test('coordinates are swapped before their ranges are checked', () => {
    const { points } = readWholeFile('list.csv', '37.4,-122.1,Gate', { swapCoordinates: true });

    expect(points).toMatchObject([{ lat: 37.4, lon: -122.1 }]);
  });

  test('the table describes each column with its header and a sample', () => {
    const { table } = readWholeFile('list.csv', 'Name,Lat,Lon\n,48.1,11.5\nGate,48.2,11.6');

    expect(table).toEqual({
      columns: { lon: 2, lat: 1, name: 0 },
      headerNames: ['Name', 'Lat', 'Lon'],
      sampleCells: ['Gate', '48.1', '11.5'],
    });
  });
});

describe('text fields', () => {
  test('a description is the note, and other columns are the extra', () => {
    const text = 'id,lon,lat,name,description,type\n7,11.5,48.1,Bridge,North side,fixed';

    expect(readWholeFile('list.csv', text).points).toEqual([
      { ...BRIDGE, note: 'North side', extra: '7|fixed' },
    ]);
  });

  test('a name past 120 characters is cut between characters and kept whole in the note', () => {
    const name = `${'a'.repeat(119)}🚗 exit`;

    expect(readWholeFile('list.txt', `11.5|48.1|${name}`).points).toMatchObject([
      { name: 'a'.repeat(119), note: name },
    ]);
  });

  test('a missing name is generated', () => {
    expect(getNames(readWholeFile('list.txt', '11.5|48.1'))).toEqual(['Unnamed point']);
  });

  test.each([
    ['"Bridge"', 'Bridge'],
    ['"Bridge, north"', 'Bridge, north'],
    ['"The ""Big"" one"', 'The "Big" one'],
    ['The "Big" one', 'The "Big" one'],
  ])('the cell %s gives the name %s', (cell, name) => {
    expect(getNames(readWholeFile('list.csv', `11.5,48.1,${cell},"fixed"`))).toEqual([name]);
  });

  test('an unmatched quote does not consume the next rows', () => {
    const text = '1.5,2.5,"Big" junction\n1.6,2.6,"Open\n1.7,2.7,"Last"';

    expect(getNames(readWholeFile('list.csv', text))).toEqual(['"Big" junction', '"Open', 'Last']);
  });

  test('quoted notes keep their text, wherever the chunks of a long file end', async () => {
    const note = fc.string({ unit: fc.constantFrom('a', ' ', '"', '\n', ...DELIMITERS) });
    const property = fc.property(
      fc.array(note, { minLength: 1 }),
      fc.constantFrom(...DELIMITERS),
      (notes, delimiter) => {
        const allNotes = new Array<string[]>(Math.ceil(2000 / notes.length)).fill(notes).flat();
        const data = allNotes.map((text) => ['11.5', '48.1', 'Bridge', text]);
        const text = Papa.unparse({ fields: ['lon', 'lat', 'name', 'note'], data }, { delimiter });

        const { points } = readWholeFile('list.csv', text);

        expect(points.map((point) => point.note ?? '')).toEqual(
          allNotes.map((cell) => cell.trim()),
        );
      },
    );
    await fc.assert(property, { numRuns: 40 });
  });
});
