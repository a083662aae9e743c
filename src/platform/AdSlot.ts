import type { ReactNode } from 'react';

export interface AdSlot {
  /** Rejects when the ad is refused or unreachable. */
  load(): Promise<void>;
  /** Call after `load` has resolved. */
  render(): ReactNode;
}
