import type { FocusSession } from '@/domain/models';
import type { RunningPhase } from '@/domain/runningPhase';
import { useServerTime } from '@/hooks/useServerTime';

export interface PhaseProps {
  session: FocusSession;
  phase: RunningPhase;
}

/** The time left in `phase`, rounded up to `stepMs`. The caller re-renders on each step. */
export function useRemainingTime(
  { session, phase }: PhaseProps,
  stepMs: number,
) {
  const nowMs = useServerTime(session.startedAtMs, stepMs);
  const durationMs = phase.endMs - phase.startMs;
  const remainingMs = Math.min(durationMs, Math.max(0, phase.endMs - nowMs));
  return { remainingMs, remainingFraction: remainingMs / durationMs };
}
