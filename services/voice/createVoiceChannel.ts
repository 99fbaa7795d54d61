import { setAudioModeAsync } from 'expo-audio';
import type { Firestore } from 'firebase/firestore';
import type { Permission } from '@/services/device/Device';
import { createWebRtcVoiceChannel } from './createWebRtcVoiceChannel';
import type { EngineHost } from './engineProtocol';
import { openFirestoreSignalling } from './signalling';
import type { VoiceChannel } from './VoiceChannel';

/** The production channel: the WebRTC mesh, signalled through `firestore`. */
export function createVoiceChannel({
  firestore,
  microphone,
  engineHost,
}: {
  firestore: Firestore;
  microphone: Permission;
  engineHost: EngineHost;
}): VoiceChannel {
  return createWebRtcVoiceChannel({
    engineHost,
    microphone,
    openSignalling: (claims, listeners) =>
      openFirestoreSignalling(firestore, claims, listeners),
    setAudioMode: setAudioModeAsync,
  });
}
