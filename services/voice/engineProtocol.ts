/** The messages between the app and the engine page. */
import type { CallTokenClaims } from '@/domain/callToken';
import type { Unsubscribe } from '@/services/emitter';
import type { PeerSignal } from './peerSignal';
import type { PeerStatus } from './VoiceChannel';

/** One entry of another user. A user who enters again is a different peer. */
export interface PeerAddress {
  userId: string;
  entryId: string;
}

export interface Peer extends PeerAddress {
  /** Whether the local engine sends the offers of this pair. */
  shouldOffer: boolean;
}

/** `reconnecting`: the link was connected and lost its network path. */
export type LinkState = PeerStatus | 'reconnecting';

export interface MicrophoneSettings {
  isPermitted: boolean;
  isMuted: boolean;
}

export type CallCommand =
  | { type: 'set-peers'; peers: Peer[] }
  | { type: 'set-microphone'; microphone: MicrophoneSettings }
  | { type: 'set-speaker'; isSpeakerOn: boolean }
  | { type: 'signal'; sender: PeerAddress; signal: PeerSignal };

export interface StartCommand {
  type: 'start';
  /** Returned with each event, so that events of an earlier call are ignored. */
  callId: number;
  userId: string;
  iceServers: CallTokenClaims['iceServers'];
  microphone: MicrophoneSettings;
}

export type EngineCommand = StartCommand | CallCommand | { type: 'stop' };

export type CallEvent =
  | { type: 'signal'; addressee: PeerAddress; signal: PeerSignal }
  | { type: 'links'; states: Record<string, LinkState> }
  | { type: 'speaking'; userIds: string[] }
  | { type: 'capture-started' }
  | { type: 'capture-failed'; message: string };

export type EngineEvent =
  { type: 'ready' } | { type: 'call-event'; callId: number; event: CallEvent };

/** `terminated`: the page's process died or the page failed to load. */
export type EngineHostEvent = EngineEvent | { type: 'terminated' };

/** Runs the engine page: a WebView on a phone. */
export interface EngineHost {
  send(command: EngineCommand): void;
  /** Replaces the page with a new one, which emits `ready`. */
  reload(): void;
  subscribe(listener: (event: EngineHostEvent) => void): Unsubscribe;
}
