const SPEECH_CONSTRAINTS: MediaTrackConstraints = {
  echoCancellation: true,
  noiseSuppression: true,
  autoGainControl: true,
  channelCount: 1,
};

export interface AudioCapture {
  /** Disabled at first. */
  track: MediaStreamTrack;
  /** The root mean square of the latest samples, from 0 to 1. */
  readLevel(): number;
  stop(): void;
}

/** WebKit's Audio Session API. `play-and-record` keeps a call audible on iOS. */
export function setAudioSessionType(
  type: 'auto' | 'playback' | 'play-and-record',
) {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = type;
}

export async function openAudioCapture(): Promise<AudioCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: SPEECH_CONSTRAINTS,
  });
  const [track] = stream.getAudioTracks();
  if (!track) throw new Error('getUserMedia returned no audio track');
  track.enabled = false;

  // Created on first use, which keeps it out of the path to the first offer.
  let analyser: AnalyserNode | undefined;
  let context: AudioContext | undefined;

  function createAnalyser() {
    context = new AudioContext();
    const node = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(node);
    return node;
  }

  return {
    track,
    readLevel() {
      analyser ??= createAnalyser();
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.hypot(...samples) / Math.sqrt(samples.length);
    },
    stop() {
      track.stop();
      void context?.close();
    },
  };
}
