import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';

interface OfflineBannerProps {
  /** What the screen cannot do without a connection. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner(props: OfflineBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      {...props}
    />
  );
}
