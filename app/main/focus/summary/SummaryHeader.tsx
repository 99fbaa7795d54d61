import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhaseGradient } from '@/components/PhaseGradient';
import { ProgressRing } from '@/components/ProgressRing';
import { getScheduledEndMs } from '@/domain/focusPhase';
import type { FocusRecord, FocusSession } from '@/domain/models';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useFocus, useProfile } from '@/hooks/useStores';
import { radii, spacing } from '@/styles';
import { useRecordText } from '../history/useRecordText';

/** Keeps the status icon clear of the microphone notice, which usually appears with the summary. */
const NOTICE_CLEARANCE = 60;

interface SummaryHeaderProps {
  session: FocusSession;
  record: FocusRecord | null | undefined;
}

export function SummaryHeader({ session, record }: SummaryHeaderProps) {
  const { t } = useTranslation();
  const { userId } = useProfile();
  const { formatShortTime } = useClockFormat();
  const { getTitle } = useRecordText();
  const hasNotice = useFocus((state) => state.notice !== null);
  const clearanceStyle = useAnimatedStyle(() => ({
    paddingTop: withTiming(hasNotice ? NOTICE_CLEARANCE : 0),
  }));
  const { startedAtMs, stoppedBy } = session;
  const endedAtMs = session.endedAtMs ?? startedAtMs;
  const scheduledEndMs = getScheduledEndMs(session);
  const isFinished = session.state === 'finished';
  const completedFraction =
    scheduledEndMs === null
      ? 1
      : (endedAtMs - startedAtMs) / (scheduledEndMs - startedAtMs);

  const timeRange = t('focus.summary.timeRange', {
    start: formatShortTime(startedAtMs),
    end: formatShortTime(endedAtMs),
  });
  const stoppingUser = record?.companions.find(
    (companion) => companion.userId === stoppedBy,
  );
  const attribution =
    stoppedBy === userId
      ? t('focus.summary.stoppedByYou')
      : stoppingUser &&
        t('focus.summary.stoppedBy', { name: stoppingUser.displayName });

  return (
    <Animated.View style={[styles.header, clearanceStyle]}>
      <Animated.View entering={ZoomIn}>
        <PhaseGradient style={styles.statusIcon}>
          <ProgressRing size={64} strokeWidth={4} fraction={completedFraction}>
            <Icon
              name={isFinished ? 'checkmark-outline' : 'stop'}
              size={isFinished ? 36 : 24}
              color="phaseProgress"
            />
          </ProgressRing>
        </PhaseGradient>
      </Animated.View>
      <AppText
        role="heading"
        variant="largeTitle"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {t(isFinished ? 'focus.summary.finished' : 'focus.summary.stopped')}
      </AppText>
      <AppText color="onStoneSecondary" align="center">
        {record ? `${getTitle(record)} · ${timeRange}` : timeRange}
      </AppText>
      {attribution && (
        <AppText weight="medium" align="center">
          {attribution}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2 },
  statusIcon: {
    marginBottom: spacing.sm,
    padding: 8,
    borderRadius: radii.full,
  },
});
