import initSqlJs from 'sql.js';
import { createStandIns, type StandIns } from '../../dev/standIns/createStandIns';
import { createSimulatedClock, type SimulatedClock } from '../../dev/standIns/simulatedClock';
import type { Tier } from '../../src/domain/model/tier';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createServices, type Services } from '../../src/services/createServices';

export type TestStandIns = StandIns<SimulatedClock>;

export interface StartOptions {
  /** The tier that the store reports. */
  readonly tier?: Tier;
  /** Stand-ins that the test has prepared. Share `databases` between two starts to restart. */
  readonly standIns?: TestStandIns;
  /** Replaces single adapters. */
  readonly adapters?: Partial<PlatformAdapters>;
}

export interface TestContext {
  readonly services: Services;
  readonly standIns: TestStandIns;
}

export function createTestStandIns(): TestStandIns {
  return createStandIns(createSimulatedClock(), () => initSqlJs());
}

/** Resolves after every promise chain that waits for no timer has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Starts the real services on stand-ins, and waits until the tier and the library have settled. */
export async function startServices(options: StartOptions = {}): Promise<TestContext> {
  const { tier, standIns = createTestStandIns(), adapters } = options;
  if (tier) standIns.billing.setTier(tier);
  const services = createServices({ ...standIns, ...adapters });
  await services.started;
  await flushPromises();
  return { services, standIns };
}
