import { useCallback, useSyncExternalStore } from 'react';
import type { FocusSession } from '@/domain/models';
import { getRunningPhase, type RunningPhase } from '@/domain/runningPhase';
import { MINUTE_MS } from '@/domain/time';
import { useAppStores, useUserStores } from './useStores';

/** Returns a `useSyncExternalStore` subscription that fires at `originMs` plus each multiple of `stepMs`. */
function useTickSubscription(originMs: number | undefined, stepMs: number) {
  const { clock } = useUserStores();
  const { isForeground } = useAppStores().device;
  return useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function handleTick() {
        clearTimeout(timeoutId);
        if (originMs === undefined) return;
        const elapsedMs = clock.getState().getNowMs() - originMs;
        const nextTickMs = (Math.floor(elapsedMs / stepMs) + 1) * stepMs;
        if (isForeground.getValue()) {
          timeoutId = setTimeout(handleTick, nextTickMs - elapsedMs);
        }
        onTick();
      }
      handleTick();
      const unsubscribeClock = clock.subscribe(handleTick);
      const unsubscribeForeground = isForeground.subscribe(handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribeClock();
        unsubscribeForeground();
      };
    },
    [clock, isForeground, originMs, stepMs],
  );
}

/**
 * Server time, rounded down to `originMs` plus a multiple of `stepMs`. With a
 * session's `startedAtMs` as the origin, every device ticks at the same instant.
 */
export function useServerTime(originMs: number, stepMs: number): number {
  const { getNowMs } = useUserStores().clock.getState();
  return useSyncExternalStore(
    useTickSubscription(originMs, stepMs),
    () => originMs + Math.floor((getNowMs() - originMs) / stepMs) * stepMs,
  );
}

/** The current phase of `session`. The caller re-renders only when it changes. */
export function useRunningPhase(
  session: FocusSession | null | undefined,
): RunningPhase | null {
  const { getNowMs } = useUserStores().clock.getState();
  const originMs =
    session?.state === 'running' ? session.startedAtMs : undefined;
  const phaseStartMs = useSyncExternalStore(
    useTickSubscription(originMs, MINUTE_MS),
    () => getRunningPhase(session, getNowMs())?.startMs,
  );
  return phaseStartMs === undefined
    ? null
    : getRunningPhase(session, phaseStartMs);
}
