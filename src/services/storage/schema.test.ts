import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestStandIns, startServices } from '../../../test/helpers/startServices';
import type { Services } from '../createServices';

async function startFromSnapshots(version: number): Promise<Services> {
  const standIns = createTestStandIns();
  standIns.billing.isReachable = false;
  for (const name of ['library', 'settings']) {
    const database = await standIns.databases.open(`${name}.db`, 'documents');
    await database.execute(
      readFileSync(path.join(__dirname, 'snapshots', `${name}.v${version}.sql`), 'utf8'),
    );
  }
  return (await startServices({ standIns })).services;
}

describe('schema version 1', () => {
  test('opens with every field of its points', async () => {
    expect((await startFromSnapshots(1)).library.getPoints()).toEqual([
      {
        id: 'p1',
        sequence: 0,
        lat: 52.02578,
        lon: 4.36073,
        name: 'A13 Delft-Noord',
        categoryId: 'c1',
        enabled: false,
        source: 'gpx',
        createdAt: 1_800_000_000_000,
        updatedAt: 1_800_000_060_000,
        note: 'Behind the bridge',
        extra: 'fixed',
        speedLimitKmh: 112.65408,
        directionDeg: 325.5,
        isBidirectional: true,
      },
      {
        id: 'p2',
        sequence: 4100,
        lat: -33.8688,
        lon: 151.2093,
        name: 'Marked at 08:12',
        categoryId: 'uncategorised',
        enabled: true,
        source: 'manual',
        createdAt: 1_800_000_120_000,
        updatedAt: 1_800_000_120_000,
      },
    ]);
  });

  test('opens with every field of its categories', async () => {
    expect((await startFromSnapshots(1)).library.getCategory('c1')).toMatchObject({
      name: 'Flitsers 📷',
      color: '#EF4444',
      icon: 'cctv',
      enabled: false,
      mode: 'distance',
      radiusM: 750,
      strength: 4,
      warningTimeS: 20,
      matchDirection: true,
      soundId: 'sonar',
      loop: true,
      speed: 1.25,
      speak: true,
      vibrate: false,
      mute: true,
    });
  });

  test('opens with every setting', async () => {
    expect((await startFromSnapshots(1)).settings.getState()).toMatchObject({
      minSpeedKmh: 25,
      defaultRadiusM: 800,
      batterySaver: true,
      units: 'imperial',
      theme: 'dark',
      tier: 'full',
      alertScope: 'query',
      alertQuery: 'lat < 0',
      alertQuerySetAt: 1_800_000_180_000,
      lastQuery: 'Delft',
      listSortOrder: 'name',
      overLimitTone: true,
      overLimitToleranceKmh: 5,
      hasCompletedOnboarding: true,
      hasSeenBackgroundExplainer: true,
    });
  });
});
