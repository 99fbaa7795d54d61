import type { TimePickerProps } from '@/services/device/Device';
import { radii, sizes, spacing, typography, useTheme } from '@/styles';

/** Playwright sets it with `getByLabel(label).fill('23:00')`. */
export function BrowserTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => {
        // The value is empty while a segment is cleared.
        if (target.value) onChange(target.value);
      }}
      style={{
        height: sizes.touchTarget,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.input,
        font: `${typography.body.fontSize}px system-ui, sans-serif`,
        color: colors.text,
        backgroundColor: colors.surfaceMuted,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
