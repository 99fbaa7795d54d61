import { useMemo } from 'react';
import type { Contact } from '@/domain/models';
import { useIsOnline, useSpaces } from '@/hooks/useStores';
import { groupContacts, indexSpacesByOccupant } from './contactSections';

/** Groups `contacts`, and finds the spaces that they are in right now. */
export function useContactSections(contacts: Contact[]) {
  const isOnline = useIsOnline();
  const liveSpaces = useSpaces(({ items, source, hasError }) =>
    isOnline && source === 'server' && !hasError ? items : null,
  );

  return useMemo(() => {
    const spacesByOccupant = indexSpacesByOccupant(liveSpaces ?? []);
    return {
      sections: groupContacts(contacts, spacesByOccupant),
      spacesByOccupant,
      isStatusKnown: liveSpaces !== null,
    };
  }, [contacts, liveSpaces]);
}
