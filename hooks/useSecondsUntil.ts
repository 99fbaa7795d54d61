import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '@/domain/time';

const POLL_INTERVAL_MS = SECOND_MS / 4;

/** Whole seconds until the device time `deadlineMs`, and 0 once it has passed. */
export function useSecondsUntil(deadlineMs: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(() => {
        if (Date.now() >= deadlineMs) clearInterval(intervalId);
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS)),
  );
}
