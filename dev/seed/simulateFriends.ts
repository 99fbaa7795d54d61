import type { Timestamp } from 'firebase-admin/firestore';
import { getAdmin } from '@/dev/server/admin';
import type { HeadlessUser } from '@/dev/server/headlessUser';
import type { SpaceDocument } from '@/domain/documents';
import { getFocusPhase } from '@/domain/focusPhase';

type Space = SpaceDocument<Timestamp>;

/** Returns the space that `userId` is in, or null. */
export async function getCurrentSpace(userId: string) {
  const { firestore } = getAdmin();
  const user = await firestore.doc(`users/${userId}`).get();
  const spaceId: string | undefined = user.get('currentSpaceId');
  if (!spaceId) return null;
  const snapshot = await firestore.doc(`spaces/${spaceId}`).get();
  return { spaceId, ...(snapshot.data() as Space) };
}

function isWorkPhase({ focus }: Space): boolean {
  if (focus?.state !== 'running') return false;
  const schedule = { ...focus, startedAtMs: focus.startedAt.toMillis() };
  return getFocusPhase(schedule, Date.now()).kind === 'work';
}

async function followFocusPhase(user: HeadlessUser): Promise<void> {
  const space = await getCurrentSpace(user.userId);
  if (!space) return;
  const muted = isWorkPhase(space);
  const presence = await getAdmin()
    .firestore.doc(`spaces/${space.spaceId}/presence/${user.userId}`)
    .get();
  if (presence.get('muted') === !muted) await user.updatePresence({ muted });
}

async function acceptFriendRequests(user: HeadlessUser): Promise<void> {
  const requests = await getAdmin()
    .firestore.collection('friendships')
    .where('addresseeId', '==', user.userId)
    .where('status', '==', 'pending')
    .get();
  for (const request of requests.docs) {
    await user.call('acceptFriend', { userId: request.get('requesterId') });
  }
}

/** Runs one simulation step: each of `users` accepts friend requests and is muted only during work. */
export async function simulateFriends(users: HeadlessUser[]): Promise<void> {
  for (const user of users) {
    await acceptFriendRequests(user);
    await followFocusPhase(user);
  }
}
