import { useCallback, useEffect, useState } from 'react';

type LoadState<TValue> =
  { readonly status: 'loading' | 'failed' } | { readonly status: 'loaded'; readonly value: TValue };

/** Calls `load` on mount and on each `retry`. `load` must keep its identity between renders. */
export function useLazyValue<TValue>(
  load: () => Promise<TValue>,
): LoadState<TValue> & { readonly retry: () => void } {
  const [state, setState] = useState<LoadState<TValue>>({ status: 'loading' });
  const startLoad = useCallback(() => {
    load().then(
      (value) => setState({ status: 'loaded', value }),
      () => setState({ status: 'failed' }),
    );
  }, [load]);
  useEffect(startLoad, [startLoad]);

  function retry(): void {
    setState({ status: 'loading' });
    startLoad();
  }

  return { ...state, retry };
}
