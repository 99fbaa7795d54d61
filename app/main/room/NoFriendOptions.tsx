import { useTranslation } from 'react-i18next';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { useContacts } from '@/hooks/useStores';

/** Explains an empty friend list: still loading, no friends, or no search match. */
export function NoFriendOptions({ hasFriends }: { hasFriends: boolean }) {
  const { t } = useTranslation();
  const isLoading = useContacts((state) => state.source === 'none');
  if (isLoading) return <SkeletonRows label={t('common.loading')} />;

  const textKey = hasFriends ? 'room.noMatch' : 'room.noFriends';
  return (
    <StatusMessage
      icon={hasFriends ? 'search-outline' : 'people-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}
