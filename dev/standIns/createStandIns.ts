import type { SqlJsStatic } from 'sql.js';
import type { Clock } from '../../src/platform/Clock';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createDrivingStandIns, type DrivingStandIns } from './driving/drivingStandIns';
import { createFakeAdSlot, type FakeAdSlot } from './fakeAdSlot';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeMapPlatform, type FakeMapPlatform } from './map/fakeMapPlatform';
import { createSequentialIds } from './sequentialIds';
import {
  createSqlJsDatabases,
  type DatabasePersistence,
  type SqlJsDatabases,
} from './sqlJsDatabases';

/** The platform adapters, with the controls that tests and the preview use. */
export interface StandIns<TClock extends Clock = Clock>
  extends Omit<PlatformAdapters, keyof DrivingStandIns>, DrivingStandIns {
  readonly adSlot: FakeAdSlot;
  readonly billing: FakeBilling;
  readonly clock: TClock;
  readonly databases: SqlJsDatabases;
  readonly files: FakeFiles;
  readonly lifecycle: FakeLifecycle;
  readonly map: FakeMapPlatform;
  readonly network: FakeNetwork;
  readonly permissions: FakePermissions;
}

/** A phone that is online, on the free tier, with every permission granted. */
export function createStandIns<TClock extends Clock>(
  clock: TClock,
  loadSqlJs: () => Promise<SqlJsStatic>,
  persistence?: DatabasePersistence,
): StandIns<TClock> {
  const lifecycle = createFakeLifecycle();
  const network = createFakeNetwork();
  return {
    ...createDrivingStandIns(clock, lifecycle),
    adSlot: createFakeAdSlot(),
    billing: createFakeBilling(),
    clock,
    databases: createSqlJsDatabases(loadSqlJs, persistence),
    device: { localeUnits: 'metric', appVersion: '1.0.0' },
    files: createFakeFiles(),
    ids: createSequentialIds(),
    lifecycle,
    loadPdfView: () => Promise.reject(new Error('This entry point has no PDF view')),
    map: createFakeMapPlatform(clock, network),
    network,
    permissions: createFakePermissions(lifecycle),
  };
}
