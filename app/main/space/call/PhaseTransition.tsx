import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PhaseGradient } from '@/components/PhaseGradient';
import { PhaseTheme } from '@/components/PhaseTheme';
import { type ThemePhase, useTheme } from '@/styles';

const FADE_DURATION_MS = 700;

type Phase = ThemePhase | null;

function FadingBackground({ phase }: { phase: Phase }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      testID="previous-background"
      style={[styles.cover, { backgroundColor: colors.background }, fadeStyle]}
    >
      {phase && (
        <PhaseTheme phase={phase}>
          <PhaseGradient style={StyleSheet.absoluteFill} />
        </PhaseTheme>
      )}
    </Animated.View>
  );
}

/**
 * When `phase` changes, covers its parent with the previous background and fades
 * it out. The screen below stays mounted, so it keeps its scroll position and
 * the screen reader's focus.
 */
export function PhaseTransition({ phase }: { phase: Phase }) {
  const isMotionReduced = useReducedMotion();
  const [change, setChange] = useState({ from: phase, to: phase });
  if (change.to !== phase) setChange({ from: change.to, to: phase });

  if (isMotionReduced || change.from === change.to) return null;
  return <FadingBackground key={change.to} phase={change.from} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
