import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { useAudio, useCall, useDevice } from '@/hooks/useStores';
import { spacing } from '@/styles';

/** `deadlineMs` is device time. */
function ReconnectCountdown({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const count = Math.max(1, useSecondsUntil(deadlineMs));
  return (
    <Banner
      tone="warning"
      isPending
      title={t('space.reconnecting.title')}
      message={t('space.reconnecting.message', { count })}
      style={styles.reconnecting}
    />
  );
}

export function ReconnectingBanner() {
  const deadlineMs = useCall((state) => state.reconnectDeadlineMs);
  return deadlineMs === null ? null : (
    <ReconnectCountdown deadlineMs={deadlineMs} />
  );
}

/** Explains why the user cannot be heard, with an action that corrects it. */
export function AudioBanners() {
  const { t } = useTranslation();
  const device = useDevice();
  const showError = useErrorToast();
  const isListenOnly = useAudio((state) => state.muteReason === 'permission');
  const hasVoiceFailed = useAudio((state) => state.voiceStatus === 'failed');
  const retry = useAction(
    useAudio((state) => state.retryVoice),
    showError,
  );
  return (
    <>
      {hasVoiceFailed && (
        <Banner
          tone="danger"
          icon="volume-mute-outline"
          title={t('space.voiceFailed.title')}
          message={t('space.voiceFailed.message')}
          action={{
            label: t('common.tryAgain'),
            icon: 'refresh',
            isPending: retry.isPending,
            onPress: () => void retry.run(),
          }}
        />
      )}
      {isListenOnly && (
        <Banner
          tone="danger"
          icon="mic-off-outline"
          title={t('space.microphoneDenied.title')}
          message={t('space.microphoneDenied.message')}
          action={{
            label: t('common.openSettings'),
            icon: 'open-outline',
            onPress: () => void device.openSystemSettings().catch(showError),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reconnecting: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
