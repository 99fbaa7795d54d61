/**
 * The shapes stored in Firestore. `Time` is the `Timestamp` class of the SDK in
 * use. A field without a value is stored as null, never omitted.
 */
import type { FocusSettings } from './focusSettings';
import type { Language } from './language';
import type { QuietHours } from './quietHours';
import type { TimeInterval } from './time';

export type SpaceType = 'room' | 'free';

export interface Profile {
  displayName: string;
  avatarUrl: string | null;
}

/** `users/{userId}` */
export interface UserDocument<Time> extends Profile {
  friendCode: string;
  freeSpaceId: string;
  currentSpaceId: string | null;
  createdAt: Time;
}

/** `friendships/{getFriendshipId(a, b)}` */
export interface FriendshipDocument<Time> {
  requesterId: string;
  addresseeId: string;
  status: 'pending' | 'accepted' | 'blocked';
  /** Both users, or only `blockedByIds` while `status` is `blocked`. */
  visibleToIds: string[];
  blockedByIds: string[];
  /** A block between strangers holds only a profile that the blocker could already see. */
  profiles: Record<string, Profile>;
  createdAt: Time;
}

/** `focusSessions/{sessionId}` */
export interface FocusSessionDocument<Time> extends FocusSettings {
  spaceId: string;
  startedBy: string;
  startedAt: Time;
  state: 'running' | 'stopped' | 'finished';
  endedAt: Time | null;
  /** Null unless a user stopped the session. */
  stoppedBy: string | null;
  participantIds: string[];
}

export interface FocusCopy<Time> extends Omit<
  FocusSessionDocument<Time>,
  'spaceId' | 'participantIds'
> {
  sessionId: string;
}

export interface OccupantCopy<Time> extends Profile {
  entryId: string;
  joinedAt: Time;
}

/** `spaces/{spaceId}` */
export interface SpaceDocument<Time> {
  ownerId: string;
  owner: Profile;
  type: SpaceType;
  /** Empty for a Free space, whose title is localised from its owner's name. */
  name: string;
  capacity: number;
  /** Everyone who may enter, the owner included. */
  memberIds: string[];
  occupants: Record<string, OccupantCopy<Time>>;
  /** The latest session, also after it ended. */
  focus: FocusCopy<Time> | null;
  createdAt: Time;
  deletedAt: Time | null;
}

/** `spaces/{spaceId}/access/{userId}` */
export interface AccessDocument {
  spaceId: string;
  userId: string;
}

/** `spaces/{spaceId}/presence/{userId}` */
export interface PresenceDocument<Time> {
  spaceId: string;
  userId: string;
  entryId: string;
  muted: boolean;
  /** Empty when the user has no goal. */
  goal: string;
  goalDone: boolean;
  joinedAt: Time;
  lastSeenAt: Time;
}

/** `spaces/{spaceId}/signals/{signalId}` */
export interface SignalDocument<Time> {
  senderId: string;
  senderEntryId: string;
  addresseeId: string;
  addresseeEntryId: string;
  /** Opaque to the server; at most `MAX_SIGNAL_PAYLOAD_LENGTH` characters. */
  payload: string;
  /** At most one hour after the server's time. */
  expiresAt: Time;
}

/** `users/{userId}/focusRecords/{sessionId}` */
export interface FocusRecordDocument<Time> extends FocusSettings {
  startedAt: Time;
  spaceType: SpaceType;
  spaceOwnerId: string;
  /** The Room's name, or the owner's for a Free space; empty once the owner's account is deleted. */
  spaceName: string;
  /** Disjoint periods of presence within the session. */
  intervals: TimeInterval[];
  /** Work time inside `intervals`. */
  attendedMs: number;
  goal: string;
  goalDone: boolean;
  /** The other people who were present at the same time, by user ID. */
  companions: Record<string, Profile>;
  /** Everyone whose name is copied here, so that account deletion finds the record. */
  copiedUserIds: string[];
}

/** `users/{userId}/alerts/{alertId}` */
export interface AlertDocument<Time> {
  spaceId: string;
  /** Everyone whose name is in `body`, so that account deletion finds the alert. */
  copiedUserIds: string[];
  body: string;
  createdAt: Time;
  expiresAt: Time;
}

/** The fields of `notifyPrefs/{userId}` that its owner writes. */
export interface AlertSettings extends QuietHours {
  enabled: boolean;
  mutedFriendIds: string[];
  language: Language;
}

/** `notifyPrefs/{userId}`, created with the profile. */
export interface NotifyPrefDocument<Time> extends AlertSettings {
  userId: string;
  lastNotifiedAt: Record<string, Time>;
}

/** `deviceTokens/{token}`; `updatedAt` is a server timestamp. */
export interface DeviceTokenDocument<Time> {
  userId: string;
  token: string;
  platform: 'ios' | 'android';
  updatedAt: Time;
}
