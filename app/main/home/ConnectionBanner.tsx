import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { useIsOnline, useSpaces } from '@/hooks/useStores';
import { spacing } from '@/styles';

/** Explains why the spaces below it are not live. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasError = useSpaces((state) => state.hasError);
  if (isOnline && !hasError) return null;

  const textKey = isOnline ? 'home.listenerError' : 'common.offline';
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      isPending={isOnline}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
