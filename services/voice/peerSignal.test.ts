import { MAX_SIGNAL_PAYLOAD_LENGTH } from '@/domain/limits';
import { decodeSignalPayload, encodeSignalPayload } from './peerSignal';

const AUDIO_SDP = 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n';
const OFFER = {
  type: 'offer',
  connectionId: 'c1',
  offerIndex: 0,
  sdp: AUDIO_SDP,
};
const CANDIDATES = {
  type: 'candidates',
  connectionId: 'c1',
  candidates: ['a'],
};
const encodeSignal = (signal) => encodeSignalPayload({ sequence: 1, signal });

test.each([
  OFFER,
  { ...OFFER, type: 'answer' },
  CANDIDATES,
  { type: 'offer-request' },
])('decodes a signal of type $type', (signal) => {
  expect(decodeSignalPayload(encodeSignal(signal))).toEqual({
    sequence: 1,
    signal,
  });
});

test.each([
  ['an unknown type', { type: 'set-microphone' }],
  ['a negative offerIndex', { ...OFFER, offerIndex: -1 }],
  ['no media section', { ...OFFER, sdp: 'v=0\r\n' }],
  ['a video section', { ...OFFER, sdp: `${AUDIO_SDP}m=video 9\r\n` }],
  ['a data channel', { ...OFFER, sdp: `${AUDIO_SDP}m=application 9\r\n` }],
  ['two audio sections', { ...OFFER, sdp: AUDIO_SDP.repeat(2) }],
  ['33 candidates', { ...CANDIDATES, candidates: Array(33).fill('a') }],
  [
    'an oversized SDP',
    { ...OFFER, sdp: AUDIO_SDP.padEnd(MAX_SIGNAL_PAYLOAD_LENGTH) },
  ],
])('rejects a signal with %s', (_description, signal) => {
  expect(decodeSignalPayload(encodeSignal(signal))).toBeNull();
});

test.each(['', '{', 'null', '[]'])('rejects the payload %j', (json) => {
  expect(decodeSignalPayload(json)).toBeNull();
});
