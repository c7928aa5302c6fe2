import { useForegroundValue } from './useForegroundValue';
import { MINUTE_MS, SECOND_MS } from '../lib/time';

const listeners = new Set<() => void>();
let intervalId: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    intervalId = setInterval(() => listeners.forEach((onTick) => onTick()), SECOND_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(intervalId);
  };
}

/** Evaluates `selectValue` each second on one shared timer; re-renders when the result changes. */
export function useClock<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useForegroundValue(subscribeToClock, () => selectValue(Date.now()));
}

export function useCurrentMinuteMs(): number {
  return useClock((nowMs) => Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
}
