import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhaseGradient } from '@/components/PhaseGradient';
import { PhaseTheme } from '@/components/PhaseTheme';
import { getScheduledEndMs } from '@/domain/focusPhase';
import type { FocusSession } from '@/domain/models';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useRunningPhase } from '@/hooks/useServerTime';
import { radii, spacing } from '@/styles';
import { Countdown } from './Countdown';
import { FocusProgress } from './FocusProgress';
import { PHASE_ICONS } from './phaseIcons';
import { PhaseRing } from './PhaseRing';

/** The timer as seen before entering. Renders nothing unless `session` is running. */
export function FocusCard({ session }: { session: FocusSession | null }) {
  const { t } = useTranslation();
  const { formatShortTime } = useClockFormat();
  const phase = useRunningPhase(session);
  if (!session || !phase) return null;

  const endMs = getScheduledEndMs(session);
  const endText =
    endMs === null
      ? t('focus.untilStopped')
      : t('focus.next.finish', { time: formatShortTime(endMs) });

  return (
    <PhaseTheme phase={phase.kind}>
      <PhaseGradient style={styles.card}>
        <View style={styles.timer}>
          <View style={styles.texts}>
            <AppText variant="subhead" weight="semibold" color="primary">
              {t(`focus.phase.${phase.kind}`)}
            </AppText>
            <Countdown
              session={session}
              phase={phase}
              variant="timerSmall"
              allowFontScaling={false}
            />
            <AppText variant="subhead" color="textSecondary">
              {t('focus.rhythm', {
                workMin: session.workMin,
                breakMin: session.breakMin,
              })}
            </AppText>
          </View>
          <PhaseRing session={session} phase={phase} size={88} strokeWidth={6}>
            <Icon
              name={PHASE_ICONS[phase.kind]}
              size={28}
              color="phaseProgress"
            />
          </PhaseRing>
        </View>
        <FocusProgress
          session={session}
          phase={phase}
          detail={phase.endMs === endMs ? undefined : endText}
        />
      </PhaseGradient>
    </PhaseTheme>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl, borderRadius: radii.panel },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
