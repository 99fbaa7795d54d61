import { useMemo } from 'react';
import { useDevice, usePreferences } from './useStores';

const DAY_PERIOD = /^\D+|\D+$/g;

/** Formats times of day in the user's language, time zone and 12- or 24-hour setting. */
export function useClockFormat() {
  const device = useDevice();
  const language = usePreferences((state) => state.language);
  const timeZone = device.getTimeZone();
  const is24Hour = device.uses24HourClock();

  return useMemo(() => {
    const formatter = new Intl.DateTimeFormat(language, {
      hour: 'numeric',
      minute: '2-digit',
      ...(is24Hour !== null && { hourCycle: is24Hour ? 'h23' : 'h12' }),
      timeZone,
    });
    const formatTime = (timeMs: number) => formatter.format(timeMs);
    return {
      formatTime,
      /** Without AM or PM, for times close to the present. */
      formatShortTime: (timeMs: number) =>
        formatTime(timeMs).replace(DAY_PERIOD, ''),
    };
  }, [is24Hour, language, timeZone]);
}
