import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { avatarSizes, radii, sizes, spacing, useTheme } from '@/styles';
import { RowGroup } from './RowGroup';

const PULSE_MIN_OPACITY = 0.5;
const PULSE_DURATION_MS = 800;

interface SkeletonRowsProps {
  /** The accessibility label. */
  label: string;
  rowCount?: number;
}

export function SkeletonRows({ label, rowCount = 3 }: SkeletonRowsProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = { backgroundColor: colors.border };

  useEffect(() => {
    // Reanimated does not repeat animations when the system reduces motion.
    opacity.set(
      withRepeat(
        withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={[styles.avatar, fillStyle]} />
            <View style={styles.lines}>
              <View style={[styles.title, fillStyle]} />
              <View style={[styles.subtitle, fillStyle]} />
            </View>
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.listRow,
    paddingHorizontal: spacing.lg,
  },
  avatar: {
    width: avatarSizes.row,
    height: avatarSizes.row,
    borderRadius: radii.full,
  },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '45%', height: 12, borderRadius: radii.full },
  subtitle: { width: '70%', height: 10, borderRadius: radii.full },
});
