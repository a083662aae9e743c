import {
  loadStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../../../modules/store-billing';
import type { Tier } from '../../../domain/model/tier';
import type { Billing, PurchaseOutcome } from '../../Billing';

/** The non-consumable product in App Store Connect and the Play Console. */
const FULL_TIER_PRODUCT_ID = 'roadcue_full';

export function createNativeBilling(): Billing {
  const optionalModule = loadStoreBillingModule();

  function getModule(): StoreBillingModule {
    if (!optionalModule) throw new Error('This build does not contain the StoreBilling module');
    return optionalModule;
  }

  /** Play refunds a purchase that stays unacknowledged for three days. */
  async function acknowledgePurchases(purchases: readonly StorePurchase[]): Promise<void> {
    const finalPurchases = purchases.filter(
      ({ state, isAcknowledged }) =>
        !isAcknowledged && (state === 'purchased' || state === 'revoked'),
    );
    // A failure does not withhold the tier; the next query acknowledges again.
    await Promise.allSettled(finalPurchases.map(({ token }) => getModule().acknowledge(token)));
  }

  async function getTier(): Promise<Tier> {
    const purchases = await getModule().getPurchases(FULL_TIER_PRODUCT_ID);
    await acknowledgePurchases(purchases);
    if (hasState(purchases, 'purchased')) return 'full';
    // Verification also fails for a genuine purchase, for example when the device clock is wrong.
    if (hasState(purchases, 'unverified')) {
      throw new Error(`Purchase failed verification: productId=${FULL_TIER_PRODUCT_ID}`);
    }
    return 'free';
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    const response = await getModule().purchase(FULL_TIER_PRODUCT_ID);
    if (response.status === 'cancelled') return 'cancelled';
    if (response.status === 'deferred') return 'pending';
    const purchases =
      response.status === 'alreadyOwned'
        ? await getModule().getPurchases(FULL_TIER_PRODUCT_ID)
        : response.purchases;
    await acknowledgePurchases(purchases);
    if (hasState(purchases, 'purchased')) return 'purchased';
    return hasState(purchases, 'pending') ? 'pending' : 'unavailable';
  }

  return {
    getTier,
    getPrice: async () => getModule().getPrice(FULL_TIER_PRODUCT_ID),
    purchaseFull: () => requestPurchase().catch(() => 'unavailable'),
    async restore() {
      await getModule().synchronize();
      return getTier();
    },
    subscribe(listener) {
      const subscription = optionalModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}

function hasState(purchases: readonly StorePurchase[], state: StorePurchase['state']): boolean {
  return purchases.some((purchase) => purchase.state === state);
}
