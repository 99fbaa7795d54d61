import { createFakeAudioConnection } from '@/test/fakes/mediaPlatform';
import {
  createPeerLink,
  ICE_RESTART_DELAY_MS,
  OFFER_TIMEOUT_MS,
  RETRY_DELAYS_MS,
  UNREACHABLE_TIMEOUT_MS,
} from './peerLink';

const OFFER = { type: 'offer', connectionId: 'c1', offerIndex: 0, sdp: 'sdp' };
const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function setUpLink(shouldOffer, prerequisite = Promise.resolve()) {
  const connections = [];
  const signals = [];
  const link = createPeerLink({
    shouldOffer,
    prerequisite,
    createConnection(listeners) {
      connections.push(createFakeAudioConnection(listeners));
      return connections.at(-1);
    },
    sendSignal: (signal) => signals.push(signal),
    onStateChange: () => {},
  });
  await advanceTime();
  async function receiveSignal(signal) {
    link.receiveSignal(signal);
    await advanceTime();
  }
  return { link, connections, signals, receiveSignal };
}

async function setUpConnectedOfferer() {
  const context = await setUpLink(true);
  await context.receiveSignal({ ...context.signals[0], type: 'answer' });
  context.connections[0].onConnectedChange(true);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the offerer', () => {
  test('connects with one signal', async () => {
    const { link, signals } = await setUpConnectedOfferer();
    await advanceTime(120_000);
    expect(signals).toMatchObject([{ type: 'offer', offerIndex: 0 }]);
    expect(link.getState()).toBe('connected');
  });

  test('does not offer before the prerequisite resolves', async () => {
    const { signals } = await setUpLink(true, new Promise(() => {}));
    expect(signals).toEqual([]);
  });

  test.each([
    ['connectionId', { connectionId: 'stale' }],
    ['offerIndex', { offerIndex: 1 }],
  ])('ignores an answer with another %s', async (_field, override) => {
    const { connections, signals, receiveSignal } = await setUpLink(true);
    await receiveSignal({ ...signals[0], type: 'answer', ...override });
    expect(connections[0].acceptAnswer).not.toHaveBeenCalled();
  });

  test('ignores an offer', async () => {
    const { connections, receiveSignal } = await setUpConnectedOfferer();
    await receiveSignal(OFFER);
    expect(connections).toHaveLength(1);
  });

  test('restarts ICE on the same connection after a loss', async () => {
    const { link, connections, signals } = await setUpConnectedOfferer();
    connections[0].onConnectedChange(false);
    await advanceTime(ICE_RESTART_DELAY_MS);
    expect(link.getState()).toBe('reconnecting');
    expect(signals[1]).toEqual({ ...signals[0], offerIndex: 1 });
  });

  test('sends no signal when a loss ends before the ICE restart', async () => {
    const { connections, signals } = await setUpConnectedOfferer();
    connections[0].onConnectedChange(false);
    connections[0].onConnectedChange(true);
    await advanceTime(UNREACHABLE_TIMEOUT_MS);
    expect(signals).toHaveLength(1);
  });

  test('replaces the connection when the ICE restart fails', async () => {
    const { connections, signals } = await setUpConnectedOfferer();
    connections[0].onConnectedChange(false);
    await advanceTime(ICE_RESTART_DELAY_MS + RETRY_DELAYS_MS[0]);
    expect(connections[0].close).toHaveBeenCalled();
    expect(signals[2].offerIndex).toBe(0);
    expect(signals[2].connectionId).not.toBe(signals[0].connectionId);
  });

  test('replaces an answered connection on an offer request', async () => {
    const { link, connections, receiveSignal } = await setUpConnectedOfferer();
    await receiveSignal({ type: 'offer-request' });
    expect(connections).toHaveLength(2);
    expect(link.getState()).toBe('connecting');
  });

  test('ignores an offer request that crossed its offer', async () => {
    const { signals, receiveSignal } = await setUpLink(true);
    await receiveSignal({ type: 'offer-request' });
    expect(signals).toHaveLength(1);
  });

  test('offers once a minute to a peer that stays unreachable', async () => {
    const { signals } = await setUpLink(true);
    await advanceTime(120_000);
    signals.length = 0;
    await advanceTime(600_000);
    expect(signals).toHaveLength(10);
  });
});

describe('the answerer', () => {
  test('connects with one signal', async () => {
    const { connections, signals, receiveSignal } = await setUpLink(false);
    await receiveSignal(OFFER);
    connections[0].onConnectedChange(true);
    await advanceTime(120_000);
    expect(signals).toEqual([{ ...OFFER, type: 'answer', sdp: 'answer-sdp' }]);
  });

  test('requests an offer when none arrives', async () => {
    const { signals } = await setUpLink(false);
    await advanceTime(OFFER_TIMEOUT_MS);
    expect(signals).toEqual([{ type: 'offer-request' }]);
  });

  test('answers an ICE restart on the same connection', async () => {
    const { connections, signals, receiveSignal } = await setUpLink(false);
    await receiveSignal(OFFER);
    await receiveSignal({ ...OFFER, offerIndex: 1 });
    expect(connections).toHaveLength(1);
    expect(signals[1]).toMatchObject({ type: 'answer', offerIndex: 1 });
  });

  test('requests an offer on an ICE restart of an unknown connection', async () => {
    const { signals, receiveSignal } = await setUpLink(false);
    await receiveSignal({ ...OFFER, offerIndex: 1 });
    expect(signals).toEqual([{ type: 'offer-request' }]);
  });

  test('adds only the candidates of the current connection', async () => {
    const { connections, receiveSignal } = await setUpLink(false);
    await receiveSignal(OFFER);
    for (const connectionId of ['c0', 'c1']) {
      const candidates = [`candidate-of-${connectionId}`];
      await receiveSignal({ type: 'candidates', connectionId, candidates });
    }
    expect(connections[0].addCandidates.mock.calls).toEqual([
      [['candidate-of-c1']],
    ]);
  });

  test('handles the next signal after the browser rejects one', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const { connections, signals, receiveSignal } = await setUpLink(false);
    await receiveSignal(OFFER);
    connections[0].acceptOffer.mockRejectedValueOnce(new Error('Invalid SDP'));
    await receiveSignal({ ...OFFER, offerIndex: 1 });
    await receiveSignal({ ...OFFER, offerIndex: 2 });
    expect(signals.map(({ offerIndex }) => offerIndex)).toEqual([0, 2]);
    warnSpy.mockRestore();
  });
});

test('a link is unreachable after the timeout, until it connects', async () => {
  const { link, connections } = await setUpLink(true);
  await advanceTime(UNREACHABLE_TIMEOUT_MS);
  expect(link.getState()).toBe('unreachable');
  connections.at(-1).onConnectedChange(true);
  expect(link.getState()).toBe('connected');
});

test('a replacement connection gets the current track', async () => {
  const { link, connections, receiveSignal } = await setUpConnectedOfferer();
  const track = {};
  link.setTrack(track);
  await receiveSignal({ type: 'offer-request' });
  expect(connections[1].track).toBe(track);
});

test('a closed link opens no connection for a pending offer', async () => {
  const { link, connections } = await setUpLink(false);
  link.receiveSignal(OFFER);
  link.close();
  await advanceTime();
  expect(connections).toEqual([]);
});
