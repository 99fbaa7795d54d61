import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  fontWeights,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '@/styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
