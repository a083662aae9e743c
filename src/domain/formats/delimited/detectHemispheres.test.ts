import { getNames, readWholeFile } from '../../../../test/helpers/pointFiles';

describe('hemisphere columns', () => {
  test.each([
    ['after each coordinate', 'Latitude,N/S,Longitude,E/W,Name\n33.4,S,70.6,W,Gate'],
    ['before each coordinate', 'ns,lat,ew,lon,name\nS,33.4,W,70.6,Gate'],
    ['in words', 'lat;lon;a;b;name\n33,4;70,6;South;West;Gate'],
    ['without a header', '70.6,33.4,Gate,s,w'],
  ])('%s give the signs', (_layout, text) => {
    expect(readWholeFile('list.csv', text).points).toEqual([
      { lat: -33.4, lon: -70.6, name: 'Gate', source: 'txt' },
    ]);
  });

  test('a hemisphere that first occurs far into the file gives its sign', () => {
    const text = `lat,N/S,lon,E/W\n${'51.5,N,0.1,E\n'.repeat(2000)}51.6,N,0.2,W`;

    expect(readWholeFile('list.csv', text).points.slice(-2)).toMatchObject([
      { lat: 51.5, lon: 0.1 },
      { lat: 51.6, lon: -0.2 },
    ]);
  });

  test('one faulty cell leaves the signs of the other rows intact', () => {
    const text = 'lat,lon,a,b\n33.4,70.6,S,W\n33.5,70.7,S,W\n33.6,70.8,?,?';

    expect(readWholeFile('list.csv', text).points[0]).toMatchObject({ lat: -33.4, lon: -70.6 });
  });

  test('a single column counts when its header names it', () => {
    const { points } = readWholeFile('list.csv', 'lat,lon,E/W\n52.5,1.9,W');

    expect(points).toMatchObject([{ lat: 52.5, lon: -1.9 }]);
  });

  test('the signs stay with their axes when the coordinates are swapped', () => {
    const { points } = readWholeFile('list.csv', '40.7,74.1,N,W', { swapCoordinates: true });

    expect(points).toMatchObject([{ lat: 40.7, lon: -74.1 }]);
  });

  test('a hemisphere is not taken for the name', () => {
    expect(getNames(readWholeFile('list.csv', '74.1,40.7,W,N'))).toEqual(['Unnamed point']);
  });

  test.each([
    ['in a single column', 'lat,lon,name,approach\n48.1,11.5,Gate,S', 11.5],
    ['beside signed coordinates', 'lat,lon,name,street,avenue\n48.1,-11.5,Gate,S,W', -11.5],
  ])('directions of travel %s give no sign', (_layout, text, lon) => {
    expect(readWholeFile('list.csv', text).points).toMatchObject([{ lat: 48.1, lon }]);
  });
});
