import { useShallow } from 'zustand/react/shallow';
import type { Contact } from '@/domain/models';
import { useSearch } from '@/hooks/useSearch';
import { useContacts } from '@/hooks/useStores';

const getDisplayName = ({ displayName }: Contact) => displayName;

/** The contacts that have one of `relations`; `matches` is sorted by name. */
export function useContactSearch(...relations: Contact['relation'][]) {
  const contacts = useContacts(
    useShallow(({ items }) =>
      items.filter(({ relation }) => relations.includes(relation)),
    ),
  );
  return { contacts, ...useSearch(contacts, getDisplayName) };
}
