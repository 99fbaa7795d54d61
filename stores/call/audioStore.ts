import { createStore } from 'zustand/vanilla';
import type { Entry } from '@/domain/models';
import {
  getNextMuteReason,
  type MuteEvent,
  type MuteReason,
} from '@/domain/muteRule';
import { logFailure } from '@/services/logFailure';
import type { VoiceEvents } from '@/services/voice/VoiceChannel';
import type { UserContext } from '../context';

export interface AudioState {
  muteReason: MuteReason;
  isSpeakerOn: boolean;
  voiceStatus: VoiceEvents['status'];
  peerStatuses: VoiceEvents['participants'];
  speakingUserIds: VoiceEvents['speaking'];
  toggleMute(): void;
  toggleSpeaker(): void;
  /** Restarts the voice engine after `voiceStatus` became `failed`. */
  retryVoice(): Promise<void>;
  applyMuteEvent(event: MuteEvent): void;
  /** Joins with the microphone held closed, whatever `muteReason` is. */
  joinVoice(entry: Entry, callToken: string, muteReason: MuteReason): void;
  /** Lets `muteReason` control the microphone from now on. */
  releaseMicrophoneHold(): void;
  leaveVoice(): void;
}

export type AudioStore = ReturnType<typeof createAudioStore>;

interface VoiceConnection {
  entry: Entry;
  callToken: string;
  isMicrophoneHeld: boolean;
}

const INITIAL_VOICE_STATE = {
  voiceStatus: 'connected',
  peerStatuses: {},
  speakingUserIds: [],
} satisfies Partial<AudioState>;

/** The microphone, the speaker and the voice channel of the current call. */
export function createAudioStore(context: UserContext) {
  const { database, device, lifetime, voiceChannel } = context;
  let connection: VoiceConnection | null = null;

  const store = createStore<AudioState>((set, get) => ({
    ...INITIAL_VOICE_STATE,
    muteReason: 'user',
    isSpeakerOn: true,
    toggleMute: () =>
      get().applyMuteEvent(get().muteReason ? 'unmute-tapped' : 'mute-tapped'),
    toggleSpeaker() {
      set({ isSpeakerOn: !get().isSpeakerOn });
      applyAudioSettings();
    },
    async retryVoice() {
      const failedConnection = connection;
      await leaveChannel();
      if (connection && connection === failedConnection) {
        // An engine restart never opens the microphone.
        if (!get().muteReason) get().applyMuteEvent('mute-tapped');
        joinChannel(connection);
      }
    },
    applyMuteEvent(event) {
      const previousReason = get().muteReason;
      const muteReason = getNextMuteReason(previousReason, event);
      if (!connection || muteReason === previousReason) return;
      set({ muteReason });
      applyAudioSettings();
      if (muteReason === null || previousReason === null) {
        database
          .updatePresence(connection.entry, { muted: muteReason !== null })
          .catch(logFailure('Publishing the mute state'));
      }
    },
    joinVoice(entry, callToken, muteReason) {
      connection = { entry, callToken, isMicrophoneHeld: true };
      set({ muteReason });
      joinChannel(connection);
    },
    releaseMicrophoneHold() {
      if (connection) connection.isMicrophoneHeld = false;
      applyAudioSettings();
    },
    leaveVoice() {
      connection = null;
      set(INITIAL_VOICE_STATE);
      void leaveChannel();
    },
  }));

  function applyAudioSettings() {
    if (!connection) return;
    const { muteReason, isSpeakerOn } = store.getState();
    voiceChannel.setMuted(connection.isMicrophoneHeld || muteReason !== null);
    voiceChannel.setSpeaker(isSpeakerOn);
  }

  function joinChannel(joiningConnection: VoiceConnection) {
    store.setState(INITIAL_VOICE_STATE);
    voiceChannel.join(joiningConnection.callToken).catch((error: unknown) => {
      if (connection !== joiningConnection) return;
      logFailure('Joining the voice channel')(error);
      store.setState({ voiceStatus: 'failed' });
    });
    applyAudioSettings();
  }

  function leaveChannel() {
    return voiceChannel.leave().catch(logFailure('Leaving the voice channel'));
  }

  function applyVoiceEvent(changes: Partial<AudioState>) {
    if (connection) store.setState(changes);
  }

  async function refreshPermission() {
    const isGranted = (await device.microphone.getStatus()) === 'granted';
    store
      .getState()
      .applyMuteEvent(isGranted ? 'permission-granted' : 'permission-denied');
  }

  lifetime.add(
    voiceChannel.on('status', (voiceStatus) =>
      applyVoiceEvent({ voiceStatus }),
    ),
  );
  lifetime.add(
    voiceChannel.on('participants', (peerStatuses) =>
      applyVoiceEvent({ peerStatuses }),
    ),
  );
  lifetime.add(
    voiceChannel.on('speaking', (speakingUserIds) =>
      applyVoiceEvent({ speakingUserIds }),
    ),
  );
  lifetime.add(
    device.isForeground.subscribe((isForeground) => {
      if (!isForeground || !connection) return;
      refreshPermission().catch(
        logFailure('Reading the microphone permission'),
      );
    }),
  );
  return store;
}
