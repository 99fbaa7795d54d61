import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { radii, spacing, useTheme } from '@/styles';
import { Banner, type BannerTone } from './Banner';
import { PressTarget } from './PressTarget';

interface ToastBannerProps {
  tone: BannerTone;
  toast: ToastConfigParams<unknown>;
}

function ToastBanner({ tone, toast }: ToastBannerProps) {
  const { colors } = useTheme();
  // The library keeps a hidden toast mounted off screen, where screen readers would find it.
  if (!toast.isVisible || !toast.text1) {
    return null;
  }

  return (
    <PressTarget
      aria-label={toast.text1}
      accessibilityHint={toast.text2}
      onPress={() => {
        toast.onPress();
        toast.hide();
      }}
      style={[styles.toast, { boxShadow: `0 4px 16px ${colors.shadow}` }]}
    >
      <Banner tone={tone} title={toast.text1} message={toast.text2} />
    </PressTarget>
  );
}

const toastConfig: ToastConfig = {
  info: (toast) => <ToastBanner tone="info" toast={toast} />,
  success: (toast) => <ToastBanner tone="success" toast={toast} />,
  error: (toast) => <ToastBanner tone="danger" toast={toast} />,
};

/** Renders `Toast.show` calls. Mount it once, as the last child of the app root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
});
