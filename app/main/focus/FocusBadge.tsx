import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PhaseTheme } from '@/components/PhaseTheme';
import { ProgressRing } from '@/components/ProgressRing';
import type { FocusSession } from '@/domain/models';
import { MINUTE_MS } from '@/domain/time';
import { useRunningPhase } from '@/hooks/useServerTime';
import { type ColorToken, radii, spacing, useTheme } from '@/styles';
import { type PhaseProps, useRemainingTime } from './useRemainingTime';

interface PillProps {
  label: string;
  color: ColorToken;
  fill: ColorToken;
  symbol: ReactNode;
}

function Pill({ label, color, fill, symbol }: PillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {symbol}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

function RunningBadge(props: PhaseProps) {
  const { t } = useTranslation();
  const { remainingMs, remainingFraction } = useRemainingTime(props, MINUTE_MS);
  return (
    <Pill
      label={t('focus.badge', {
        phase: t(`focus.phase.${props.phase.kind}`),
        minutes: remainingMs / MINUTE_MS,
      })}
      color="phaseText"
      fill="phaseBottom"
      symbol={
        <ProgressRing
          size={14}
          strokeWidth={2.5}
          fraction={remainingFraction}
        />
      }
    />
  );
}

interface FocusBadgeProps {
  session: FocusSession | null;
  /** The session may have been stopped since it was loaded, so no time is shown. */
  isStale?: boolean;
}

/** Renders nothing unless `session` is running. */
export function FocusBadge({ session, isStale = false }: FocusBadgeProps) {
  const { t } = useTranslation();
  const phase = useRunningPhase(session);
  if (!session || !phase) return null;

  return isStale ? (
    <Pill
      label={t('focus.phase.work')}
      color="textSecondary"
      fill="surfaceMuted"
      symbol={<Icon name="moon" size={12} color="textSecondary" />}
    />
  ) : (
    <PhaseTheme phase={phase.kind}>
      <RunningBadge session={session} phase={phase} />
    </PhaseTheme>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: 26,
    paddingStart: spacing.sm,
    paddingEnd: 10,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
