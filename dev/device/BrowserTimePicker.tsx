import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { parseClockTime } from '@/services/device/clockTime';
import type { TimePickerProps } from '@/services/device/Device';
import { radii, sizes, spacing, useTheme } from '@/styles';

/**
 * A chip of the size that a phone shows, under a transparent time input.
 * Playwright sets it with `getByLabel(label).fill('23:00')`.
 */
export function BrowserTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.target}>
      <AppText style={[styles.chip, { backgroundColor: colors.surfaceMuted }]}>
        {parseClockTime(value).toLocaleTimeString(i18n.language, {
          timeStyle: 'short',
        })}
      </AppText>
      <input
        type="time"
        aria-label={accessibilityLabel}
        value={value}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          // The value is empty while a segment is cleared.
          if (target.value) onChange(target.value);
        }}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          opacity: 0,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
});
