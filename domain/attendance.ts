import {
  type FocusSchedule,
  getCycleDurationMs,
  getPhaseDurationMs,
  getScheduledEndMs,
} from './focusPhase';
import type { TimeInterval } from './time';

/** Returns the union of `intervals` as sorted, disjoint, non-empty intervals. */
export function mergeIntervals(intervals: TimeInterval[]): TimeInterval[] {
  const sortedIntervals = intervals
    .filter(({ startMs, endMs }) => endMs > startMs)
    .sort((a, b) => a.startMs - b.startMs);
  const merged: TimeInterval[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = merged.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** Work time and completed work phases from the session's start until `timeMs`. */
function getProgress(schedule: FocusSchedule, timeMs: number) {
  const endMs = Math.min(timeMs, getScheduledEndMs(schedule) ?? Infinity);
  const elapsedMs = Math.max(0, endMs - schedule.startedAtMs);
  const cycleMs = getCycleDurationMs(schedule);
  const workPhaseMs = getPhaseDurationMs(schedule, 'work');
  const workMs =
    Math.floor(elapsedMs / cycleMs) * workPhaseMs +
    Math.min(elapsedMs % cycleMs, workPhaseMs);
  return { workMs, cycleCount: Math.floor(workMs / workPhaseMs) };
}

/**
 * The work time inside `intervals` (periods of presence, which may overlap),
 * and the number of work phases that ended inside them.
 */
export function getAttendance(
  schedule: FocusSchedule,
  intervals: TimeInterval[],
): { workMs: number; cycleCount: number } {
  const attendance = { workMs: 0, cycleCount: 0 };
  for (const { startMs, endMs } of mergeIntervals(intervals)) {
    const before = getProgress(schedule, startMs);
    const after = getProgress(schedule, endMs);
    attendance.workMs += after.workMs - before.workMs;
    attendance.cycleCount += after.cycleCount - before.cycleCount;
  }
  return attendance;
}
