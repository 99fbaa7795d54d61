import type { TimePickerProps } from '@/services/device/Device';

/** Playwright sets it with `getByLabel(label).fill('23:00')`. */
export function BrowserTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
