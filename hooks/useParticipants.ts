import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Participant } from '@/domain/models';
import { useUserStores } from './useStores';

/** Opens a presence listener, so call it once per screen and only for an accessible space. */
export function useParticipants(spaceId: string): Participant[] {
  const { createParticipants } = useUserStores();
  const { store, startWatching } = useMemo(
    () => createParticipants(spaceId),
    [createParticipants, spaceId],
  );
  useEffect(startWatching, [startWatching]);
  return useStore(store, (state) => state.participants);
}
