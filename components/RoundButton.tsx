import { StyleSheet, View } from 'react-native';
import { getTouchTargetMargin, radii, useTheme } from '@/styles';
import { getButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface RoundButtonProps extends Omit<PressTargetProps, 'children'> {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
  size?: number;
  iconSize?: number;
}

export function RoundButton({
  label,
  icon,
  variant = 'plain',
  size = 40,
  iconSize = 24,
  style,
  ...targetProps
}: RoundButtonProps) {
  const { colors } = useTheme();
  const { fill, content, outline } = getButtonColors(
    variant,
    Boolean(targetProps.disabled),
  );

  return (
    <View style={style}>
      <PressTarget
        aria-label={label}
        style={[styles.target, { margin: getTouchTargetMargin(size) }]}
        {...targetProps}
      >
        <View
          style={[
            styles.circle,
            {
              width: size,
              height: size,
              backgroundColor: colors[fill],
              borderColor: colors[outline ?? fill],
            },
          ]}
        >
          <Icon name={icon} size={iconSize} color={content} />
        </View>
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
