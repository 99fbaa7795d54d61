import { useMemo, useState } from 'react';
import { toSearchKey } from '@/domain/text';

/**
 * Sorts `items` by their text and filters them by a query, ignoring case, width
 * and kana script. `getText` must keep its identity between renders.
 */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
) {
  const [query, setQuery] = useState('');
  const index = useMemo(
    () =>
      items
        .map((item) => ({ item, key: toSearchKey(getText(item)) }))
        .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)),
    [items, getText],
  );
  const matches = useMemo(() => {
    const queryKey = toSearchKey(query);
    return index
      .filter(({ key }) => key.includes(queryKey))
      .map(({ item }) => item);
  }, [index, query]);
  return { query, setQuery, matches };
}
