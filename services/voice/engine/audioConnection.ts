import type { AudioOutput } from './audioOutput';
import { createCandidateCollector } from './candidateCollector';
import { applyOpusSettings } from './opusSettings';

export interface AudioConnectionListeners {
  /** Candidates that were gathered after the local description was returned. */
  onCandidates(candidates: string[]): void;
  onConnectedChange(isConnected: boolean): void;
}

/** One `RTCPeerConnection` with one audio track in each direction. */
export interface AudioConnection {
  /** Resolves to the offer's SDP. Every call after the first restarts ICE. */
  createOffer(): Promise<string>;
  /** Resolves to the answer's SDP. */
  acceptOffer(sdp: string): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  addCandidates(candidates: string[]): Promise<void>;
  /** With null, no RTP packet is sent. */
  setTrack(track: MediaStreamTrack | null): void;
  /** The received level from 0 to 1; 0 if nothing arrived since the last call. */
  readLevel(): number;
  close(): void;
}

export function createAudioConnection({
  iceServers,
  output,
  onCandidates,
  onConnectedChange,
}: AudioConnectionListeners & {
  iceServers: RTCIceServer[];
  output: AudioOutput;
}): AudioConnection {
  const connection = new RTCPeerConnection({
    iceServers,
    bundlePolicy: 'max-bundle',
  });
  const collector = createCandidateCollector(onCandidates);
  let transceiver: RTCRtpTransceiver | undefined;
  let localTrack: MediaStreamTrack | null = null;
  let stopPlayback: (() => void) | undefined;
  let lastRtpTimestamp: number | undefined;

  connection.onicecandidate = ({ candidate }) => {
    // Browsers only open TCP connections, so two of them cannot pair over TCP.
    // A relay that is reached over TCP still yields a UDP candidate.
    if (candidate?.protocol === 'udp') collector.add(candidate.candidate);
  };
  connection.onconnectionstatechange = () =>
    onConnectedChange(connection.connectionState === 'connected');
  connection.ontrack = ({ track }) => {
    stopPlayback?.();
    stopPlayback = output.playTrack(track);
  };

  async function createLocalSdp() {
    await transceiver?.sender.replaceTrack(localTrack);
    await connection.setLocalDescription();
    await collector.waitForInitialCandidates();
    const description = connection.localDescription;
    if (!description) throw new Error('localDescription is null');
    return description.sdp;
  }

  function setRemoteSdp(type: RTCSdpType, sdp: string) {
    return connection.setRemoteDescription({
      type,
      sdp: applyOpusSettings(sdp),
    });
  }

  return {
    createOffer() {
      if (transceiver) connection.restartIce();
      else transceiver = connection.addTransceiver('audio');
      return createLocalSdp();
    },
    async acceptOffer(sdp) {
      await setRemoteSdp('offer', sdp);
      [transceiver] = connection.getTransceivers();
      // Negotiated also without a track, so that unmuting needs no signal.
      if (transceiver) transceiver.direction = 'sendrecv';
      return createLocalSdp();
    },
    acceptAnswer: (sdp) => setRemoteSdp('answer', sdp),
    async addCandidates(candidates) {
      await Promise.all(
        candidates.map((candidate) =>
          connection.addIceCandidate({ candidate, sdpMLineIndex: 0 }),
        ),
      );
    },
    setTrack(track) {
      localTrack = track;
      transceiver?.sender.replaceTrack(track).catch(console.warn);
    },
    readLevel() {
      // The source keeps its last level after the peer stops sending.
      const source = transceiver?.receiver.getSynchronizationSources()[0];
      if (!source || source.rtpTimestamp === lastRtpTimestamp) return 0;
      lastRtpTimestamp = source.rtpTimestamp;
      return source.audioLevel ?? 0;
    },
    close() {
      collector.cancel();
      stopPlayback?.();
      connection.close();
      // The browser may free a closed connection late; its handlers would retain the call.
      connection.onicecandidate = null;
      connection.onconnectionstatechange = null;
      connection.ontrack = null;
    },
  };
}
