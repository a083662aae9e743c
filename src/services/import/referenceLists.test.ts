import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportText, importText } from '../../../test/helpers/importText';
import { describeWithReferenceData, getReferencePath } from '../../../test/helpers/referenceData';
import { restartServices } from '../../../test/helpers/restartServices';
import { startServices, type TestContext } from '../../../test/helpers/startServices';
import type { Point } from '../../domain/model/point';
import { convertFromKmh } from '../../domain/text/units';

const BRITISH_LIST = 'txt/igo_uk.txt';
const EUROPEAN_LIST = 'csv/gatso_europe_all_garmin.csv';

function readList(listPath: string): Buffer {
  return readFileSync(getReferencePath(path.join('poi-files', listPath)));
}

function readRows(listPath: string): string[] {
  return readList(listPath).toString('latin1').trim().split(/\r?\n/);
}

async function importList(listPath: string): Promise<TestContext> {
  const context = await startServices({ tier: 'full' });
  await importText(context, path.basename(listPath), readList(listPath));
  return context;
}

function getPoints({ services }: TestContext): readonly Point[] {
  return services.library.getPoints();
}

function parseLimit(text: string | undefined): number | undefined {
  return Number(text) >= 10 ? Number(text) : undefined;
}

describeWithReferenceData('real lists', () => {
  test('the British iGO list has the limits of its SPEED column, in mph', async () => {
    const limitsMph = getPoints(await importList(BRITISH_LIST)).map(
      ({ speedLimitKmh }) => speedLimitKmh && convertFromKmh(speedLimitKmh, 'imperial'),
    );

    const rows = readRows(BRITISH_LIST).slice(1);
    expect(limitsMph).toEqual(rows.map((row) => parseLimit(row.split(',')[3])));
  });

  test('the British iGO list has the directions of its one-way and two-way rows', async () => {
    const points = getPoints(await importList(BRITISH_LIST));

    const expectedDirections = readRows(BRITISH_LIST)
      .slice(1)
      .map((row) => row.split(',').map(Number))
      .map(([, , , , type, direction = NaN]) => (type === 0 ? undefined : direction % 360));
    expect(points.map(({ directionDeg }) => directionDeg)).toEqual(expectedDirections);
  });

  test('the European Garmin list has the limits of its names, in km/h', async () => {
    const points = getPoints(await importList(EUROPEAN_LIST));

    const expectedLimits = readRows(EUROPEAN_LIST).map((row) =>
      parseLimit(/@(\d+)/.exec(row)?.[1]),
    );
    expect(points.map(({ speedLimitKmh }) => speedLimitKmh)).toEqual(expectedLimits);
  });

  test.each([
    [BRITISH_LIST, 3891],
    [EUROPEAN_LIST, 25_693],
  ])('%s survives a native round trip and a restart', async (listPath, pointCount) => {
    const source = await importList(listPath);
    const target = await startServices({ tier: 'full' });

    await importText(target, 'backup.json', await exportText(source, 'native'));
    const restarted = await restartServices(target);

    expect(getPoints(restarted)).toHaveLength(pointCount);
    expect(getPoints(restarted)).toEqual(getPoints(source));
  });

  test('the OV2 release of a list is an update of its CSV release', async () => {
    const context = await importList(EUROPEAN_LIST);

    await importText(context, 'GATSO_ALL.ov2', readList('ov2/gatso_europe_all.ov2'));

    expect(getPoints(context)).toHaveLength(25_693);
    expect(context.services.library.getState().categories).toHaveLength(2);
  });
});
