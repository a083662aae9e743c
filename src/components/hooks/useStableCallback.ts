import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that keeps its identity and calls the `callback` of the latest render. */
export function useStableCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}
