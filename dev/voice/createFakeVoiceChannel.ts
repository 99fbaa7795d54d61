import { collection, onSnapshot, type Firestore } from 'firebase/firestore';
import { decodeCallToken } from '@/domain/callToken';
import type { VoiceChannel } from '@/services/voice/VoiceChannel';
import { createVoiceEventSource } from '@/services/voice/voiceEvents';

const SPEAKER_ROTATION_INTERVAL_MS = 1500;

export interface FakeVoiceChannel extends VoiceChannel {
  /** Reports `interrupted` for `durationMs`. Does nothing outside a call. */
  simulateConnectionLoss(durationMs: number): void;
}

interface FakeCall {
  userId: string;
  peers: { userId: string; isMuted: boolean }[];
  isMuted: boolean;
  rotationIndex: number;
  recoveryTimer: ReturnType<typeof setTimeout> | undefined;
  dispose(): void;
}

/**
 * A voice channel without audio. Its peers are the presence rows of the space,
 * and the unmuted people speak in rotation.
 */
export function createFakeVoiceChannel({
  firestore,
}: {
  firestore: Firestore;
}): FakeVoiceChannel {
  const events = createVoiceEventSource();
  let call: FakeCall | null = null;

  function getSpeakerIds({ userId, isMuted, peers, rotationIndex }: FakeCall) {
    const unmutedPeople = [{ userId, isMuted }, ...peers].filter(
      (person) => !person.isMuted,
    );
    // The index after the last person is a pause.
    const speaker = unmutedPeople[rotationIndex % (unmutedPeople.length + 1)];
    return speaker ? [speaker.userId] : [];
  }

  function publishState() {
    if (!call) return;
    const isInterrupted = call.recoveryTimer !== undefined;
    const peerStatus = isInterrupted ? 'connecting' : 'connected';
    events.publish(
      'participants',
      Object.fromEntries(call.peers.map((peer) => [peer.userId, peerStatus])),
    );
    events.publish('speaking', isInterrupted ? [] : getSpeakerIds(call));
    events.publish('status', isInterrupted ? 'interrupted' : 'connected');
  }

  function updateCall(changes: Partial<FakeCall>) {
    if (!call) return;
    Object.assign(call, changes);
    publishState();
  }

  function endCall() {
    clearTimeout(call?.recoveryTimer);
    call?.dispose();
    call = null;
    events.reset();
  }

  return {
    async join(callToken) {
      const { spaceId, userId } = decodeCallToken(callToken);
      endCall();
      const unsubscribe = onSnapshot(
        collection(firestore, 'spaces', spaceId, 'presence'),
        (snapshot) =>
          updateCall({
            peers: snapshot.docs
              .filter((row) => row.id !== userId)
              .map((row) => ({ userId: row.id, isMuted: row.get('muted') })),
          }),
        // The listener is denied once the user loses access to the space.
        () => updateCall({ peers: [] }),
      );
      let rotationIndex = 0;
      const rotationTimer = setInterval(
        () => updateCall({ rotationIndex: ++rotationIndex }),
        SPEAKER_ROTATION_INTERVAL_MS,
      );
      call = {
        userId,
        peers: [],
        isMuted: true,
        rotationIndex,
        recoveryTimer: undefined,
        dispose() {
          unsubscribe();
          clearInterval(rotationTimer);
        },
      };
      publishState();
    },
    leave: async () => endCall(),
    setMuted: (isMuted) => updateCall({ isMuted }),
    // The fake plays no audio, so it has no route to change.
    setSpeaker: () => {},
    simulateConnectionLoss(durationMs) {
      if (!call) return;
      clearTimeout(call.recoveryTimer);
      updateCall({
        recoveryTimer: setTimeout(
          () => updateCall({ recoveryTimer: undefined }),
          durationMs,
        ),
      });
    },
    on: events.on,
  };
}
