import { useIsOnline, useSpaces } from '@/hooks/useStores';

/** Whether the list of spaces is a stored or interrupted copy instead of live data. */
export function useIsStale(): boolean {
  const isOnline = useIsOnline();
  const isLive = useSpaces(
    ({ source, hasError }) => source === 'server' && !hasError,
  );
  return !isOnline || !isLive;
}
