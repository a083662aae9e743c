import { getNames, readWholeFile } from '../../../../test/helpers/pointFiles';

const BRIDGE = { lon: 11.5, lat: 48.1, name: 'Bridge', source: 'txt' };

describe('lists pasted together', () => {
  const FIRST_LIST = 'lon,lat,name\n11.5,48.1,Bridge\n';

  test.each([
    ['the same header', `${FIRST_LIST}lon,lat,name\n11.6,48.2,Gate`],
    ['exchanged coordinates', `${FIRST_LIST}lat,lon,name\n48.2,11.6,Gate`],
    ['the name first', `${FIRST_LIST}Name,Latitude,Longitude\nGate,48.2,11.6`],
    ['more columns', `${FIRST_LIST}name,note,lat,lon\nGate,,48.2,11.6`],
    ['its header in a comment', `${FIRST_LIST}# lat, lon, name\n48.2,11.6,Gate`],
    ['the only header', '11.5,48.1,Bridge\nname,lat,lon\nGate,48.2,11.6'],
  ])('a second list with %s is read by its own columns', (_layout, text) => {
    expect(readWholeFile('list.csv', text)).toMatchObject({
      points: [BRIDGE, { lon: 11.6, lat: 48.2, name: 'Gate' }],
      skippedCount: 0,
    });
  });

  test('a second header is found wherever the chunks of a long file end', () => {
    const rowCounts = Array.from({ length: 20 }, (_, index) => 950 + index);

    const lastPoints = rowCounts.map((rowCount) => {
      const text = `${'11.5,48.1,Bridge\n'.repeat(rowCount)}lat,lon,name\n48.1,11.5,Bridge`;
      return readWholeFile('list.csv', text).points[rowCount];
    });

    expect(lastPoints).toEqual(rowCounts.map(() => BRIDGE));
  });

  test('a repeated header keeps the chosen columns', () => {
    const list = 'lon,lat,name,road\n11.5,48.1,Camera,Bridge\n';

    const file = readWholeFile('list.csv', list + list, { columns: { lon: 0, lat: 1, name: 3 } });

    expect(getNames(file)).toEqual(['Bridge', 'Bridge']);
  });

  test('a faulty row with compass points is not taken for a header', () => {
    const text = `${FIRST_LIST},,North,East\n11.5,48.1,Bridge`;

    expect(readWholeFile('list.csv', text)).toMatchObject({
      points: [BRIDGE, BRIDGE],
      skippedRows: [{ row: 3, reason: 'longitude missing' }],
    });
  });
});
