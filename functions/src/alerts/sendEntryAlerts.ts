import * as logger from 'firebase-functions/logger';
import type { Backend } from '../common/Backend';
import {
  getSubcollection,
  type NotifyPref,
  type Space,
} from '../common/collections';
import { splitIntoChunks } from '../common/splitIntoChunks';
import { queryFriendships } from '../friends/friendships';
import { isRowLive } from '../spaces/occupancy';
import { getSpaceRef } from '../spaces/spaces';
import { claimRecipients, type Entry } from './claimRecipients';
import { formatEntryAlert } from './formatEntryAlert';

const RECIPIENTS_PER_TRANSACTION = 100;

async function loadPresentUserIds({ db, clock }: Backend, spaceId: string) {
  const { docs } = await getSubcollection(db, spaceId, 'presence').get();
  return docs
    .filter((row) => isRowLive(row.data(), clock.now()))
    .map(({ id }) => id);
}

/** The users who blocked `userId` or are blocked by them. */
async function loadBlockedUserIds({ db }: Backend, userId: string) {
  const { docs } = await queryFriendships(db, userId)
    .where('status', '==', 'blocked')
    .get();
  return docs
    .map((friendship) => friendship.data())
    .map(({ requesterId, addresseeId }) =>
      requesterId === userId ? addresseeId : requesterId,
    );
}

/** Never rejects, so that one failure does not affect the other recipients. */
async function sendAlert(
  { pushSender }: Backend,
  { spaceId, entrantId }: Entry,
  space: Space,
  entrantName: string,
  recipient: NotifyPref,
): Promise<void> {
  const recipientId = recipient.userId;
  try {
    await pushSender.send({
      recipientId,
      spaceId,
      body: formatEntryAlert(entrantName, space, recipient),
      copiedUserIds: [...new Set([entrantId, space.ownerId])],
    });
  } catch (error) {
    logger.error('Sending an entry alert failed', error, {
      recipientId,
      spaceId,
    });
  }
}

/** Handles the creation of a presence row. Sends nothing if the entrant has already left. */
export async function sendEntryAlerts(
  backend: Backend,
  entry: Entry,
): Promise<void> {
  const { spaceId, entrantId } = entry;
  const [spaceSnapshot, presentIds, blockedIds] = await Promise.all([
    getSpaceRef(backend.db, spaceId).get(),
    loadPresentUserIds(backend, spaceId),
    loadBlockedUserIds(backend, entrantId),
  ]);
  const space = spaceSnapshot.data();
  const entrant = space?.occupants[entrantId];
  if (!space || !entrant || !presentIds.includes(entrantId)) return;

  const excludedIds = new Set([...presentIds, ...blockedIds]);
  const candidateIds = space.memberIds.filter((id) => !excludedIds.has(id));
  await Promise.all(
    splitIntoChunks(candidateIds, RECIPIENTS_PER_TRANSACTION).map(
      async (userIds) => {
        const recipients = await claimRecipients(backend, entry, userIds).catch(
          (error: unknown) => {
            // A rejection would end the invocation before the other chunks are sent.
            logger.error('Claiming alert recipients failed', error, {
              spaceId,
            });
            return [];
          },
        );
        await Promise.all(
          recipients.map((recipient) =>
            sendAlert(backend, entry, space, entrant.displayName, recipient),
          ),
        );
      },
    ),
  );
}
