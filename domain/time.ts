export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The half-open range [startMs, endMs) in epoch milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Formats `durationMs` as m:ss, rounded up to a whole second. */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
