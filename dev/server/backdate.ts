import { Timestamp } from 'firebase-admin/firestore';
import type { SpaceDocument } from '@/domain/documents';
import { getAdmin } from './admin';

/**
 * Makes the running focus session of `spaceId` exactly `elapsedMs` old, and moves
 * each occupant's `joinedAt` by the same amount, in the sources and their copies.
 */
export async function backdateFocus(
  spaceId: string,
  elapsedMs: number,
): Promise<void> {
  const { firestore } = getAdmin();
  const spaceRef = firestore.doc(`spaces/${spaceId}`);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(spaceRef);
    const { focus, occupants } = snapshot.data() as SpaceDocument<Timestamp>;
    if (focus?.state !== 'running') {
      throw new Error(`Space "${spaceId}" has no running focus session.`);
    }
    const startedAt = Timestamp.fromMillis(Date.now() - elapsedMs);
    const shiftMs = startedAt.toMillis() - focus.startedAt.toMillis();
    transaction.update(firestore.doc(`focusSessions/${focus.sessionId}`), {
      startedAt,
    });
    transaction.update(spaceRef, { 'focus.startedAt': startedAt });
    for (const [userId, occupant] of Object.entries(occupants)) {
      const joinedAt = Timestamp.fromMillis(
        occupant.joinedAt.toMillis() + shiftMs,
      );
      transaction.update(spaceRef.collection('presence').doc(userId), {
        joinedAt,
      });
      transaction.update(spaceRef, {
        [`occupants.${userId}.joinedAt`]: joinedAt,
      });
    }
  });
}
