import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { Backend } from '../common/Backend';
import { deleteMatches, drainQuery } from '../common/bulkWrites';
import { getCollection, getCollectionGroup } from '../common/collections';
import { UnitOfWork } from '../common/UnitOfWork';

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

function eraseFromFocusSessions(db: Firestore, userId: string) {
  const sessions = getCollection(db, 'focusSessions').where(
    'participantIds',
    'array-contains',
    userId,
  );
  return drainQuery(sessions, (batch, session) => {
    const { startedBy, stoppedBy } = session.data();
    batch.update(session.ref, {
      participantIds: FieldValue.arrayRemove(userId),
      ...(startedBy === userId && { startedBy: DELETED_USER_ID }),
      ...(stoppedBy === userId && { stoppedBy: DELETED_USER_ID }),
    });
  });
}

/** Transactional, because a new session may replace a copy at any time. */
function eraseFromFocusCopies(backend: Backend, userId: string) {
  const spaces = getCollection(backend.db, 'spaces');
  return UnitOfWork.run(backend, async (unit) => {
    for (const field of ['focus.startedBy', 'focus.stoppedBy']) {
      const matches = await unit.query(spaces.where(field, '==', userId));
      for (const { ref } of matches)
        unit.update(ref, { [field]: DELETED_USER_ID });
    }
  });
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
    eraseFromFocusSessions(db, userId),
    eraseFromFocusCopies(backend, userId),
    eraseFromMuteLists(db, userId),
    deleteMatches(alerts.where('copiedUserIds', 'array-contains', userId)),
    deleteMatches(signals.where('senderId', '==', userId)),
    deleteMatches(signals.where('addresseeId', '==', userId)),
  ]);
}
