import type { Timestamp } from 'firebase/firestore';
import type {
  AlertSettings,
  FocusCopy,
  FocusRecordDocument,
  FriendshipDocument,
  NotifyPrefDocument,
  PresenceDocument,
  SpaceDocument,
  UserDocument,
} from '@/domain/documents';
import {
  type Contact,
  type FocusRecord,
  type FocusSession,
  type Presence,
  type Space,
  toPerson,
  type User,
} from '@/domain/models';

const MISSING_PROFILE = { displayName: '', avatarUrl: null };

export function toUser(userId: string, data: UserDocument<Timestamp>): User {
  return {
    ...toPerson(userId, data),
    friendCode: data.friendCode,
    freeSpaceId: data.freeSpaceId,
  };
}

function toFocusSession({
  startedAt,
  endedAt,
  ...fields
}: FocusCopy<Timestamp>): FocusSession {
  return {
    ...fields,
    startedAtMs: startedAt.toMillis(),
    endedAtMs: endedAt?.toMillis() ?? null,
  };
}

export function toSpace(
  spaceId: string,
  data: SpaceDocument<Timestamp>,
): Space {
  return {
    spaceId,
    owner: toPerson(data.ownerId, data.owner),
    type: data.type,
    name: data.name,
    capacity: data.capacity,
    allowedUserIds:
      data.type === 'room'
        ? data.memberIds.filter((memberId) => memberId !== data.ownerId)
        : [],
    occupants: Object.entries(data.occupants)
      .sort(([, a], [, b]) => a.joinedAt.toMillis() - b.joinedAt.toMillis())
      .map(([userId, occupant]) => ({
        ...toPerson(userId, occupant),
        entryId: occupant.entryId,
      })),
    focus: data.focus && toFocusSession(data.focus),
    createdAtMs: data.createdAt.toMillis(),
    isDeleted: data.deletedAt !== null,
  };
}

export function toContact(
  viewerId: string,
  data: FriendshipDocument<Timestamp>,
): Contact {
  const isRequester = data.requesterId === viewerId;
  const userId = isRequester ? data.addresseeId : data.requesterId;
  const relationsByStatus = {
    accepted: 'friend',
    blocked: 'blocked',
    pending: isRequester ? 'outgoing' : 'incoming',
  } as const;
  return {
    ...toPerson(userId, data.profiles[userId] ?? MISSING_PROFILE),
    relation: relationsByStatus[data.status],
  };
}

export function toPresence(
  userId: string,
  { muted, goal, goalDone, lastSeenAt }: PresenceDocument<Timestamp>,
): Presence {
  return { userId, muted, goal, goalDone, lastSeenAtMs: lastSeenAt.toMillis() };
}

export function toAlertSettings(
  _userId: string,
  data: NotifyPrefDocument<Timestamp>,
): AlertSettings {
  const { enabled, mutedFriendIds, quietStart, quietEnd, timeZone, language } =
    data;
  return { enabled, mutedFriendIds, quietStart, quietEnd, timeZone, language };
}

export function toFocusRecord(
  sessionId: string,
  { startedAt, companions, ...fields }: FocusRecordDocument<Timestamp>,
): FocusRecord {
  return {
    ...fields,
    sessionId,
    startedAtMs: startedAt.toMillis(),
    companions: Object.entries(companions).map(([userId, profile]) =>
      toPerson(userId, profile),
    ),
  };
}
