import { Timestamp } from 'firebase-admin/firestore';
import { ALERT_THROTTLE_MS } from '@/domain/limits';
import { isWithinQuietHours, timeZoneSchema } from '@/domain/quietHours';
import type { Backend } from '../common/Backend';
import { getCollection, type NotifyPref } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';

export interface Entry {
  spaceId: string;
  entrantId: string;
}

function isAlertAllowed(pref: NotifyPref, entrantId: string, nowMs: number) {
  // The rules cannot check that a client-written time zone exists.
  const timeZone = timeZoneSchema.catch('UTC').parse(pref.timeZone);
  return (
    pref.enabled &&
    !pref.mutedFriendIds.includes(entrantId) &&
    !isWithinQuietHours({ ...pref, timeZone }, nowMs)
  );
}

/** Omits the lapsed entries, which keeps the stored map small. */
function getActiveThrottles(pref: NotifyPref, nowMs: number) {
  return Object.fromEntries(
    Object.entries(pref.lastNotifiedAt).filter(
      ([, notifiedAt]) => nowMs - notifiedAt.toMillis() < ALERT_THROTTLE_MS,
    ),
  );
}

/**
 * Returns the preferences of those `candidateIds` who are due an alert, and
 * starts their throttle atomically, so that a repeated event claims nobody.
 */
export function claimRecipients(
  backend: Backend,
  { spaceId, entrantId }: Entry,
  candidateIds: string[],
): Promise<NotifyPref[]> {
  const notifyPrefs = getCollection(backend.db, 'notifyPrefs');
  return UnitOfWork.run(backend, async (unit) => {
    const { nowMs } = unit;
    const prefs = await unit.getAll(
      candidateIds.map((userId) => notifyPrefs.doc(userId)),
    );

    const recipients: NotifyPref[] = [];
    for (const pref of prefs) {
      if (!pref || !isAlertAllowed(pref, entrantId, nowMs)) continue;
      const throttles = getActiveThrottles(pref, nowMs);
      if (spaceId in throttles) continue;

      throttles[spaceId] = Timestamp.fromMillis(nowMs);
      unit.update(notifyPrefs.doc(pref.userId), { lastNotifiedAt: throttles });
      recipients.push(pref);
    }
    return recipients;
  });
}
