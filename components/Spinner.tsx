import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorToken } from '@/styles';

interface SpinnerProps {
  /** Without it, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'primary', size }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      color={colors[color]}
      size={size}
    />
  );
}
