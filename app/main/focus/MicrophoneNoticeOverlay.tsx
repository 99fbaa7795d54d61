import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { ProgressRing } from '@/components/ProgressRing';
import { MICROPHONE_NOTICE_MS } from '@/domain/limits';
import { SECOND_MS } from '@/domain/time';
import { useServerTime } from '@/hooks/useServerTime';
import { useDevice, useFocus } from '@/hooks/useStores';
import type { MicrophoneNotice } from '@/stores/focus/phaseTracker';
import { radii, spacing, useTheme } from '@/styles';

function NoticeCountdown({ kind, atMs }: MicrophoneNotice) {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, atMs - useServerTime(atMs, SECOND_MS));
  return (
    <View style={styles.countdown}>
      <ProgressRing
        size={36}
        strokeWidth={3}
        fraction={remainingMs / MICROPHONE_NOTICE_MS}
        color="primary"
        trackColor="border"
      >
        <Icon
          name={kind === 'mute' ? 'mic-off' : 'mic'}
          size={18}
          color="primary"
        />
      </ProgressRing>
      <AppText
        variant="subhead"
        maxFontSizeMultiplier={1.5}
        weight="semibold"
        style={styles.text}
      >
        {t(`focus.notice.${kind}`, { seconds: remainingMs / SECOND_MS })}
      </AppText>
    </View>
  );
}

/**
 * Counts down to an automatic microphone change. It covers the title bar and
 * any toast, and leaves the buttons at the bottom of a screen free.
 */
export function MicrophoneNoticeOverlay() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const device = useDevice();
  const insets = useSafeAreaInsets();
  const notice = useFocus((state) => state.notice);
  const stayMuted = useFocus((state) => state.stayMuted);
  if (!notice) return null;

  return (
    <Animated.View
      entering={FadeInUp}
      style={[
        styles.notice,
        {
          top: insets.top + spacing.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
      ]}
    >
      <NoticeCountdown {...notice} />
      {notice.kind === 'unmute' && (
        <PillButton
          label={t('focus.notice.stayMuted')}
          size="small"
          style={styles.button}
          onPress={() => {
            device.playHaptic('selection');
            stayMuted();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  countdown: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
  button: { maxWidth: '50%' },
});
