import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Wraps `onTap` so that a double tap, which a wet screen often produces, calls it once. */
export function useSingleTap<Arguments extends unknown[]>(
  onTap: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const lastTapAtMs = useRef(0);
  return (...args) => {
    if (Math.abs(Date.now() - lastTapAtMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAtMs.current = Date.now();
    onTap(...args);
  };
}
