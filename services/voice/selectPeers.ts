import type { Peer, PeerAddress } from './engineProtocol';

interface PresenceRow extends PeerAddress {
  joinedAt: { toMillis(): number };
}

function hasEnteredBefore(row: PresenceRow, otherRow: PresenceRow) {
  const differenceMs = row.joinedAt.toMillis() - otherRow.joinedAt.toMillis();
  return differenceMs === 0 ? row.userId < otherRow.userId : differenceMs < 0;
}

/**
 * The earlier entrant of each pair offers. It sees the new presence row while
 * the newcomer is still receiving its call token, which saves a round trip.
 */
export function selectPeers(rows: PresenceRow[], ownRow: PresenceRow): Peer[] {
  return rows
    .filter((row) => row.userId !== ownRow.userId)
    .map((row) => ({
      userId: row.userId,
      entryId: row.entryId,
      shouldOffer: hasEnteredBefore(ownRow, row),
    }));
}
