import type { MicrophoneSettings } from '../engineProtocol';
import type { AudioCapture } from './audioCapture';

export interface MicrophoneOptions {
  openCapture(): Promise<AudioCapture>;
  /** The track to send; null while muted or not capturing. */
  onTrackChange(track: MediaStreamTrack | null): void;
  onCaptureStart(): void;
  /** The user is unmuted, but the microphone cannot be opened. */
  onFailure(error: unknown): void;
}

export interface Microphone {
  /** Muting applies synchronously. Resolves once any capture attempt has ended. */
  applySettings(settings: MicrophoneSettings): Promise<void>;
  readLevel(): number;
  close(): void;
}

/**
 * Captures from the moment it is permitted, also while muted: a phone refuses
 * to start capturing in the background, where a break may unmute.
 */
export function createMicrophone(options: MicrophoneOptions): Microphone {
  let settings: MicrophoneSettings = { isPermitted: false, isMuted: true };
  let capture: AudioCapture | null = null;
  let pendingCapture: Promise<void> | null = null;

  function publishTrack() {
    if (capture) capture.track.enabled = !settings.isMuted;
    options.onTrackChange(capture && !settings.isMuted ? capture.track : null);
  }

  function stopCapture() {
    capture?.stop();
    capture = null;
  }

  async function startCapture() {
    try {
      capture = await options.openCapture();
    } catch (error) {
      if (settings.isPermitted && !settings.isMuted) options.onFailure(error);
      return;
    }
    if (!settings.isPermitted) return stopCapture();
    // The OS ends a track when its device is removed or taken by another app.
    capture.track.onended = () => {
      stopCapture();
      void applySettings(settings);
    };
    options.onCaptureStart();
    publishTrack();
  }

  async function applySettings(nextSettings: MicrophoneSettings) {
    settings = nextSettings;
    if (!settings.isPermitted) stopCapture();
    publishTrack();
    if (!settings.isPermitted || capture) return;
    pendingCapture ??= startCapture().finally(() => (pendingCapture = null));
    await pendingCapture;
  }

  return {
    applySettings,
    readLevel: () => (capture && !settings.isMuted ? capture.readLevel() : 0),
    close: () => void applySettings({ isPermitted: false, isMuted: true }),
  };
}
