import type { AudioMode } from 'expo-audio';

/**
 * The app's whole audio mode: `setAudioModeAsync` resets every omitted field.
 * `mixWithOthers` keeps a chime from interrupting the WebView's audio.
 */
export function getAudioMode({
  isInCall,
  isSpeakerOn,
}: {
  isInCall: boolean;
  isSpeakerOn: boolean;
}): Partial<AudioMode> {
  return {
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: isInCall,
    shouldRouteThroughEarpiece: isInCall && !isSpeakerOn,
  };
}
