import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/styles';
import { formatClockTime, parseClockTime } from './clockTime';
import type { TimePickerProps } from './Device';

export function IosTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      locale={i18n.language}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={colors.primary}
      accessibilityLabel={accessibilityLabel}
      value={parseClockTime(value)}
      onValueChange={(_event, date) => onChange(formatClockTime(date))}
    />
  );
}
