import { useEffect, useState } from 'react';
import { useIsOnline } from '../../../components/hooks/useIsOnline';
import { useServices } from '../../../components/hooks/useServices';

const PRICE_TIMEOUT_MS = 15_000;

export type PriceState =
  | { readonly status: 'loading' | 'unavailable' }
  | { readonly status: 'ready'; readonly price: string };

/** The store's localised price. It is requested again when the connection changes. */
export function useFullTierPrice(): { priceState: PriceState; reloadPrice: () => void } {
  const { billing, clock } = useServices().adapters;
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);
  const [priceState, setPriceState] = useState<PriceState>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const cancelTimeout = clock.startTimer(() => {
      setPriceState({ status: 'unavailable' });
    }, PRICE_TIMEOUT_MS);

    function finishRequest(state: PriceState): void {
      cancelTimeout();
      if (isCurrent) setPriceState(state);
    }

    billing.getPrice().then(
      (price) => finishRequest({ status: 'ready', price }),
      () => finishRequest({ status: 'unavailable' }),
    );
    return () => {
      isCurrent = false;
      cancelTimeout();
    };
  }, [billing, clock, isOnline, reloadCount]);

  return {
    priceState,
    reloadPrice() {
      setPriceState({ status: 'loading' });
      setReloadCount(reloadCount + 1);
    },
  };
}
