import { useTranslation } from 'react-i18next';
import type { FocusRecord } from '@/domain/models';
import { useSpaceTitle } from '@/hooks/useSpaceTitle';

/** Describes where a record's session ran, and with whom. */
export function useRecordText() {
  const { t } = useTranslation();
  const getSpaceTitle = useSpaceTitle();

  return {
    getTitle: ({ spaceType, spaceName, spaceOwnerId }: FocusRecord) =>
      getSpaceTitle({
        type: spaceType,
        name: spaceName,
        owner: { userId: spaceOwnerId, displayName: spaceName },
      }),

    /** Lists up to `maxNameCount` names, which must be at least 2, and counts the rest. */
    formatCompanions({ companions }: FocusRecord, maxNameCount: number) {
      const allNames = companions.map(({ displayName }) => displayName);
      const leadingCount = Math.min(allNames.length, maxNameCount) - 1;
      const names = allNames
        .slice(0, leadingCount)
        .join(t('history.nameSeparator'));
      const [last = '', ...others] = allNames.slice(leadingCount);
      if (!names) return last;
      return others.length === 0
        ? t('history.namesAndLast', { names, last })
        : t('history.namesAndOthers', { names, total: others.length + 1 });
    },
  };
}
