import { useRef } from 'react';

/**
 * Returns a function that closes a sheet or dialog and then runs `action`, the first time only.
 * Portal content unmounts asynchronously, so the second tap of a double tap can still reach it.
 */
export function useClosingAction(onClose: () => void): (action: () => void) => void {
  const isClosedRef = useRef(false);
  return (action) => {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    onClose();
    action();
  };
}
