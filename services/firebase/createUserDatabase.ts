import {
  arrayRemove,
  arrayUnion,
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import type {
  FocusRecordDocument,
  FriendshipDocument,
} from '@/domain/documents';
import type { FocusRecordRange, UserDatabase } from './Backend';
import {
  toAlertSettings,
  toContact,
  toFocusRecord,
  toPresence,
  toSpace,
  toUser,
} from './converters';
import { watchDocument, watchQuery } from './listeners';
import { throwAppError } from './toAppError';

function toConstraints({ fromMs, beforeMs, maxCount }: FocusRecordRange) {
  const constraints: QueryConstraint[] = [orderBy('startedAt', 'desc')];
  if (fromMs !== undefined) {
    constraints.push(where('startedAt', '>=', Timestamp.fromMillis(fromMs)));
  }
  if (beforeMs !== undefined) {
    constraints.push(where('startedAt', '<', Timestamp.fromMillis(beforeMs)));
  }
  if (maxCount !== undefined) constraints.push(limit(maxCount));
  return constraints;
}

export function createUserDatabase(
  firestore: Firestore,
  userId: string,
): UserDatabase {
  const userReference = doc(firestore, 'users', userId);
  const focusRecords = collection(userReference, 'focusRecords');
  const alertSettings = doc(firestore, 'notifyPrefs', userId);
  const deviceTokens = collection(firestore, 'deviceTokens');
  const spaces = collection(firestore, 'spaces');
  let networkRestart = Promise.resolve();

  return {
    watchUser: (observer) => watchDocument(userReference, toUser, observer),
    watchSpaces: (observer) =>
      watchQuery(
        query(spaces, where('memberIds', 'array-contains', userId)),
        toSpace,
        observer,
      ),
    watchContacts: (observer) =>
      watchQuery(
        query(
          collection(firestore, 'friendships'),
          where('visibleToIds', 'array-contains', userId),
        ),
        (_id, data: FriendshipDocument<Timestamp>) => toContact(userId, data),
        observer,
      ),
    watchPresence: (spaceId, observer) =>
      watchQuery(collection(spaces, spaceId, 'presence'), toPresence, observer),
    watchAlertSettings: (observer) =>
      watchDocument(alertSettings, toAlertSettings, observer),
    watchFocusRecord: (sessionId, observer) =>
      watchDocument(doc(focusRecords, sessionId), toFocusRecord, observer),

    async loadFocusRecords(range) {
      // A server read fails at once while the network is disabled.
      await Promise.allSettled([networkRestart]);
      const snapshot = await getDocsFromServer(
        query(focusRecords, ...toConstraints(range)),
      ).catch(throwAppError);
      return snapshot.docs.map((record) =>
        toFocusRecord(
          record.id,
          record.data() as FocusRecordDocument<Timestamp>,
        ),
      );
    },

    updatePresence: ({ spaceId, entryId }, changes) =>
      updateDoc(doc(spaces, spaceId, 'presence', userId), {
        ...changes,
        entryId,
      }),
    updateAlertSettings: (changes) => updateDoc(alertSettings, changes),
    setAlertsMuted: (otherUserId, isMuted) =>
      updateDoc(alertSettings, {
        mutedFriendIds: (isMuted ? arrayUnion : arrayRemove)(otherUserId),
      }),
    setRecordGoalDone: (sessionId, goalDone) =>
      updateDoc(doc(focusRecords, sessionId), { goalDone }),
    saveDeviceToken: (token, platform) =>
      setDoc(doc(deviceTokens, token), {
        userId,
        token,
        platform,
        updatedAt: serverTimestamp(),
      }),
    deleteDeviceToken: (token) => deleteDoc(doc(deviceTokens, token)),

    restartNetwork() {
      networkRestart = disableNetwork(firestore).then(() =>
        enableNetwork(firestore),
      );
      return networkRestart;
    },
  };
}
