import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { ALERT_TTL_MS } from '@/domain/limits';
import type { Clock } from '../common/Backend';
import { getSubcollection } from '../common/collections';
import type { PushSender } from './PushSender';

/** Writes to the recipient's inbox, to which a running app listens. */
export function createInboxPushSender(db: Firestore, clock: Clock): PushSender {
  return {
    async send({ recipientId, spaceId, body, copiedUserIds }) {
      const nowMs = clock.now();
      await getSubcollection(db, recipientId, 'alerts').add({
        spaceId,
        body,
        copiedUserIds,
        createdAt: Timestamp.fromMillis(nowMs),
        expiresAt: Timestamp.fromMillis(nowMs + ALERT_TTL_MS),
      });
    },
  };
}
