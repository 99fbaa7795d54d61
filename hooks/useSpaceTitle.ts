import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpaceLabel } from '@/domain/models';
import { useProfile } from './useStores';

/** Returns a function that gives a space's title in the user's language. */
export function useSpaceTitle(): (space: SpaceLabel) => string {
  const { t } = useTranslation();
  const { userId } = useProfile();
  return useCallback(
    ({ type, name, owner }) => {
      // A focus record keeps no name from a deleted account.
      if (type === 'room') return name || t('common.spaceType.room');
      if (owner.userId === userId) return t('common.myFreeSpace');
      return owner.displayName
        ? t('common.namedFreeSpace', { name: owner.displayName })
        : t('common.spaceType.free');
    },
    [t, userId],
  );
}
