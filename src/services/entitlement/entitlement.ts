import { createStore } from 'zustand/vanilla';
import type { PurchaseOutcome } from '../../platform/Billing';
import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { CoreServices } from '../coreServices';
import type { Storage } from '../storage/storage';

export type RestoreOutcome = 'restored' | 'notFound' | 'unavailable';

export interface EntitlementState {
  readonly activity: 'idle' | 'purchasing' | 'restoring';
}

/**
 * Keeps `settings.tier` equal to what the store confirms. `purchase` and `restore` never reject.
 * They resolve when the library is ready on the new tier, or undefined while another is running.
 */
export interface Entitlement extends ReadonlyStore<EntitlementState> {
  /** Checks the tier now, and on each foreground, reconnection and store event. */
  start(): void;
  purchase(): Promise<PurchaseOutcome | undefined>;
  /** Also reports its outcome in the snackbar. */
  restore(): Promise<RestoreOutcome | undefined>;
}

const MESSAGE_BY_RESTORE_OUTCOME: Readonly<Record<RestoreOutcome, string>> = {
  restored: 'Purchase restored. You have the full version.',
  notFound: 'No purchase found. Check that you are signed in to the store account that bought it.',
  unavailable: 'Your purchase could not be checked. Check your connection and try again.',
};

const REFUND_MESSAGE =
  'The store no longer lists your purchase. Your saved points are kept, and return when you restore it.';

export function createEntitlement(
  { adapters: { billing, lifecycle, network }, settings, snackbar }: CoreServices,
  storage: Storage,
): Entitlement {
  const { setState, ...store } = createStore<EntitlementState>(() => ({ activity: 'idle' }));
  /** Increases with each request and each upgrade, so that a late response is recognised. */
  let revision = 0;

  function raiseTier(): void {
    revision++;
    if (settings.getState().tier !== 'full') settings.setState({ tier: 'full' });
  }

  function lowerTier(): void {
    if (settings.getState().tier === 'free') return;
    settings.setState({ tier: 'free' });
    snackbar.show({ text: REFUND_MESSAGE, offersUpgrade: true });
  }

  async function checkTier(): Promise<void> {
    const requestRevision = ++revision;
    const wasOnline = network.isOnline();
    const tier = await billing.getTier().catch(() => undefined);
    if (tier === 'full') raiseTier();
    // Offline, a store answers from a cache that may be empty.
    const isConfirmed = wasOnline && network.isOnline() && requestRevision === revision;
    // In the background, emptying the library would end a drive's alerts without the user knowing.
    if (tier === 'free' && isConfirmed && lifecycle.isInForeground()) lowerTier();
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    const outcome = await billing.purchaseFull().catch(() => 'unavailable' as const);
    if (outcome === 'purchased') raiseTier();
    return outcome;
  }

  async function requestRestore(): Promise<RestoreOutcome> {
    const tier = await billing.restore().catch(() => undefined);
    let outcome: RestoreOutcome = tier && network.isOnline() ? 'notFound' : 'unavailable';
    if (tier === 'full') {
      outcome = 'restored';
      raiseTier();
    }
    snackbar.show({ text: MESSAGE_BY_RESTORE_OUTCOME[outcome] });
    return outcome;
  }

  async function runExclusively<TOutcome>(
    activity: EntitlementState['activity'],
    sendRequest: () => Promise<TOutcome>,
  ): Promise<TOutcome | undefined> {
    if (store.getState().activity !== 'idle') return undefined;
    setState({ activity });
    const outcome = await sendRequest();
    await storage.waitUntilIdle();
    setState({ activity: 'idle' });
    return outcome;
  }

  return {
    ...store,
    purchase: () => runExclusively('purchasing', requestPurchase),
    restore: () => runExclusively('restoring', requestRestore),
    start() {
      billing.subscribe(() => void checkTier());
      lifecycle.subscribe((isInForeground) => {
        if (isInForeground) void checkTier();
      });
      network.subscribe((isOnline) => {
        if (isOnline) void checkTier();
      });
      void checkTier();
    },
  };
}
