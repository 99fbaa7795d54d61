import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii, useTheme } from '@/styles';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

interface SwitchRowProps extends Omit<
  SettingsRowProps,
  'onPress' | 'trailing' | 'value'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbOffsetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: THUMB_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            rowProps.disabled && styles.disabled,
            { backgroundColor: isOn ? colors.primary : colors.borderStrong },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.switchThumb },
              thumbOffsetStyle,
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.full },
  thumb: { width: 27, height: 27, borderRadius: radii.full },
  disabled: { opacity: 0.4 },
});
