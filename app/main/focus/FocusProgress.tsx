import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getRunningPhase } from '@/domain/runningPhase';
import { SECOND_MS } from '@/domain/time';
import { useClockFormat } from '@/hooks/useClockFormat';
import { spacing } from '@/styles';
import { CycleTimeline } from './CycleTimeline';
import { type PhaseProps, useRemainingTime } from './useRemainingTime';

const TIMELINE_STEP_MS = 10 * SECOND_MS;

function RunningTimeline({ session, phase }: PhaseProps) {
  const { remainingMs } = useRemainingTime(
    { session, phase },
    TIMELINE_STEP_MS,
  );
  const elapsedMs = phase.endMs - remainingMs - session.startedAtMs;
  return <CycleTimeline settings={session} elapsedMs={elapsedMs} />;
}

interface FocusProgressProps extends PhaseProps {
  /** Shown at the end of the status line, which is otherwise centred. */
  detail?: string;
}

export function FocusProgress({ session, phase, detail }: FocusProgressProps) {
  const { t } = useTranslation();
  const { formatShortTime } = useClockFormat();
  const cycle = phase.cycleIndex + 1;
  const cycleText =
    session.cycles === null
      ? t('focus.cycle', { cycle })
      : t('focus.cycleOfTotal', { cycle, total: session.cycles });
  const nextKind = getRunningPhase(session, phase.endMs)?.kind ?? 'finish';
  const nextText = t(`focus.next.${nextKind}`, {
    time: formatShortTime(phase.endMs),
  });

  return (
    <View style={styles.progress}>
      <RunningTimeline session={session} phase={phase} />
      <View style={[styles.status, Boolean(detail) && styles.spread]}>
        <AppText variant="subhead" weight="medium" style={styles.text}>
          {`${cycleText} · ${nextText}`}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="subhead" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: 10 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  spread: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
