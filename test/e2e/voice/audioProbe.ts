interface StatsByType {
  'candidate-pair': Required<RTCIceCandidatePairStats>;
  'outbound-rtp': Required<RTCOutboundRtpStreamStats>;
  transport: Required<RTCTransportStats>;
}
export type StatsType = keyof StatsByType;

interface AudioProbe {
  getFirstHeardAtMs(toneHz: number): number | undefined;
  resetFirstHeardTimes(): void;
  /** Resolves to the tones that are played during the next `durationMs`. */
  recordTones(durationMs: number): Promise<number[]>;
  getCaptureStates(): MediaStreamTrackState[];
  /** Resolves to the statistics of type `type` of every open connection. */
  getStats<Type extends StatsType>(type: Type): Promise<StatsByType[Type][]>;
}

declare global {
  interface Window {
    audioProbe: AudioProbe;
  }
}

/**
 * Runs inside the engine page and defines `window.audioProbe`. It observes the
 * browser's own objects, so the engine has no test hook. It must stay
 * self-contained: Playwright serialises it.
 */
export function installAudioProbe() {
  if (window.name !== 'voice-engine') return;
  const SAMPLE_INTERVAL_MS = 20;
  const AUDIBLE_DB = -60;
  const TONE_STEP_HZ = 100;

  const connections = new Set<RTCPeerConnection>();
  let capturedTracks: Pick<MediaStreamTrack, 'readyState'>[] = [];
  const analysers = new Map<MediaStreamAudioSourceNode, AnalyserNode>();
  let firstHeardAtMs: Record<number, number> = {};
  const lastHeardAtMs: Record<number, number> = {};
  const context = new AudioContext();

  // Keeps all test traffic on the loopback interface.
  const isRemoteCandidate = (line = '') =>
    line.includes('candidate:') && !line.includes(' 127.0.0.1 ');

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      connections.add(this);
    }
    close() {
      connections.delete(this);
      super.close();
    }
    setRemoteDescription({ type, sdp = '' }: RTCSessionDescriptionInit) {
      const lines = sdp
        .split('\r\n')
        .filter((line) => !isRemoteCandidate(line));
      return super.setRemoteDescription({ type, sdp: lines.join('\r\n') });
    }
    async addIceCandidate(init: RTCIceCandidateInit) {
      if (!isRemoteCandidate(init.candidate)) await super.addIceCandidate(init);
    }
  };

  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    capturedTracks.push(...stream.getTracks());
    return stream;
  };

  function getAnalyser(stream: MediaStream) {
    for (const [source, analyser] of analysers) {
      if (source.mediaStream === stream) return analyser;
    }
    const source = context.createMediaStreamSource(stream);
    const analyser = new AnalyserNode(context, { smoothingTimeConstant: 0 });
    source.connect(analyser);
    analysers.set(source, analyser);
    return analyser;
  }

  /** An ended track would keep its whole call in memory. */
  function releaseEndedTracks() {
    capturedTracks = capturedTracks.map((track) =>
      track.readyState === 'ended' ? { readyState: 'ended' } : track,
    );
    for (const source of analysers.keys()) {
      if (source.mediaStream.active) continue;
      source.disconnect();
      analysers.delete(source);
    }
  }

  function samplePlayer(player: HTMLAudioElement) {
    if (player.paused || player.muted) return;
    const analyser = getAnalyser(player.srcObject as MediaStream);
    const spectrumDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(spectrumDb);
    const peakDb = Math.max(...spectrumDb);
    if (peakDb < AUDIBLE_DB) return;
    const peakHz =
      (spectrumDb.indexOf(peakDb) * context.sampleRate) / analyser.fftSize;
    const toneHz = Math.round(peakHz / TONE_STEP_HZ) * TONE_STEP_HZ;
    lastHeardAtMs[toneHz] = Date.now();
    firstHeardAtMs[toneHz] ??= Date.now();
  }

  setInterval(() => {
    releaseEndedTracks();
    document.querySelectorAll('audio').forEach(samplePlayer);
  }, SAMPLE_INTERVAL_MS);

  window.audioProbe = {
    getFirstHeardAtMs: (toneHz) => firstHeardAtMs[toneHz],
    resetFirstHeardTimes: () => void (firstHeardAtMs = {}),
    async recordTones(durationMs) {
      const startMs = Date.now();
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      return Object.keys(lastHeardAtMs)
        .map(Number)
        .filter((toneHz) => lastHeardAtMs[toneHz]! >= startMs);
    },
    getCaptureStates: () => capturedTracks.map((track) => track.readyState),
    async getStats(type) {
      const reports = await Promise.all(
        [...connections].map((connection) => connection.getStats()),
      );
      return reports
        .flatMap((report) => [...report.values()])
        .filter((stats) => stats.type === type);
    },
  };
}
