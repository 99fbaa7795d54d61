import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '@/domain/time';
import { usePreferences } from '@/hooks/useStores';

const MINUTES_PER_HOUR = 60;

function getYear(day: number): number {
  return new Date(day * DAY_MS).getUTCFullYear();
}

/** Formats durations, and days as `LocalCalendar.getDay` counts them. */
export function useHistoryFormat(today: number) {
  const { t } = useTranslation();
  const language = usePreferences((state) => state.language);

  return useMemo(() => {
    function createDayFormatter(options: Intl.DateTimeFormatOptions) {
      const formatter = new Intl.DateTimeFormat(language, {
        ...options,
        weekday: 'short',
        timeZone: 'UTC',
      });
      return (day: number) => formatter.format(day * DAY_MS);
    }
    const dateOptions = { month: 'short', day: 'numeric' } as const;
    const formatDate = createDayFormatter(dateOptions);
    const formatDateWithYear = createDayFormatter({
      ...dateOptions,
      year: 'numeric',
    });

    return {
      formatWeekday: createDayFormatter({}),
      formatDay(day: number): string {
        if (day === today) return t('history.today');
        if (day === today - 1) return t('history.yesterday');
        return getYear(day) === getYear(today)
          ? formatDate(day)
          : formatDateWithYear(day);
      },
      formatMinutes(totalMinutes: number): string {
        const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
        const minutes = totalMinutes % MINUTES_PER_HOUR;
        if (hours === 0) return t('history.minutes', { minutes });
        if (minutes === 0) return t('history.hours', { hours });
        return t('history.hoursAndMinutes', { hours, minutes });
      },
    };
  }, [language, t, today]);
}
