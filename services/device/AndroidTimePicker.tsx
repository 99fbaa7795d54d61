import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/styles';
import { formatClockTime, parseClockTime } from './clockTime';
import type { TimePickerProps } from './Device';

/** Android has no inline picker, so a chip opens the system dialog. */
export function AndroidTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const is24Hour = uses24hourClock ?? true;
  const date = parseClockTime(value);
  const timeText = date.toLocaleTimeString(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
  });

  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour,
      onValueChange: (_event, pickedDate) =>
        onChange(formatClockTime(pickedDate)),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: timeText }}
      onPress={openDialog}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.chip,
          { color: colors.text, backgroundColor: colors.surfaceMuted },
        ]}
      >
        {timeText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    ...typography.body,
    fontVariant: ['tabular-nums'],
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
