import { applyOpusSettings } from './opusSettings';

const createSdp = (...lines) => [...lines, ''].join('\r\n');

test('replaces the Opus parameters that the peer asked for', () => {
  const sdp = createSdp(
    'a=rtpmap:109 opus/48000/2',
    'a=fmtp:109 stereo=1;maxaveragebitrate=510000',
    'a=ptime:10',
    'a=maxptime:10',
  );
  expect(applyOpusSettings(sdp)).toBe(
    createSdp(
      'a=rtpmap:109 opus/48000/2',
      'a=fmtp:109 maxplaybackrate=16000;maxaveragebitrate=20000;useinbandfec=1;usedtx=1',
      'a=ptime:60',
    ),
  );
});

test('removes congestion feedback and keeps the audio level extension', () => {
  const result = applyOpusSettings(
    createSdp(
      'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
      'a=extmap:3 http://www.ietf.org/id/draft-holmer-rmcat-transport-wide-cc-extensions-01',
      'a=rtpmap:111 opus/48000/2',
      'a=rtcp-fb:111 transport-cc',
    ),
  );
  expect(result).not.toContain('transport');
  expect(result).toContain('ssrc-audio-level');
});

test('rejects a description without Opus', () => {
  expect(() => applyOpusSettings(createSdp('a=rtpmap:0 PCMU/8000'))).toThrow(
    'no Opus payload type',
  );
});
