import type {
  CallCommand,
  CallEvent,
  MicrophoneSettings,
  Peer,
  PeerAddress,
  StartCommand,
} from '../engineProtocol';
import type { openAudioCapture, setAudioSessionType } from './audioCapture';
import type { createAudioConnection } from './audioConnection';
import type { createAudioOutput } from './audioOutput';
import { createMicrophone } from './microphone';
import { createPeerLink, type PeerLink } from './peerLink';
import { startSpeakingDetector } from './speakingDetector';

/** Everything that the engine asks of the browser. */
export interface MediaPlatform {
  openAudioCapture: typeof openAudioCapture;
  setAudioSessionType: typeof setAudioSessionType;
  createAudioConnection: typeof createAudioConnection;
  createAudioOutput: typeof createAudioOutput;
}

export interface MeshCall {
  handleCommand(command: CallCommand): void;
  stop(): void;
}

/** One call: a link to each peer, all fed by one microphone. */
export function startMeshCall(
  platform: MediaPlatform,
  { userId, iceServers, microphone: initialSettings }: StartCommand,
  emitEvent: (event: CallEvent) => void,
): MeshCall {
  const links = new Map<string, { entryId: string; link: PeerLink }>();
  const output = platform.createAudioOutput();
  let localTrack: MediaStreamTrack | null = null;

  const microphone = createMicrophone({
    openCapture: platform.openAudioCapture,
    onTrackChange(track) {
      localTrack = track;
      links.forEach(({ link }) => link.setTrack(track));
    },
    onCaptureStart: () => emitEvent({ type: 'capture-started' }),
    onFailure: (error) =>
      emitEvent({ type: 'capture-failed', message: String(error) }),
  });

  function setMicrophone(settings: MicrophoneSettings) {
    platform.setAudioSessionType(
      settings.isPermitted ? 'play-and-record' : 'playback',
    );
    return microphone.applySettings(settings);
  }

  // Links wait for the capture: until it starts, the browser hides the device's
  // addresses behind mDNS names, which resolve only on the local network.
  const initialCapture = setMicrophone(initialSettings);

  function mapLinks<Value>(getValue: (link: PeerLink) => Value) {
    return [...links].map(([peerId, { link }]): [string, Value] => [
      peerId,
      getValue(link),
    ]);
  }

  const stopSpeakingDetector = startSpeakingDetector(
    () => [
      [userId, microphone.readLevel()],
      ...mapLinks((link) => link.readLevel()),
    ],
    (userIds) => emitEvent({ type: 'speaking', userIds }),
  );

  function emitLinkStates() {
    const states = Object.fromEntries(mapLinks((link) => link.getState()));
    emitEvent({ type: 'links', states });
  }

  function openLink({ shouldOffer, ...addressee }: Peer) {
    const link = createPeerLink({
      shouldOffer,
      prerequisite: initialCapture,
      createConnection: (listeners) =>
        platform.createAudioConnection({ iceServers, output, ...listeners }),
      sendSignal: (signal) => emitEvent({ type: 'signal', addressee, signal }),
      onStateChange: emitLinkStates,
    });
    link.setTrack(localTrack);
    links.set(addressee.userId, { entryId: addressee.entryId, link });
  }

  function findLink(address: PeerAddress) {
    const entry = links.get(address.userId);
    return entry?.entryId === address.entryId ? entry.link : undefined;
  }

  function setPeers(peers: Peer[]) {
    const retainedLinks = new Set(peers.map(findLink));
    for (const [peerId, { link }] of links) {
      if (retainedLinks.has(link)) continue;
      link.close();
      links.delete(peerId);
    }
    peers.filter((peer) => !findLink(peer)).forEach(openLink);
    emitLinkStates();
  }

  return {
    handleCommand(command) {
      switch (command.type) {
        case 'set-peers':
          return setPeers(command.peers);
        case 'set-microphone':
          return void setMicrophone(command.microphone);
        case 'set-speaker':
          return void output.setSpeaker(command.isSpeakerOn);
        case 'signal':
          return findLink(command.sender)?.receiveSignal(command.signal);
      }
    },
    stop() {
      stopSpeakingDetector();
      microphone.close();
      setPeers([]);
      platform.setAudioSessionType('auto');
    },
  };
}
