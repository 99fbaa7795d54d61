import {
  addDoc,
  collection,
  onSnapshot,
  query,
  Timestamp,
  where,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { CallTokenClaims } from '@/domain/callToken';
import type { PresenceDocument, SignalDocument } from '@/domain/documents';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Peer, PeerAddress } from './engineProtocol';
import {
  decodeSignalPayload,
  encodeSignalPayload,
  type PeerSignal,
  type SignalPayload,
} from './peerSignal';
import { selectPeers } from './selectPeers';

const SIGNAL_TTL_MS = 5 * MINUTE_MS;
/** Writes are sent in order, so an immediate deletion would delay the reply by a round trip. */
const DELETION_DELAY_MS = SECOND_MS;

export interface SignallingListeners {
  /** Called on change. Empty while the local entry has no presence row. */
  onPeers(peers: Peer[]): void;
  /** Valid signals of current peers only, in the order of sending. */
  onSignal(sender: PeerAddress, signal: PeerSignal): void;
  onFailure(error: Error): void;
}

export interface Signalling {
  send(addressee: PeerAddress, signal: PeerSignal): void;
  close(): void;
}

export type OpenSignalling = (
  claims: CallTokenClaims,
  listeners: SignallingListeners,
) => Signalling;

/** Finds peers in `presence` and exchanges signals through `signals`. */
export function openFirestoreSignalling(
  firestore: Firestore,
  { spaceId, userId, entryId }: CallTokenClaims,
  listeners: SignallingListeners,
): Signalling {
  const signals = collection(firestore, 'spaces', spaceId, 'signals');
  // A rejected deletion makes its document appear again.
  const receivedIds = new Set<string>();
  // Signals that arrived before their sender's presence row.
  let inbox: (SignalPayload & { sender: PeerAddress })[] = [];
  let peers: Peer[] = [];
  let ownRow: PresenceDocument<Timestamp> | undefined;
  let sequence = 0;
  const pendingDeletions: DocumentReference[] = [];
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  function setPeers(nextPeers: Peer[]) {
    if (JSON.stringify(nextPeers) === JSON.stringify(peers)) return;
    peers = nextPeers;
    listeners.onPeers(peers);
  }

  function isPeer(address: PeerAddress) {
    return peers.some(
      (peer) =>
        peer.userId === address.userId && peer.entryId === address.entryId,
    );
  }

  function deliverInbox() {
    const deliverable = inbox.filter(({ sender }) => isPeer(sender));
    inbox = inbox.filter(({ sender }) => !isPeer(sender));
    deliverable
      .sort((a, b) => a.sequence - b.sequence)
      .forEach(({ sender, signal }) => listeners.onSignal(sender, signal));
  }

  function handlePresence(snapshot: QuerySnapshot) {
    const rows = snapshot.docs.map(
      (row) => row.data() as PresenceDocument<Timestamp>,
    );
    ownRow = rows.find(
      (row) => row.userId === userId && row.entryId === entryId,
    );
    if (!ownRow) return setPeers([]);
    setPeers(selectPeers(rows, ownRow));
    deliverInbox();
    inbox = [];
  }

  function deleteReceivedSignals() {
    clearTimeout(deletionTimer);
    if (pendingDeletions.length === 0) return;
    const batch = writeBatch(firestore);
    for (const reference of pendingDeletions.splice(0)) batch.delete(reference);
    batch.commit().catch(handleError);
  }

  function handleSignals(snapshot: QuerySnapshot) {
    const documents = snapshot.docs.filter(({ id }) => !receivedIds.has(id));
    if (documents.length === 0) return;
    for (const document of documents) {
      receivedIds.add(document.id);
      pendingDeletions.push(document.ref);
      const data = document.data() as SignalDocument<Timestamp>;
      const payload = decodeSignalPayload(data.payload);
      const sender = { userId: data.senderId, entryId: data.senderEntryId };
      if (payload) inbox.push({ ...payload, sender });
    }
    deliverInbox();
    clearTimeout(deletionTimer);
    deletionTimer = setTimeout(deleteReceivedSignals, DELETION_DELAY_MS);
  }

  function handleError(error: FirestoreError) {
    // Denied once either side is absent, which the presence rows report.
    if (error.code !== 'permission-denied') listeners.onFailure(error);
  }

  function handleListenerError(error: FirestoreError) {
    setPeers([]);
    handleError(error);
  }

  const subscriptions = [
    onSnapshot(
      collection(firestore, 'spaces', spaceId, 'presence'),
      handlePresence,
      handleListenerError,
    ),
    onSnapshot(
      query(
        signals,
        where('addresseeId', '==', userId),
        where('addresseeEntryId', '==', entryId),
      ),
      handleSignals,
      handleListenerError,
    ),
  ];

  return {
    send(addressee, signal) {
      if (!ownRow) return;
      // Follows the clock so that it also increases across an engine restart.
      sequence = Math.max(sequence + 1, Date.now());
      const document: SignalDocument<Timestamp> = {
        senderId: userId,
        senderEntryId: entryId,
        addresseeId: addressee.userId,
        addresseeEntryId: addressee.entryId,
        payload: encodeSignalPayload({ sequence, signal }),
        // The last heartbeat is a recent server time, whatever the device clock says.
        expiresAt: Timestamp.fromMillis(
          ownRow.lastSeenAt.toMillis() + SIGNAL_TTL_MS,
        ),
      };
      addDoc(signals, document).catch(handleError);
    },
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      deleteReceivedSignals();
    },
  };
}
