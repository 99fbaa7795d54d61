/** Converts 'HH:mm' to a local Date on a fixed day, so that today's DST gap cannot shift it. */
export function parseClockTime(clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(2020, 0, 15, hours, minutes);
}

/** Formats the local time of `date` as 'HH:mm'. */
export function formatClockTime(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
