import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { useContacts, useIsOnline } from '@/hooks/useStores';

interface EmptyContactListProps {
  icon: IconName;
  title: string;
  message: string;
  query?: string;
}

/** Explains why a list of contacts has no rows: loading, unreachable, no match or empty. */
export function EmptyContactList({
  query = '',
  ...emptyStatus
}: EmptyContactListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoaded = useContacts(({ source }) => source !== 'none');
  const hasError = useContacts((state) => state.hasError);

  function getStatus(): EmptyContactListProps {
    if (!isLoaded) {
      return {
        icon: 'cloud-offline-outline',
        title: t('friends.unavailable.title'),
        message: t('friends.unavailable.message'),
      };
    }
    if (query.trim() === '') return emptyStatus;
    return {
      icon: 'search-outline',
      title: t('friends.search.emptyTitle'),
      message: t('friends.search.emptyMessage', { query: query.trim() }),
    };
  }

  if (!isLoaded && isOnline && !hasError) {
    return <SkeletonRows label={t('common.loading')} />;
  }
  return (
    <Card isPadded={false}>
      <StatusMessage {...getStatus()} />
    </Card>
  );
}
