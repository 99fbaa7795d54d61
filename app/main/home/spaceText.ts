import type { TFunction } from 'i18next';
import type { Person, Space } from '@/domain/models';

const MAX_LISTED_NAME_COUNT = 3;

export function formatOccupancy({ occupants, capacity }: Space): string {
  return `${occupants.length}/${capacity}`;
}

/** "Mio, Ren, Sora" or "Yui and 4 others". The user comes first, as "You". */
export function formatOccupantNames(
  t: TFunction,
  occupants: Person[],
  userId: string,
): string {
  const names = occupants
    .filter((occupant) => occupant.userId !== userId)
    .map((occupant) => occupant.displayName);
  if (names.length < occupants.length) names.unshift(t('common.you'));
  const [name = '', ...otherNames] = names;
  return names.length > MAX_LISTED_NAME_COUNT
    ? t('home.nameAndOthers', { name, count: otherNames.length })
    : names.join(t('home.nameSeparator'));
}
