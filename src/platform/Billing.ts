import type { Tier } from '../domain/model/tier';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'unavailable';

export interface Billing {
  /** Rejects when the store cannot answer; that never lowers the tier. */
  getTier(): Promise<Tier>;
  /** The store's localised price of the full tier. Rejects when the store cannot answer. */
  getPrice(): Promise<string>;
  purchaseFull(): Promise<PurchaseOutcome>;
  /** May prompt for store credentials. Rejects when the store cannot answer. */
  restore(): Promise<Tier>;
  /** Reports a purchase or refund that happened outside `purchaseFull`. */
  subscribe(listener: () => void): () => void;
}
