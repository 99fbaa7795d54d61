export interface ClockSample {
  /** Server time minus device time, accurate to half of `roundTripMs`. */
  offsetMs: number;
  roundTripMs: number;
}

export function createClockSample(
  sentAtMs: number,
  serverTimeMs: number,
  receivedAtMs: number,
): ClockSample {
  return {
    offsetMs: Math.round(serverTimeMs - (sentAtMs + receivedAtMs) / 2),
    roundTripMs: receivedAtMs - sentAtMs,
  };
}

/**
 * Keeps the sample with the lowest round-trip time. Samples whose error ranges
 * do not overlap show that the device clock moved, so `latest` wins then.
 */
export function selectClockSample(
  best: ClockSample | null,
  latest: ClockSample,
): ClockSample {
  if (best === null || latest.roundTripMs < best.roundTripMs) return latest;
  const toleranceMs = (best.roundTripMs + latest.roundTripMs) / 2;
  return Math.abs(latest.offsetMs - best.offsetMs) > toleranceMs
    ? latest
    : best;
}
