import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { PillButton } from '@/components/PillButton';
import { Spinner } from '@/components/Spinner';
import { useIsOnline } from '@/hooks/useStores';
import { formatError } from '@/locales/formatError';
import { spacing } from '@/styles';
import type { History } from './useHistoryDays';

/** A placeholder for a page of `history` that has not arrived. */
export function PageStatus({ history }: { history: History }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function renderStatus() {
    if (!isOnline) {
      return (
        <AppText variant="subhead" color="textSecondary" align="center">
          {t('history.offlineMessage')}
        </AppText>
      );
    }
    if (!history.error) {
      return <Spinner label={t('common.loading')} color="textSecondary" />;
    }
    return (
      <>
        <ErrorText message={formatError(t, history.error)} />
        <PillButton
          label={t('common.tryAgain')}
          variant="soft"
          size="small"
          onPress={history.loadNextPage}
        />
      </>
    );
  }

  return <View style={styles.status}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
