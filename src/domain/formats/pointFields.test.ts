import { readWholeFile } from '../../../test/helpers/pointFiles';

describe('speed limits', () => {
  test.each([
    ['max @50', 50],
    ['max@130', 130],
    ['@70 A1 north', 70],
    ['School @20mph', 32.19],
    ['Camera @5', undefined],
    ['Main St@42 Ave', undefined],
    ['Meet @10:30', undefined],
    ['info@50.example', undefined],
  ])('the name "%s" gives %s', (name, expectedLimit) => {
    const { points } = readWholeFile('list.txt', `11.5|48.1|${name}`);

    expect(points.map((point) => point.speedLimitKmh)).toEqual([expectedLimit]);
  });

  describe.each([
    ['maxspeed', '50', 50, true],
    ['Speed limit (km/h)', '50', 50, false],
    ['speed_mph', '30', 48.28, false],
    ['SpeedLimit', '30 mph', 48.28, false],
    ['vitesse_vehicules_legers_kmh', '80', 80, false],
    ['vitesse_poids_lourds_kmh', '80', undefined, false],
    ['SPEED', '5', undefined, false],
    ['SPEED', '999', undefined, false],
  ])('the column "%s" with "%s"', (header, cell, expectedLimit, isUnitless) => {
    const text = `lon,lat,${header}\n11.5,48.1,${cell}`;

    test(`gives the limit ${String(expectedLimit)}`, () => {
      const { points } = readWholeFile('list.csv', text);

      expect(points.map((point) => point.speedLimitKmh)).toEqual([expectedLimit]);
    });

    test(`${isUnitless ? 'needs' : 'does not need'} a choice of unit`, () => {
      expect(readWholeFile('list.csv', text).hasUnitlessLimits).toBe(isUnitless);
    });
  });

  test('bare limits are km/h in a file that marks others as mph', () => {
    const text = 'lon,lat,maxspeed\n-7.3,55.1,30 mph\n-7.4,55.1,50';

    expect(readWholeFile('list.csv', text).hasUnitlessLimits).toBe(false);
  });

  test('a limit cell that is no speed is kept in the extra', () => {
    const { points } = readWholeFile('list.csv', 'lon,lat,maxspeed\n11.5,48.1,signals');

    expect(points[0]?.extra).toBe('signals');
  });
});

describe('directions', () => {
  test.each([
    ['any direction', '0,90', [undefined, undefined]],
    ['one way', '1,90', [90, undefined]],
    ['both ways', '2,90', [90, true]],
    ['north as 360', '1,360', [0, undefined]],
    ['a trailing comment', '1,90 // bridge', [90, undefined]],
  ])('an iGO row for %s', (_description, cells, expected) => {
    const [point] = readWholeFile('speedcam.txt', `11.5,48.1,1,50,${cells}`).points;

    expect([point?.directionDeg, point?.isBidirectional]).toEqual(expected);
  });

  test('the index of an iGO list without a header is not taken for a longitude', () => {
    const { points } = readWholeFile('speedcam.txt', '1,11.5,48.1,1,50,1,270');

    expect(points).toMatchObject([{ lon: 11.5, lat: 48.1, speedLimitKmh: 50, directionDeg: 270 }]);
  });

  test('a direction in words is kept in the extra', () => {
    const text = 'lon,lat,direction\n2.3,48.8,Paris vers Lyon';

    const [point] = readWholeFile('list.csv', text).points;

    expect([point?.directionDeg, point?.extra]).toEqual([undefined, 'Paris vers Lyon']);
  });
});
