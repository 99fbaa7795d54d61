import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PhaseGradient } from '@/components/PhaseGradient';
import { PhaseTheme } from '@/components/PhaseTheme';
import { getCycleDurationMs } from '@/domain/focusPhase';
import type { FocusSettings } from '@/domain/focusSettings';
import { MINUTE_MS } from '@/domain/time';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useServerTime } from '@/hooks/useServerTime';
import { radii, spacing } from '@/styles';
import { CycleTimeline, ENDLESS_CYCLE_COUNT } from '../CycleTimeline';

/** The cycle boundaries that get a time: evenly spaced, with the first and the last. */
function getLabelledBoundaries(cycleCount: number, hasLargeText: boolean) {
  const spanCounts = hasLargeText ? [2] : [4, 3, 2];
  const spanCount = spanCounts.find((count) => cycleCount % count === 0) ?? 1;
  return Array.from(
    { length: spanCount + 1 },
    (_, index) => (index * cycleCount) / spanCount,
  );
}

/** The timeline that `settings` would give if started now. */
export function SchedulePreview({ settings }: { settings: FocusSettings }) {
  const { t } = useTranslation();
  const { formatShortTime } = useClockFormat();
  const { fontScale } = useWindowDimensions();
  const nowMs = useServerTime(0, MINUTE_MS);
  const { workMin, breakMin, cycles } = settings;
  const isEndless = cycles === null;
  const boundaries = getLabelledBoundaries(
    cycles ?? ENDLESS_CYCLE_COUNT,
    fontScale > 1.3,
  );
  const formatBoundary = (cycleIndex: number) =>
    formatShortTime(nowMs + cycleIndex * getCycleDurationMs(settings));

  return (
    <PhaseTheme phase="work">
      <PhaseGradient style={styles.card}>
        <View style={styles.row}>
          <AppText variant="heading">
            {isEndless
              ? t('focus.setup.noEndTime')
              : t('focus.next.finish', { time: formatBoundary(cycles) })}
          </AppText>
          <AppText variant="subhead" color="textSecondary">
            {t('focus.rhythm', {
              workMin: workMin * (cycles ?? 1),
              breakMin: breakMin * (cycles ?? 1),
            })}
          </AppText>
        </View>
        <CycleTimeline settings={settings} />
        <View aria-hidden style={[styles.row, isEndless && styles.endlessRow]}>
          {(isEndless ? boundaries.slice(0, -1) : boundaries).map(
            (cycleIndex) => (
              <AppText
                key={cycleIndex}
                variant="caption"
                color="textSecondary"
                style={isEndless && styles.endlessLabel}
              >
                {formatBoundary(cycleIndex)}
              </AppText>
            ),
          )}
        </View>
      </PhaseGradient>
    </PhaseTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Leaves out the width of the timeline's infinity icon.
  endlessRow: { paddingEnd: 22 },
  endlessLabel: { flex: 1 },
});
