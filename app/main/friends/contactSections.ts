import type { Contact, Space } from '@/domain/models';

const SECTION_RELATIONS = ['incoming', 'outgoing', 'friend'] as const;

interface ContactSection {
  key: (typeof SECTION_RELATIONS)[number];
  data: Contact[];
}

/** Maps each occupant's user ID to the space that they are in. */
export function indexSpacesByOccupant(spaces: Space[]): Map<string, Space> {
  return new Map(
    spaces.flatMap((space) =>
      space.occupants.map(({ userId }) => [userId, space] as const),
    ),
  );
}

/** Groups `contacts` by relation, omitting empty sections. Friends in a space come first. */
export function groupContacts(
  contacts: Contact[],
  spacesByOccupant: Map<string, Space>,
): ContactSection[] {
  const isPresentFriend = ({ relation, userId }: Contact) =>
    relation === 'friend' && spacesByOccupant.has(userId);
  const orderedContacts = [
    ...contacts.filter(isPresentFriend),
    ...contacts.filter((contact) => !isPresentFriend(contact)),
  ];
  return SECTION_RELATIONS.map((key) => ({
    key,
    data: orderedContacts.filter(({ relation }) => relation === key),
  })).filter(({ data }) => data.length > 0);
}
