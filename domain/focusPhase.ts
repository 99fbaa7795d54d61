import type { FocusSettings } from './focusSettings';
import { MINUTE_MS } from './time';

export interface FocusSchedule extends FocusSettings {
  startedAtMs: number;
}

export interface FocusPhase {
  kind: 'work' | 'break' | 'finished';
  /** Zero-based; the last cycle's index once finished. */
  cycleIndex: number;
  remainingMs: number;
}

export function getCycleDurationMs(settings: FocusSettings): number {
  return (settings.workMin + settings.breakMin) * MINUTE_MS;
}

export function getPhaseDurationMs(
  settings: FocusSettings,
  kind: 'work' | 'break',
): number {
  return (kind === 'work' ? settings.workMin : settings.breakMin) * MINUTE_MS;
}

/** The end of the last break, or null for a session that runs until stopped. */
export function getScheduledEndMs(schedule: FocusSchedule): number | null {
  return schedule.cycles === null
    ? null
    : schedule.startedAtMs + schedule.cycles * getCycleDurationMs(schedule);
}

/** A `nowMs` before `startedAtMs` counts as the first instant of the session. */
export function getFocusPhase(
  schedule: FocusSchedule,
  nowMs: number,
): FocusPhase {
  const elapsedMs = Math.max(0, nowMs - schedule.startedAtMs);
  const cycleMs = getCycleDurationMs(schedule);
  const cycleIndex = Math.floor(elapsedMs / cycleMs);
  if (schedule.cycles !== null && cycleIndex >= schedule.cycles) {
    return {
      kind: 'finished',
      cycleIndex: schedule.cycles - 1,
      remainingMs: 0,
    };
  }

  const workMs = getPhaseDurationMs(schedule, 'work');
  const cycleOffsetMs = elapsedMs % cycleMs;
  return cycleOffsetMs < workMs
    ? { kind: 'work', cycleIndex, remainingMs: workMs - cycleOffsetMs }
    : { kind: 'break', cycleIndex, remainingMs: cycleMs - cycleOffsetMs };
}
