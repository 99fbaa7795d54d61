import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { getCycleDurationMs, getPhaseDurationMs } from '@/domain/focusPhase';
import type { FocusSettings } from '@/domain/focusSettings';
import { type ColorToken, radii, useTheme } from '@/styles';

/** A session without an end shows this many cycles at a time. */
export const ENDLESS_CYCLE_COUNT = 4;
const MAX_CYCLE_COUNT_FOR_WIDE_GAPS = 6;

interface SegmentProps {
  durationMs: number;
  elapsedMs: number;
  color: ColorToken;
}

function Segment({ durationMs, elapsedMs, color }: SegmentProps) {
  const { colors } = useTheme();
  const fraction = Math.min(1, Math.max(0, elapsedMs / durationMs));
  return (
    <View
      style={[
        styles.segment,
        { flexGrow: durationMs, backgroundColor: colors.phaseTrack },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

interface CycleTimelineProps {
  settings: FocusSettings;
  /** Time since the session started. Without it, every segment is filled. */
  elapsedMs?: number;
}

/** Work and break segments in proportion to their length. Hidden from screen readers. */
export function CycleTimeline({ settings, elapsedMs }: CycleTimelineProps) {
  const cycleCount = settings.cycles ?? ENDLESS_CYCLE_COUNT;
  const cycleMs = getCycleDurationMs(settings);
  const workMs = getPhaseDurationMs(settings, 'work');
  const visibleMs = cycleCount * cycleMs;
  const isEndless = settings.cycles === null;
  const isDense = cycleCount > MAX_CYCLE_COUNT_FOR_WIDE_GAPS;
  const filledMs =
    isEndless && elapsedMs !== undefined
      ? elapsedMs % visibleMs
      : (elapsedMs ?? visibleMs);

  return (
    <View aria-hidden style={[styles.timeline, isDense && styles.dense]}>
      {Array.from({ length: cycleCount }, (_, cycleIndex) => (
        <View key={cycleIndex} style={styles.cycle}>
          <Segment
            durationMs={workMs}
            elapsedMs={filledMs - cycleIndex * cycleMs}
            color="phaseWorkMark"
          />
          <Segment
            durationMs={cycleMs - workMs}
            elapsedMs={filledMs - cycleIndex * cycleMs - workMs}
            color="phaseBreakMark"
          />
        </View>
      ))}
      {isEndless && (
        <View style={styles.endlessIcon}>
          <Icon name="infinite" size={16} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dense: { gap: 3 },
  cycle: { flex: 1, flexDirection: 'row', gap: 2 },
  segment: {
    flexBasis: 0,
    minWidth: 3,
    height: 6,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.full },
  endlessIcon: { marginVertical: -6 },
});
