import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/app/main/OfflineBanner';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useIsOnline } from '@/hooks/useStores';

/** A placeholder for the alert settings until they load. They are not stored on the device. */
export function PendingAlertSettings() {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <SkeletonRows label={t('common.loading')} />
  ) : (
    <OfflineBanner message={t('settings.alerts.offlineMessage')} />
  );
}
