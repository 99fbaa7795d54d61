import * as z from 'zod/v3';

export interface QuietHours {
  /** 'HH:mm' in `timeZone`; null when quiet hours are off. */
  quietStart: string | null;
  quietEnd: string | null;
  /** IANA name. */
  timeZone: string;
}

// Constructing an Intl.DateTimeFormat costs far more than formatting with it.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getClockFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getClockFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone);

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const quietRangeSchema = z
  .object({ quietStart: clockTimeSchema, quietEnd: clockTimeSchema })
  .refine((range) => range.quietStart !== range.quietEnd, 'quiet-hours-equal');
export type QuietRange = z.infer<typeof quietRangeSchema>;

/** The range includes `quietStart`, excludes `quietEnd` and may span midnight. */
export function isWithinQuietHours(
  { quietStart, quietEnd, timeZone }: QuietHours,
  nowMs: number,
): boolean {
  if (!quietStart || !quietEnd) return false;
  const localTime = getClockFormatter(timeZone).format(nowMs);
  return quietStart <= quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
}
