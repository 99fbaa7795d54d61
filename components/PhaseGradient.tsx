import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { useTheme } from '@/styles';

/** A view filled with the gradient of the nearest `PhaseTheme`. */
export function PhaseGradient({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.phaseTop, colors.phaseBottom]}
      style={[{ backgroundColor: colors.phaseTop }, style]}
      {...viewProps}
    />
  );
}
