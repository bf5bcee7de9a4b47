import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that runs `action` unless it ran another within the double-tap interval.
 * For lists in which a tap removes its row: the second tap would land on the next row.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const isBlockedRef = useRef(false);

  return (action) => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    setTimeout(() => (isBlockedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    action();
  };
}
