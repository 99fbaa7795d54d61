import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ScreenScroll } from '@/components/ScreenScroll';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { useIsOnline } from '@/hooks/useStores';
import { formatError } from '@/locales/formatError';
import { spacing } from '@/styles';
import { SubScreenFrame } from '../settings/SubScreenFrame';
import { HistoryList } from './history/HistoryList';
import { type History, useHistoryDays } from './history/useHistoryDays';

function HistoryPlaceholder({ history }: { history: History }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (history.days) {
    return (
      <Card isPadded={false}>
        <StatusMessage
          icon="timer-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      </Card>
    );
  }
  if (!isOnline) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('history.offlineMessage')}
      />
    );
  }
  if (history.error) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title={t('history.errorTitle')}
        message={formatError(t, history.error)}
        action={{ label: t('common.tryAgain'), onPress: history.loadNextPage }}
      />
    );
  }
  return <SkeletonRows label={t('common.loading')} rowCount={5} />;
}

export function FocusHistoryScreen() {
  const { t } = useTranslation();
  const history = useHistoryDays('all');
  const { days, hasNextPage } = history;

  return (
    <SubScreenFrame title={t('history.title')}>
      {days && (days.length > 0 || hasNextPage) ? (
        <HistoryList history={history} days={days} />
      ) : (
        <ScreenScroll contentContainerStyle={styles.content}>
          <HistoryPlaceholder history={history} />
        </ScreenScroll>
      )}
    </SubScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
