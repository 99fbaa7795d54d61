import { ActivityIndicator, View } from 'react-native';
import { useTheme, type ColorToken } from '@/styles';

interface SpinnerProps {
  /** Without it, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorToken;
}

/** `ActivityIndicator` does not translate `aria-*` props, so a view carries them. */
export function Spinner({ label, color = 'primary' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
    >
      <ActivityIndicator aria-hidden color={colors[color]} />
    </View>
  );
}
