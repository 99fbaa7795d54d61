import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { Backend } from '../common/Backend';
import { deleteMatches, drainQuery } from '../common/bulkWrites';
import { getCollection, getCollectionGroup } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';
import { getSpaceRef } from '../spaces/spaces';

/** Replaces the ID of a deleted user in fields that cannot be null. */
export const DELETED_USER_ID = 'deleted';

function eraseFromFocusRecords(db: Firestore, userId: string) {
  const records = getCollectionGroup(db, 'focusRecords').where(
    'copiedUserIds',
    'array-contains',
    userId,
  );
  return drainQuery(records, (batch, record) =>
    batch.update(record.ref, {
      [`companions.${userId}`]: FieldValue.delete(),
      copiedUserIds: FieldValue.arrayRemove(userId),
      ...(record.data().spaceOwnerId === userId && {
        spaceOwnerId: DELETED_USER_ID,
        spaceName: '',
      }),
    }),
  );
}

async function eraseFromFocusSessions(backend: Backend, userId: string) {
  const { docs } = await getCollection(backend.db, 'focusSessions')
    .where('participantIds', 'array-contains', userId)
    .get();
  for (const session of docs) {
    await UnitOfWork.run(backend, async (unit) => {
      const spaceRef = getSpaceRef(unit.db, session.data().spaceId);
      const hasCopy =
        (await unit.get(spaceRef))?.focus?.sessionId === session.id;
      for (const field of ['startedBy', 'stoppedBy'] as const) {
        if (session.data()[field] !== userId) continue;
        unit.update(session.ref, { [field]: DELETED_USER_ID });
        if (hasCopy) {
          unit.update(spaceRef, { [`focus.${field}`]: DELETED_USER_ID });
        }
      }
      unit.update(session.ref, {
        participantIds: FieldValue.arrayRemove(userId),
      });
    });
  }
}

function eraseFromMuteLists(db: Firestore, userId: string) {
  const prefs = getCollection(db, 'notifyPrefs').where(
    'mutedFriendIds',
    'array-contains',
    userId,
  );
  return drainQuery(prefs, (batch, { ref }) =>
    batch.update(ref, { mutedFriendIds: FieldValue.arrayRemove(userId) }),
  );
}

/** Removes the name, avatar and ID of `userId` from other users' documents. */
export async function eraseReferences(
  backend: Backend,
  userId: string,
): Promise<void> {
  const { db } = backend;
  const alerts = getCollectionGroup(db, 'alerts');
  const signals = getCollectionGroup(db, 'signals');
  await Promise.all([
    eraseFromFocusRecords(db, userId),
    eraseFromFocusSessions(backend, userId),
    eraseFromMuteLists(db, userId),
    deleteMatches(alerts.where('copiedUserIds', 'array-contains', userId)),
    deleteMatches(signals.where('senderId', '==', userId)),
    deleteMatches(signals.where('addresseeId', '==', userId)),
  ]);
}
