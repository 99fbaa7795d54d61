import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { getButtonColors } from '@/components/buttonVariants';
import { Icon } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { radii, useTheme } from '@/styles';
import type { CallButton } from '../useCallButtons';

const CIRCLE_SIZE = 60;

interface CallControlProps extends CallButton {
  /** When defined, the control is a switch. */
  isOn?: boolean;
}

/** A round button with its caption inside the touch target. */
export function CallControl({
  label,
  icon,
  variant,
  disabled = false,
  isOn,
  onPress,
}: CallControlProps) {
  const { colors } = useTheme();
  const { fill, content } = getButtonColors(variant, disabled);
  return (
    <PressTarget
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      style={styles.control}
      onPress={onPress}
    >
      <View
        style={[
          styles.circle,
          {
            backgroundColor: colors[fill],
            borderColor: colors[fill === 'surface' ? 'border' : 'transparent'],
          },
        ]}
      >
        <Icon name={icon} size={icon === 'stop' ? 22 : 26} color={content} />
      </View>
      <AppText
        variant="caption"
        color={disabled ? 'textSecondary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    maxWidth: 90,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: 1,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
});
