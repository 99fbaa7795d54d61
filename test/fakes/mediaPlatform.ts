/** Records what the engine asks of a connection, and exposes its `options`. */
export function createFakeAudioConnection(options) {
  const connection = {
    ...options,
    track: null,
    level: 0,
    createOffer: jest.fn(async () => 'offer-sdp'),
    acceptOffer: jest.fn(async () => 'answer-sdp'),
    acceptAnswer: jest.fn(async () => {}),
    addCandidates: jest.fn(async () => {}),
    setTrack: (track) => (connection.track = track),
    readLevel: () => connection.level,
    close: jest.fn(),
  };
  return connection;
}

/** A `MediaPlatform` that lists the `connections` and `captures` it has opened. */
export function createFakeMediaPlatform() {
  const connections = [];
  const captures = [];
  return {
    connections,
    captures,
    setAudioSessionType: jest.fn(),
    createAudioOutput: () => ({ setSpeaker: jest.fn() }),
    createAudioConnection(options) {
      connections.push(createFakeAudioConnection(options));
      return connections.at(-1);
    },
    openAudioCapture: jest.fn(async () => {
      const capture = {
        track: { enabled: false },
        level: 0,
        readLevel: () => capture.level,
        stop: jest.fn(),
      };
      captures.push(capture);
      return capture;
    }),
  };
}
