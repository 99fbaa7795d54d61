import type { Unsubscribe } from '@/services/emitter';

export type PeerStatus = 'connecting' | 'connected' | 'unreachable';

export interface VoiceEvents {
  /** The audio connection to each other person, by user ID. Emitted on change. */
  participants: Record<string, PeerStatus>;
  /** Who is audible now, the local user included. Emitted on change. */
  speaking: string[];
  /**
   * `interrupted`: the transport lost the network and is retrying.
   * `failed`: the engine stopped; `leave` then `join` restarts it.
   */
  status: 'connected' | 'interrupted' | 'failed';
}

/** The voice transport. It carries one call at a time. */
export interface VoiceChannel {
  /**
   * Joins muted, with the `callToken` from `enterSpace`. Resolves once the
   * transport runs, without waiting for peers, and rejects if it cannot start.
   */
  join(callToken: string): Promise<void>;
  /** Releases the microphone and cancels a pending `join`. Idempotent. */
  leave(): Promise<void>;
  /** Applies from the moment `join` is called, also while it is pending. */
  setMuted(isMuted: boolean): void;
  setSpeaker(isSpeakerOn: boolean): void;
  on<Name extends keyof VoiceEvents>(
    eventName: Name,
    listener: (value: VoiceEvents[Name]) => void,
  ): Unsubscribe;
}
