import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useIsOnline } from '@/hooks/useStores';

/** Stands in for the alert settings until they load. They are not stored on the device. */
export function PendingAlertSettings() {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <SkeletonRows label={t('common.loading')} />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={t('settings.alerts.offlineMessage')}
    />
  );
}
