import type { LinkState } from '../engineProtocol';
import type { PeerSignal } from '../peerSignal';
import type {
  AudioConnection,
  AudioConnectionListeners,
} from './audioConnection';

/** How long an answerer waits for the first offer before it requests one. */
export const OFFER_TIMEOUT_MS = 2000;
/** A short loss often ends without an ICE restart. */
export const ICE_RESTART_DELAY_MS = 1000;
export const UNREACHABLE_TIMEOUT_MS = 15_000;
/** The delay after each attempt, then `MAX_RETRY_DELAY_MS`. */
export const RETRY_DELAYS_MS = [8000, 8000, 15_000, 30_000];
export const MAX_RETRY_DELAY_MS = 60_000;

type DescriptionSignal = Extract<PeerSignal, { sdp: string }>;

interface Negotiation {
  connectionId: string;
  connection: AudioConnection;
  offerIndex: number;
  hasBeenAnswered: boolean;
}

export interface PeerLinkOptions {
  shouldOffer: boolean;
  /** Negotiation starts after this resolves. */
  prerequisite: Promise<void>;
  createConnection(listeners: AudioConnectionListeners): AudioConnection;
  sendSignal(signal: PeerSignal): void;
  onStateChange(): void;
}

export interface PeerLink {
  getState(): LinkState;
  receiveSignal(signal: PeerSignal): void;
  setTrack(track: MediaStreamTrack | null): void;
  readLevel(): number;
  close(): void;
}

/**
 * Keeps one peer connected. Only one side of a pair offers, so offers never
 * collide. It answers a loss with one ICE restart, then with new connections.
 */
export function createPeerLink(options: PeerLinkOptions): PeerLink {
  const { shouldOffer, createConnection, onStateChange } = options;
  let state: LinkState = 'connecting';
  let negotiation: Negotiation | null = null;
  let localTrack: MediaStreamTrack | null = null;
  let operations = options.prerequisite;
  let attemptCount = 0;
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unreachableTimer: ReturnType<typeof setTimeout> | undefined;

  /** Runs operations in order. A failed one is repeated by the retry timer. */
  function enqueueOperation(operation: () => Promise<void> | void) {
    operations = operations
      .then(() => (isClosed ? undefined : operation()))
      .catch(console.warn);
  }

  function sendSignal(signal: PeerSignal) {
    if (!isClosed) options.sendSignal(signal);
  }

  function clearTimers() {
    clearTimeout(retryTimer);
    clearTimeout(unreachableTimer);
  }

  function setState(nextState: LinkState) {
    state = nextState;
    onStateChange();
  }

  function startAttempts() {
    attemptCount = 0;
    unreachableTimer = setTimeout(
      () => setState('unreachable'),
      UNREACHABLE_TIMEOUT_MS,
    );
  }

  function scheduleRetry(
    delayMs = RETRY_DELAYS_MS[attemptCount++] ?? MAX_RETRY_DELAY_MS,
  ) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => enqueueOperation(retryConnection), delayMs);
  }

  async function retryConnection() {
    if (state === 'connected') return;
    if (!shouldOffer) {
      if (negotiation) return;
      scheduleRetry();
      sendSignal({ type: 'offer-request' });
    } else if (negotiation && state === 'reconnecting' && attemptCount === 0) {
      negotiation.offerIndex += 1;
      await sendOffer(negotiation);
    } else {
      await offerNewConnection();
    }
  }

  function handleConnectedChange(isConnected: boolean) {
    if (isConnected) {
      clearTimers();
      setState('connected');
    } else if (state === 'connected') {
      startAttempts();
      scheduleRetry(ICE_RESTART_DELAY_MS);
      setState('reconnecting');
    }
  }

  function replaceConnection(connectionId: string): Negotiation {
    negotiation?.connection.close();
    if (state === 'connected') {
      startAttempts();
      setState('connecting');
    }
    const connection = createConnection({
      onConnectedChange: handleConnectedChange,
      onCandidates: (candidates) =>
        sendSignal({ type: 'candidates', connectionId, candidates }),
    });
    connection.setTrack(localTrack);
    negotiation = {
      connectionId,
      connection,
      offerIndex: 0,
      hasBeenAnswered: false,
    };
    return negotiation;
  }

  async function sendOffer(current: Negotiation) {
    scheduleRetry();
    const { connectionId, offerIndex, connection } = current;
    const sdp = await connection.createOffer();
    sendSignal({ type: 'offer', connectionId, offerIndex, sdp });
  }

  function offerNewConnection() {
    return sendOffer(replaceConnection(crypto.randomUUID()));
  }

  async function answerOffer(offer: DescriptionSignal) {
    const { connectionId, offerIndex } = offer;
    const current =
      offerIndex === 0 ? replaceConnection(connectionId) : negotiation;
    if (current?.connectionId !== connectionId) {
      // An ICE restart of a connection that an earlier engine held.
      return sendSignal({ type: 'offer-request' });
    }
    const sdp = await current.connection.acceptOffer(offer.sdp);
    sendSignal({ type: 'answer', connectionId, offerIndex, sdp });
  }

  async function acceptAnswer(answer: DescriptionSignal) {
    if (negotiation?.connectionId !== answer.connectionId) return;
    if (negotiation.offerIndex !== answer.offerIndex) return;
    negotiation.hasBeenAnswered = true;
    await negotiation.connection.acceptAnswer(answer.sdp);
  }

  async function handleSignal(signal: PeerSignal) {
    switch (signal.type) {
      case 'offer':
        if (!shouldOffer) await answerOffer(signal);
        return;
      case 'answer':
        if (shouldOffer) await acceptAnswer(signal);
        return;
      case 'candidates':
        if (negotiation?.connectionId !== signal.connectionId) return;
        return negotiation.connection.addCandidates(signal.candidates);
      case 'offer-request':
        // Before the first answer, the request has only crossed the offer.
        if (negotiation?.hasBeenAnswered) await offerNewConnection();
    }
  }

  startAttempts();
  if (shouldOffer) enqueueOperation(offerNewConnection);
  else scheduleRetry(OFFER_TIMEOUT_MS);

  return {
    getState: () => state,
    receiveSignal: (signal) => enqueueOperation(() => handleSignal(signal)),
    setTrack(track) {
      localTrack = track;
      negotiation?.connection.setTrack(track);
    },
    readLevel: () => negotiation?.connection.readLevel() ?? 0,
    close() {
      isClosed = true;
      clearTimers();
      negotiation?.connection.close();
    },
  };
}
