import type { Timestamp } from 'firebase-admin/firestore';
import { type FocusSchedule, getScheduledEndMs } from '@/domain/focusPhase';
import type { FocusSettings } from '@/domain/focusSettings';

type StoredSchedule = FocusSettings & { startedAt: Timestamp };

export function toSchedule(session: StoredSchedule): FocusSchedule {
  const { workMin, breakMin, cycles, startedAt } = session;
  return { workMin, breakMin, cycles, startedAtMs: startedAt.toMillis() };
}

/** Infinity for a session that runs until stopped. */
export function getSessionEndMs(session: StoredSchedule): number {
  return getScheduledEndMs(toSchedule(session)) ?? Infinity;
}
