import { createFakeMediaPlatform } from '@/test/fakes/mediaPlatform';
import { startEngine } from './engine';
import {
  LEVEL_POLL_INTERVAL_MS,
  SPEAKING_HOLD_POLL_COUNT,
} from './speakingDetector';

const BEN = { userId: 'ben', entryId: 'ben-1', shouldOffer: true };
const MUTED = { isPermitted: true, isMuted: true };
const UNMUTED = { isPermitted: true, isMuted: false };
const NOT_PERMITTED = { isPermitted: false, isMuted: true };
const ICE_SERVERS = [{ urls: ['turn:127.0.0.1'] }];
const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

let platform;
let events;
let handleCommand;

function startCall(microphone, peers = [BEN]) {
  handleCommand({
    type: 'start',
    callId: 7,
    userId: 'aya',
    iceServers: ICE_SERVERS,
    microphone,
  });
  return sendCommand({ type: 'set-peers', peers });
}

function sendCommand(command) {
  handleCommand(command);
  return advanceTime();
}

const setMicrophone = (microphone) =>
  sendCommand({ type: 'set-microphone', microphone });

const getEvents = (type) =>
  events.map(({ event }) => event).filter((event) => event?.type === type);

beforeEach(() => {
  jest.useFakeTimers();
  platform = createFakeMediaPlatform();
  events = [];
  handleCommand = startEngine(platform, (event) => events.push(event));
});
afterEach(() => jest.useRealTimers());

test('emits ready without opening the microphone', () => {
  expect(events).toEqual([{ type: 'ready' }]);
  expect(platform.captures).toEqual([]);
});

describe('microphone', () => {
  test('a muted call gives its connections no track', async () => {
    await startCall(MUTED);
    expect(platform.connections[0].track).toBeNull();
    expect(platform.captures[0].track.enabled).toBe(false);
  });

  test('unmuting gives every connection the enabled track', async () => {
    await startCall(MUTED, [BEN, { ...BEN, userId: 'cho' }]);
    await setMicrophone(UNMUTED);
    expect(platform.connections.map(({ track }) => track?.enabled)).toEqual([
      true,
      true,
    ]);
  });

  test('muting removes the track synchronously', async () => {
    await startCall(UNMUTED);
    handleCommand({ type: 'set-microphone', microphone: MUTED });
    expect(platform.connections[0].track).toBeNull();
    expect(platform.captures[0].track.enabled).toBe(false);
  });

  test('muting while the capture opens keeps the track off', async () => {
    void startCall(UNMUTED);
    await setMicrophone(MUTED);
    expect(platform.captures).toHaveLength(1);
    expect(platform.connections[0].track).toBeNull();
  });

  test('a listener connects without capturing', async () => {
    await startCall(NOT_PERMITTED);
    expect(platform.openAudioCapture).not.toHaveBeenCalled();
    expect(platform.setAudioSessionType).toHaveBeenLastCalledWith('playback');
    expect(getEvents('signal')).toHaveLength(1);
  });

  test('a late permission feeds the existing connection', async () => {
    await startCall(NOT_PERMITTED);
    await setMicrophone(UNMUTED);
    expect(platform.connections[0].track).toBe(platform.captures[0].track);
  });

  test('a capture failure is reported only once the user unmutes', async () => {
    platform.openAudioCapture.mockRejectedValue(new Error('Device in use'));
    await startCall(MUTED);
    expect(getEvents('capture-failed')).toEqual([]);
    await setMicrophone(UNMUTED);
    expect(getEvents('capture-failed')).toHaveLength(1);
  });

  test('a track that the OS ends is replaced', async () => {
    await startCall(UNMUTED);
    platform.captures[0].track.onended();
    await advanceTime();
    expect(platform.connections[0].track).toBe(platform.captures[1].track);
  });
});

describe('peers', () => {
  test('connections use the ICE servers of the call', async () => {
    await startCall(MUTED);
    expect(platform.connections[0].iceServers).toEqual(ICE_SERVERS);
  });

  test('a removed peer is disconnected synchronously', async () => {
    await startCall(UNMUTED);
    handleCommand({ type: 'set-peers', peers: [] });
    expect(platform.connections[0].close).toHaveBeenCalled();
    expect(getEvents('links').at(-1).states).toEqual({});
  });

  test('a new peer does not affect existing connections', async () => {
    await startCall(MUTED);
    await sendCommand({
      type: 'set-peers',
      peers: [BEN, { ...BEN, userId: 'cho' }],
    });
    expect(platform.connections).toHaveLength(2);
    expect(platform.connections[0].close).not.toHaveBeenCalled();
  });

  test('a new entry of the same user gets a new connection', async () => {
    await startCall(MUTED);
    await sendCommand({
      type: 'set-peers',
      peers: [{ ...BEN, entryId: 'ben-2' }],
    });
    expect(platform.connections[0].close).toHaveBeenCalled();
    expect(getEvents('signal').at(-1).addressee.entryId).toBe('ben-2');
  });

  test.each([
    ['an absent user', { userId: 'cho', entryId: 'ben-1' }],
    ['an earlier entry', { userId: 'ben', entryId: 'ben-0' }],
  ])('an offer from %s is ignored', async (_description, sender) => {
    await startCall(UNMUTED, [{ ...BEN, shouldOffer: false }]);
    const signal = { type: 'offer', connectionId: 'c', offerIndex: 0, sdp: '' };
    await sendCommand({ type: 'signal', sender, signal });
    expect(platform.connections).toEqual([]);
  });
});

describe('speaking', () => {
  test('lists the local user and peers, once per change', async () => {
    await startCall(UNMUTED);
    platform.captures[0].level = 0.2;
    platform.connections[0].level = 0.2;
    await advanceTime(10 * LEVEL_POLL_INTERVAL_MS);
    expect(getEvents('speaking')).toMatchObject([{ userIds: ['aya', 'ben'] }]);
  });

  test('never lists a muted local user', async () => {
    await startCall(MUTED);
    platform.captures[0].level = 0.2;
    await advanceTime(10 * LEVEL_POLL_INTERVAL_MS);
    expect(getEvents('speaking')).toEqual([]);
  });

  test('ends only after the hold time', async () => {
    await startCall(MUTED);
    platform.connections[0].level = 0.2;
    await advanceTime(LEVEL_POLL_INTERVAL_MS);
    platform.connections[0].level = 0;
    await advanceTime((SPEAKING_HOLD_POLL_COUNT - 1) * LEVEL_POLL_INTERVAL_MS);
    expect(getEvents('speaking').at(-1).userIds).toEqual(['ben']);
    await advanceTime(LEVEL_POLL_INTERVAL_MS);
    expect(getEvents('speaking').at(-1).userIds).toEqual([]);
  });
});

describe('stop', () => {
  test('releases the microphone, the connections and the timers', async () => {
    await startCall(UNMUTED);
    await sendCommand({ type: 'stop' });
    expect(platform.captures[0].stop).toHaveBeenCalled();
    expect(platform.connections[0].close).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('releases a capture that was still opening', async () => {
    void startCall(UNMUTED);
    await sendCommand({ type: 'stop' });
    expect(platform.captures[0].stop).toHaveBeenCalled();
    expect(platform.connections).toEqual([]);
  });
});
