import { useCallback, useMemo, useState } from 'react';
import type { Space } from '@/domain/models';
import { useContacts } from '@/hooks/useStores';

/** The unsaved name and access list of `room`, or of a new Room when it is undefined. */
export function useRoomDraft(room: Space | undefined) {
  const [initialName] = useState(room?.name ?? '');
  const [initialIds] = useState(room?.allowedUserIds ?? []);
  const [name, setName] = useState(initialName);
  const [checkedIds, setCheckedIds] = useState(initialIds);

  const contacts = useContacts((state) => state.items);
  const areContactsLive = useContacts((state) => state.source === 'server');
  const friends = useMemo(
    () => contacts.filter(({ relation }) => relation === 'friend'),
    [contacts],
  );
  const friendIds = useMemo(
    () => new Set(friends.map(({ userId }) => userId)),
    [friends],
  );

  // A stored contact list may lack a recent friend, so only a live one drops anybody.
  const omitFormerFriends = (userIds: string[]) =>
    areContactsLive ? userIds.filter((id) => friendIds.has(id)) : userIds;
  const selectedIds = new Set(omitFormerFriends(checkedIds));
  const previousIds = omitFormerFriends(initialIds);

  const setFriendSelected = useCallback(
    (userId: string, isSelected: boolean) =>
      setCheckedIds((ids) => {
        const otherIds = ids.filter((id) => id !== userId);
        return isSelected ? [...otherIds, userId] : otherIds;
      }),
    [],
  );

  return {
    name,
    setName,
    friends,
    selectedIds,
    setFriendSelected,
    hasChanges:
      name !== initialName ||
      selectedIds.size !== previousIds.length ||
      previousIds.some((id) => !selectedIds.has(id)),
  };
}
