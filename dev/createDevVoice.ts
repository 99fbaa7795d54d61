import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { Device } from '@/services/device/Device';
import type { FirebaseServices } from '@/services/firebase/FirebaseServices';
import { createVoiceChannel } from '@/services/voice/createVoiceChannel';
import { createWebViewEngineHost } from '@/services/voice/createWebViewEngineHost';
import type { VoiceChannel } from '@/services/voice/VoiceChannel';
import { launchOptions } from './launchOptions';
import { createFakeVoiceChannel } from './voice/createFakeVoiceChannel';
import { createIframeEngineHost } from './voice/createIframeEngineHost';

export interface DevVoice {
  voiceChannel: VoiceChannel;
  /** Present for the real channel on a phone. */
  EngineView?: ComponentType;
  /** Present for the fake channel. */
  simulateConnectionLoss?(durationMs: number): void;
}

/** Creates the voice channel that `launchOptions` selects. */
export function createDevVoice(
  { firestore }: FirebaseServices,
  { microphone }: Device,
): DevVoice {
  if (!launchOptions.hasRealVoice) {
    const voiceChannel = createFakeVoiceChannel({ firestore });
    return {
      voiceChannel,
      simulateConnectionLoss: voiceChannel.simulateConnectionLoss,
    };
  }
  if (Platform.OS === 'web') {
    const engineHost = createIframeEngineHost();
    return {
      voiceChannel: createVoiceChannel({ firestore, microphone, engineHost }),
    };
  }
  const engineHost = createWebViewEngineHost();
  return {
    voiceChannel: createVoiceChannel({ firestore, microphone, engineHost }),
    EngineView: engineHost.EngineView,
  };
}
