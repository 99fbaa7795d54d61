import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useAlerts, useDevice } from '@/hooks/useStores';
import { spacing } from '@/styles';

/** Shown until the OS allows notifications. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const device = useDevice();
  const showError = useErrorToast();
  const permission = useAlerts((state) => state.permission);
  const requestPermission = useAlerts((state) => state.requestPermission);
  if (permission === null || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'info'}
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={t(`settings.permission.${permission}Title`)}
      message={t('settings.permission.message')}
      action={
        isDenied
          ? {
              label: t('common.openSettings'),
              onPress: () => device.openSystemSettings().catch(showError),
            }
          : {
              label: t('settings.permission.allow'),
              onPress: () => requestPermission().catch(showError),
            }
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
