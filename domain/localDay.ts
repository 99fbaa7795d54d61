import { DAY_MS, MINUTE_MS } from './time';

/** Longer than any calendar day, also on a daylight saving change. */
const MAX_DAY_MINUTES = 48 * 60;

export interface LocalCalendar {
  /** The local date of `timeMs`, as a count of days since 1970-01-01. */
  getDay(timeMs: number): number;
  /** The first instant of the local date after that of `timeMs`. */
  getDayEndMs(timeMs: number): number;
}

/** `timeZone` is an IANA name. */
export function createLocalCalendar(timeZone: string): LocalCalendar {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });

  function getDay(timeMs: number): number {
    const [month, day, year] = formatter.format(timeMs).split('/');
    return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
  }

  // A binary search, because a day may last 23 or 25 hours, or lack a 00:00.
  function getDayEndMs(timeMs: number): number {
    const day = getDay(timeMs);
    let lowMinute = Math.floor(timeMs / MINUTE_MS);
    let highMinute = lowMinute + MAX_DAY_MINUTES;
    while (highMinute - lowMinute > 1) {
      const middleMinute = Math.floor((lowMinute + highMinute) / 2);
      if (getDay(middleMinute * MINUTE_MS) > day) highMinute = middleMinute;
      else lowMinute = middleMinute;
    }
    return highMinute * MINUTE_MS;
  }

  return { getDay, getDayEndMs };
}
