import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/shared/services/useServices';
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns a value that depends on the time, and renders the component again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow().getTime()));
}
