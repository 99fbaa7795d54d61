import { useMemo } from 'react';
import { useProfile, useSpaces } from '@/hooks/useStores';
import { groupSpaces, type SpaceGroups } from './groupSpaces';

export function useSpaceGroups(): SpaceGroups {
  const spaces = useSpaces((state) => state.items);
  const { userId } = useProfile();
  return useMemo(() => groupSpaces(spaces, userId), [spaces, userId]);
}
