import type {
  CollectionReference,
  Firestore,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';
import type {
  AccessDocument,
  AlertDocument,
  DeviceTokenDocument,
  FocusRecordDocument,
  FocusSessionDocument,
  FriendshipDocument,
  NotifyPrefDocument,
  PresenceDocument,
  SignalDocument,
  SpaceDocument,
  UserDocument,
} from '@/domain/documents';

export type User = UserDocument<Timestamp> & {
  /** Present from the first step of `deleteAccount` until its last. */
  isDeleting?: true;
};
export type Friendship = FriendshipDocument<Timestamp>;
export type Space = SpaceDocument<Timestamp>;
export type Presence = PresenceDocument<Timestamp>;
export type FocusRecord = FocusRecordDocument<Timestamp>;
export type NotifyPref = NotifyPrefDocument<Timestamp>;

interface DocumentsByCollection {
  users: User;
  friendships: Friendship;
  spaces: Space;
  focusSessions: FocusSessionDocument<Timestamp>;
  notifyPrefs: NotifyPref;
  deviceTokens: DeviceTokenDocument<Timestamp>;
  friendCodes: { userId: string };
  avatars: { userId: string; jpeg: Buffer };
  signInCodes: { codeHash: string; attemptCount: number; expiresAt: Timestamp };
  rateLimits: { requestTimesMs: number[]; expiresAt: Timestamp };
}

interface DocumentsBySubcollection {
  access: AccessDocument;
  presence: Presence;
  signals: SignalDocument<Timestamp>;
  focusRecords: FocusRecord;
  alerts: AlertDocument<Timestamp>;
}

const PARENT_COLLECTIONS = {
  access: 'spaces',
  presence: 'spaces',
  signals: 'spaces',
  focusRecords: 'users',
  alerts: 'users',
} as const;

export function getCollection<Name extends keyof DocumentsByCollection>(
  db: Firestore,
  name: Name,
) {
  return db.collection(name) as CollectionReference<
    DocumentsByCollection[Name]
  >;
}

/** `parentId` is a space ID or a user ID; see `PARENT_COLLECTIONS`. */
export function getSubcollection<Name extends keyof DocumentsBySubcollection>(
  db: Firestore,
  parentId: string,
  name: Name,
) {
  return db.collection(
    `${PARENT_COLLECTIONS[name]}/${parentId}/${name}`,
  ) as CollectionReference<DocumentsBySubcollection[Name]>;
}

export function getCollectionGroup<Name extends keyof DocumentsBySubcollection>(
  db: Firestore,
  name: Name,
) {
  return db.collectionGroup(name) as Query as Query<
    DocumentsBySubcollection[Name]
  >;
}
