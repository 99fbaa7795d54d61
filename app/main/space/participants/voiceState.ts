import type { Participant } from '@/domain/models';
import type { AudioState } from '@/stores/call/audioStore';

export type VoiceState =
  'speaking' | 'micOn' | 'micOff' | 'connecting' | 'unreachable';

type CallAudio = Pick<
  AudioState,
  'muteReason' | 'voiceStatus' | 'peerStatuses' | 'speakingUserIds'
>;

function getMicrophoneState(
  audio: CallAudio,
  userId: string,
  isMuted: boolean,
): VoiceState {
  if (isMuted) return 'micOff';
  return audio.speakingUserIds.includes(userId) ? 'speaking' : 'micOn';
}

/** Uses `muteReason`, because the user's own presence row lags behind the microphone. */
export function getOwnVoiceState(audio: CallAudio, userId: string): VoiceState {
  return getMicrophoneState(audio, userId, audio.muteReason !== null);
}

export function getPeerVoiceState(
  audio: CallAudio,
  { userId, muted }: Participant,
  isReconnecting: boolean,
): VoiceState {
  if (audio.voiceStatus === 'failed') return 'unreachable';
  if (isReconnecting) return 'connecting';
  const peerStatus = audio.peerStatuses[userId] ?? 'connecting';
  return peerStatus === 'connected'
    ? getMicrophoneState(audio, userId, muted)
    : peerStatus;
}

export function isDisconnected(voiceState: VoiceState): boolean {
  return voiceState === 'connecting' || voiceState === 'unreachable';
}
