import { Timestamp } from 'firebase-admin/firestore';
import { getAttendance } from '@/domain/attendance';
import { DEFAULT_FOCUS_SETTINGS } from '@/domain/focusSettings';
import { MINUTE_MS } from '@/domain/time';
import { getAdmin } from './fixtures';

/** Stores a record of a 25/5 session that `user` attended for its first `durationMin` minutes. */
export function addFocusRecord(user, { startMs, durationMin, ...overrides }) {
  const intervals = [{ startMs, endMs: startMs + durationMin * MINUTE_MS }];
  const settings = { ...DEFAULT_FOCUS_SETTINGS, cycles: null };
  const schedule = { ...settings, startedAtMs: startMs };
  return getAdmin()
    .firestore.collection(`users/${user.userId}/focusRecords`)
    .add({
      ...settings,
      startedAt: Timestamp.fromMillis(startMs),
      spaceType: 'room',
      spaceOwnerId: user.userId,
      spaceName: 'Thesis crew',
      intervals,
      attendedMs: getAttendance(schedule, intervals).workMs,
      goal: '',
      goalDone: false,
      companions: {},
      copiedUserIds: [user.userId],
      ...overrides,
    });
}
