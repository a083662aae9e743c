import Storage from 'expo-sqlite/kv-store';
import { createFakeBilling, type FakeBilling } from '../standIns/fakeBilling';

const TIER_KEY = 'fakeBillingTier';

/** Remembers the purchase, as a store does; otherwise every reload would look like a refund. */
export function createPersistentFakeBilling(): FakeBilling {
  const billing = createFakeBilling();
  const saveTier = async (): Promise<void> => Storage.setItem(TIER_KEY, await billing.getTier());

  if (Storage.getItemSync(TIER_KEY) === 'full') billing.setTier('full');
  billing.subscribe(() => void saveTier());

  return {
    ...billing,
    async purchaseFull() {
      const outcome = await billing.purchaseFull();
      await saveTier();
      return outcome;
    },
  };
}
