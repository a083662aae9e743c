import type { Tier } from '../../../src/domain/model/tier';
import type { DatabasePersistence } from '../../standIns/sqlJsDatabases';

const CACHE_NAME = 'roadcue-databases';
const TIER_KEY = 'roadcue-store-tier';

/** Keeps the databases in the browser's Cache Storage, so that a reload acts as a restart. */
export const browserPersistence: DatabasePersistence = {
  async load(fileName) {
    const response = await (await caches.open(CACHE_NAME)).match(fileName);
    return response && new Uint8Array(await response.arrayBuffer());
  },
  async save(fileName, bytes) {
    await (await caches.open(CACHE_NAME)).put(fileName, new Response(bytes.slice()));
  },
};

/** The tier that the fake store remembers between reloads. */
export function loadStoreTier(): Tier {
  return localStorage.getItem(TIER_KEY) === 'full' ? 'full' : 'free';
}

export function saveStoreTier(tier: Tier): void {
  localStorage.setItem(TIER_KEY, tier);
}

export async function eraseStoredData(): Promise<void> {
  localStorage.removeItem(TIER_KEY);
  await caches.delete(CACHE_NAME);
}
