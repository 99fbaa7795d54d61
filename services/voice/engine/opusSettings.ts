/** Wideband speech with in-band error correction and no packets in silence. */
const OPUS_PARAMETERS = [
  'maxplaybackrate=16000',
  'maxaveragebitrate=20000',
  'useinbandfec=1',
  'usedtx=1',
].join(';');

/** Headers cost about 60 bytes a packet: 8 kbit/s at 60 ms, 24 kbit/s at 20 ms. */
const PACKET_DURATION_MS = 60;

/**
 * Returns `remoteSdp` with the speech settings. The remote description
 * configures the local encoder, so a peer cannot raise this device's uplink.
 */
export function applyOpusSettings(remoteSdp: string): string {
  const opusMatch = /^a=rtpmap:(\d+) opus\/.*$/im.exec(remoteSdp);
  if (!opusMatch) throw new Error('remoteSdp has no Opus payload type');
  const [opusLine, payloadType] = opusMatch;
  // Congestion feedback is omitted: the bitrate is fixed, and the feedback
  // packets would be most of a muted listener's uplink.
  const omittedLine = new RegExp(
    `^a=(fmtp:${payloadType} |ptime:|maxptime:|rtcp-fb:|extmap:.*transport-wide-cc)`,
  );
  return remoteSdp
    .split('\r\n')
    .filter((line) => !omittedLine.test(line))
    .flatMap((line) =>
      line === opusLine
        ? [
            line,
            `a=fmtp:${payloadType} ${OPUS_PARAMETERS}`,
            `a=ptime:${PACKET_DURATION_MS}`,
          ]
        : line,
    )
    .join('\r\n');
}
