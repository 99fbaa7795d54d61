import { View } from 'react-native';
import {
  getTouchTargetMargin,
  typography,
  type ColorToken,
  type FontWeight,
} from '@/styles';
import { AppText } from './AppText';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface TextLinkProps extends Omit<PressTargetProps, 'children'> {
  label: string;
  variant?: 'subhead' | 'body';
  weight?: FontWeight;
  color?: ColorToken;
}

/** A text-only button that occupies one line of text in layout. */
export function TextLink({
  label,
  variant = 'subhead',
  weight = 'semibold',
  color = 'primary',
  style,
  ...targetProps
}: TextLinkProps) {
  const marginVertical = getTouchTargetMargin(typography[variant].lineHeight);
  return (
    <View style={style}>
      <PressTarget style={{ marginVertical }} {...targetProps}>
        <AppText
          variant={variant}
          weight={weight}
          color={targetProps.disabled ? 'textDisabled' : color}
          align="center"
        >
          {label}
        </AppText>
      </PressTarget>
    </View>
  );
}
