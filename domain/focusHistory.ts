import { getAttendance } from './attendance';
import type { LocalCalendar } from './localDay';
import type { FocusRecord } from './models';
import { MINUTE_MS, type TimeInterval } from './time';

export const CHART_DAY_COUNT = 7;

/** The part of a session that the user attended on one local day. */
export interface HistoryEntry extends TimeInterval {
  record: FocusRecord;
  day: number;
  workMinutes: number;
}

export interface DayTotal {
  /** See `LocalCalendar.getDay`. */
  day: number;
  workMinutes: number;
}

export interface HistoryDay extends DayTotal {
  /** Newest first. */
  entries: HistoryEntry[];
}

export function toWholeMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

export function sumWorkMinutes(totals: DayTotal[]): number {
  return totals.reduce((sum, { workMinutes }) => sum + workMinutes, 0);
}

/** The entries' `workMinutes` add up to the record's rounded total. */
export function splitRecordByDay(
  record: FocusRecord,
  calendar: LocalCalendar,
): HistoryEntry[] {
  function getMinutesUntil(timeMs: number): number {
    const earlierIntervals = record.intervals.map(({ startMs, endMs }) => ({
      startMs,
      endMs: Math.min(endMs, timeMs),
    }));
    return toWholeMinutes(getAttendance(record, earlierIntervals).workMs);
  }

  const spansByDay = new Map<number, TimeInterval>();
  for (const interval of record.intervals) {
    let { startMs } = interval;
    while (startMs < interval.endMs) {
      const day = calendar.getDay(startMs);
      const endMs =
        calendar.getDay(interval.endMs) === day
          ? interval.endMs
          : calendar.getDayEndMs(startMs);
      spansByDay.set(day, {
        startMs: spansByDay.get(day)?.startMs ?? startMs,
        endMs,
      });
      startMs = endMs;
    }
  }

  return [...spansByDay].map(([day, span]) => ({
    ...span,
    record,
    day,
    workMinutes: getMinutesUntil(span.endMs) - getMinutesUntil(span.startMs),
  }));
}

/** Newest first. Entries without a whole minute of work are left out. */
export function groupRecordsByDay(
  records: FocusRecord[],
  calendar: LocalCalendar,
): HistoryDay[] {
  const entries = records
    .flatMap((record) => splitRecordByDay(record, calendar))
    .filter(({ workMinutes }) => workMinutes > 0)
    .sort((a, b) => b.startMs - a.startMs);

  const days: HistoryDay[] = [];
  for (const entry of entries) {
    const { day, workMinutes } = entry;
    const lastDay = days.at(-1);
    if (lastDay?.day === day) {
      lastDay.entries.push(entry);
      lastDay.workMinutes += workMinutes;
    } else {
      days.push({ day, workMinutes, entries: [entry] });
    }
  }
  return days;
}

/** One total for each of the `CHART_DAY_COUNT` days up to `today`, oldest first. */
export function getChartTotals(days: DayTotal[], today: number): DayTotal[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const day = today - CHART_DAY_COUNT + 1 + index;
    const workMinutes = days.find((each) => each.day === day)?.workMinutes ?? 0;
    return { day, workMinutes };
  });
}
