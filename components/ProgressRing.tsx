import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme, type ColorToken } from '@/styles';

const TICK_COUNT = 60;
const MAJOR_TICK_INTERVAL = 5;
const TICK_GAP = 7;

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** The arc length, clockwise from the top. Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  hasKnob?: boolean;
  hasTicks?: boolean;
  children?: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  fraction,
  color = 'phaseProgress',
  trackColor = 'phaseTrack',
  hasKnob = false,
  hasTicks = false,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const arcFraction = Math.min(1, Math.max(0, fraction));
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  // The halo of the knob extends one strokeWidth beyond size.
  const canvasMargin = strokeWidth;
  const canvasSize = size + 2 * canvasMargin;
  const knob = {
    cy: -radius,
    fill: colors[color],
    transform: `rotate(${arcFraction * 360})`,
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View
        aria-hidden
        style={[styles.canvas, { top: -canvasMargin, left: -canvasMargin }]}
      >
        <Svg
          width={canvasSize}
          height={canvasSize}
          viewBox={`${-canvasSize / 2} ${-canvasSize / 2} ${canvasSize} ${canvasSize}`}
        >
          <Circle
            r={radius}
            fill="none"
            stroke={colors[trackColor]}
            strokeWidth={strokeWidth}
          />
          {hasTicks && (
            <RingTicks
              outerRadius={size / 2 - strokeWidth - TICK_GAP}
              activeCount={Math.ceil(arcFraction * TICK_COUNT)}
              color={colors[color]}
              trackColor={colors[trackColor]}
            />
          )}
          {arcFraction > 0 && (
            <Circle
              r={radius}
              fill="none"
              stroke={colors[color]}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeDasharray={[arcFraction * circumference, circumference]}
              transform="rotate(-90)"
            />
          )}
          {hasKnob && <Circle {...knob} r={strokeWidth * 1.5} opacity={0.25} />}
          {hasKnob && <Circle {...knob} r={strokeWidth * 0.875} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface RingTicksProps {
  outerRadius: number;
  /** The number of ticks within the arc. */
  activeCount: number;
  color: string;
  trackColor: string;
}

/** Memoised, because the ring renders every second and its ticks rarely change. */
const RingTicks = memo(function RingTicks({
  outerRadius,
  activeCount,
  color,
  trackColor,
}: RingTicksProps) {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const tickFraction = index / TICK_COUNT;
    const isWithinArc = index < activeCount;
    const length = index % MAJOR_TICK_INTERVAL === 0 ? 8 : 4;
    return (
      <Line
        key={index}
        y1={-outerRadius}
        y2={length - outerRadius}
        stroke={isWithinArc ? color : trackColor}
        strokeOpacity={isWithinArc ? 0.45 : 1}
        strokeWidth={1.5}
        strokeLinecap="round"
        transform={`rotate(${tickFraction * 360})`}
      />
    );
  });
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
