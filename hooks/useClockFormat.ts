import { useMemo } from 'react';
import { useDevice, usePreferences } from './useStores';

const DAY_PERIOD = /^\D+|\D+$/g;

/** Formats times of day in the user's language, time zone and 12- or 24-hour setting. */
export function useClockFormat() {
  const device = useDevice();
  const language = usePreferences((state) => state.language);
  const timeZone = device.getTimeZone();
  const hourCycle = device.uses24HourClock() ? 'h23' : 'h12';

  return useMemo(() => {
    const formatter = new Intl.DateTimeFormat(language, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
      timeZone,
    });
    const formatTime = (timeMs: number) => formatter.format(timeMs);
    return {
      formatTime,
      /** Without AM or PM, for times close to the present. */
      formatShortTime: (timeMs: number) =>
        formatTime(timeMs).replace(DAY_PERIOD, ''),
    };
  }, [hourCycle, language, timeZone]);
}
