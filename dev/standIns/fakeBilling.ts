import type { Tier } from '../../src/domain/model/tier';
import type { Billing, PurchaseOutcome } from '../../src/platform/Billing';
import { createEmitter } from '../../src/store/emitter';

export interface FakeBilling extends Billing {
  /** The outcome of the next purchases. */
  purchaseOutcome: PurchaseOutcome;
  /** While false, every request to the store fails. */
  isReachable: boolean;
  /** Simulates a purchase on another device, or a refund. */
  setTier(tier: Tier): void;
}

export function createFakeBilling(): FakeBilling {
  let tier: Tier = 'free';
  const changes = createEmitter();

  function answerWith<TValue>(value: TValue): Promise<TValue> {
    return billing.isReachable
      ? Promise.resolve(value)
      : Promise.reject(new Error('Store is unreachable'));
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'purchased',
    isReachable: true,
    subscribe: changes.subscribe,
    getTier: () => answerWith(tier),
    restore: () => answerWith(tier),
    getPrice: () => answerWith('€7.99'),
    purchaseFull() {
      const outcome = billing.isReachable ? billing.purchaseOutcome : 'unavailable';
      if (outcome === 'purchased') tier = 'full';
      return Promise.resolve(outcome);
    },
    setTier(value) {
      tier = value;
      changes.emit();
    },
  };
  return billing;
}
