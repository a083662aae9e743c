import { createElement, type ComponentType } from 'react';
import type { AdSlot } from '../../src/platform/AdSlot';

export interface FakeAdSlot extends AdSlot {
  /** How the next loads end. A `slow` load ends when `finishSlowLoad` is called. */
  response: 'loaded' | 'refused' | 'slow';
  loadCount: number;
  finishSlowLoad(): void;
}

export function createFakeAdSlot(): FakeAdSlot {
  let banner: ComponentType | undefined;
  const adSlot: FakeAdSlot = {
    response: 'loaded',
    loadCount: 0,
    finishSlowLoad: () => undefined,
    async load() {
      adSlot.loadCount++;
      if (adSlot.response === 'refused') throw new Error('Ad request was refused');
      if (adSlot.response === 'slow') {
        await new Promise<void>((resolve) => {
          adSlot.finishSlowLoad = resolve;
        });
      }
      // Imported on demand, so that Node tests and commands never load React Native.
      banner = (await import('../../src/components/PlaceholderAd')).PlaceholderAd;
    },
    render: () => banner && createElement(banner),
  };
  return adSlot;
}
