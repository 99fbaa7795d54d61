import { getFocusPhase, getPhaseDurationMs } from './focusPhase';
import type { FocusSession } from './models';
import type { TimeInterval } from './time';

export interface RunningPhase extends TimeInterval {
  kind: 'work' | 'break';
  cycleIndex: number;
}

/** Null without a running session, which includes one that is past its scheduled end. */
export function getRunningPhase(
  session: FocusSession | null | undefined,
  nowMs: number,
): RunningPhase | null {
  if (session?.state !== 'running') return null;
  const { kind, cycleIndex, remainingMs } = getFocusPhase(session, nowMs);
  if (kind === 'finished') return null;
  const endMs = Math.max(nowMs, session.startedAtMs) + remainingMs;
  const startMs = endMs - getPhaseDurationMs(session, kind);
  return { kind, cycleIndex, startMs, endMs };
}
