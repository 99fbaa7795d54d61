import { encodeCallToken } from '@/domain/callToken';
import { createEmitter } from '@/services/emitter';
import {
  createWebRtcVoiceChannel,
  MIN_RESTART_INTERVAL_MS,
} from './createWebRtcVoiceChannel';
import { ENGINE_LOAD_TIMEOUT_MS } from './engineSupervisor';

const CALL_TOKEN = encodeCallToken({
  spaceId: 'space',
  userId: 'aya',
  entryId: 'aya-1',
  iceServers: [],
});
const BEN = { userId: 'ben', entryId: 'ben-1' };
const SIGNAL = { type: 'offer-request' };
const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

let channel, hostEvents, commands, signallings, statuses;
let reload, getStatus, setAudioMode;

const getCommands = (type) =>
  commands.filter((command) => command.type === type);

function emitCallEvent(event, callId = getCommands('start').at(-1).callId) {
  hostEvents.emit({ type: 'call-event', callId, event });
}

function joinCall() {
  const joining = channel.join(CALL_TOKEN);
  hostEvents.emit({ type: 'ready' });
  return joining;
}

async function restartPage() {
  hostEvents.emit({ type: 'terminated' });
  hostEvents.emit({ type: 'ready' });
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  hostEvents = createEmitter();
  [commands, signallings, statuses] = [[], [], []];
  reload = jest.fn();
  getStatus = jest.fn(async () => 'granted');
  setAudioMode = jest.fn(async () => {});
  channel = createWebRtcVoiceChannel({
    engineHost: {
      send: (command) => commands.push(command),
      reload,
      subscribe: hostEvents.subscribe,
    },
    microphone: { getStatus },
    setAudioMode,
    openSignalling(_claims, listeners) {
      signallings.push({ ...listeners, send: jest.fn(), close: jest.fn() });
      return signallings.at(-1);
    },
  });
  channel.on('status', (status) => statuses.push(status));
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('join', () => {
  test('starts muted, also after an unmuted call', async () => {
    await joinCall();
    channel.setMuted(false);
    await channel.leave();
    await channel.join(CALL_TOKEN);
    expect(getCommands('start')[1].microphone.isMuted).toBe(true);
  });

  test('applies a setMuted call made while it is pending', async () => {
    const joining = joinCall();
    channel.setMuted(false);
    await joining;
    expect(getCommands('start')[0].microphone.isMuted).toBe(false);
  });

  test('is cancelled by leave', async () => {
    const joining = joinCall();
    await channel.leave();
    await joining;
    expect({ commands, signallings, statuses }).toEqual({
      commands: [],
      signallings: [],
      statuses: [],
    });
  });

  test('rejects when the page does not load, and reloads it on the next call', async () => {
    const joining = channel.join(CALL_TOKEN);
    jest.advanceTimersByTime(ENGINE_LOAD_TIMEOUT_MS);
    await expect(joining).rejects.toThrow('did not load');
    await joinCall();
    expect(reload).toHaveBeenCalledTimes(1);
    expect(statuses).toEqual(['connected']);
  });
});

test('leave stops the engine and the signalling', async () => {
  await joinCall();
  await channel.leave();
  expect(commands.at(-1)).toEqual({ type: 'stop' });
  expect(signallings[0].close).toHaveBeenCalled();
});

test('relays signals in both directions', async () => {
  await joinCall();
  signallings[0].onSignal(BEN, SIGNAL);
  emitCallEvent({ type: 'signal', addressee: BEN, signal: SIGNAL });
  expect(commands.at(-1)).toEqual({
    type: 'signal',
    sender: BEN,
    signal: SIGNAL,
  });
  expect(signallings[0].send).toHaveBeenCalledWith(BEN, SIGNAL);
});

test('ignores events of an earlier call', async () => {
  await joinCall();
  await channel.join(CALL_TOKEN);
  const earlierCallId = getCommands('start')[0].callId;
  emitCallEvent(
    { type: 'signal', addressee: BEN, signal: SIGNAL },
    earlierCallId,
  );
  expect(signallings[1].send).not.toHaveBeenCalled();
});

describe('microphone permission', () => {
  beforeEach(() => getStatus.mockResolvedValue('denied'));

  test('is not given to the engine while denied', async () => {
    await joinCall();
    channel.setMuted(false);
    await advanceTime();
    expect(
      commands.filter(({ microphone }) => microphone?.isPermitted),
    ).toEqual([]);
  });

  test('is read again on unmute', async () => {
    await joinCall();
    getStatus.mockResolvedValue('granted');
    channel.setMuted(false);
    await advanceTime();
    expect(commands.at(-1).microphone).toEqual({
      isPermitted: true,
      isMuted: false,
    });
  });

  test('does not undo a mute made while it is read', async () => {
    await joinCall();
    getStatus.mockResolvedValue('granted');
    channel.setMuted(false);
    channel.setMuted(true);
    await advanceTime();
    expect(commands.at(-1).microphone.isMuted).toBe(true);
  });
});

describe('status', () => {
  test.each([
    [{}, 'connected'],
    [{ ben: 'reconnecting' }, 'connected'],
    [{ ben: 'unreachable', cho: 'unreachable' }, 'connected'],
    [
      { ben: 'reconnecting', cho: 'reconnecting', dai: 'connected' },
      'connected',
    ],
    [{ ben: 'reconnecting', cho: 'reconnecting' }, 'interrupted'],
  ])('with links %j is %s', async (states, expectedStatus) => {
    await joinCall();
    emitCallEvent({ type: 'links', states });
    expect(statuses.at(-1)).toBe(expectedStatus);
  });

  test('is failed after a signalling error, with the engine stopped', async () => {
    await joinCall();
    signallings[0].onFailure(new Error('resource-exhausted'));
    expect(statuses.at(-1)).toBe('failed');
    expect(commands.at(-1)).toEqual({ type: 'stop' });
  });

  test('is failed until the microphone opens, while the call continues', async () => {
    await joinCall();
    emitCallEvent({ type: 'capture-failed', message: 'NotReadableError' });
    emitCallEvent({ type: 'links', states: { ben: 'connected' } });
    expect(statuses.at(-1)).toBe('failed');
    emitCallEvent({ type: 'capture-started' });
    expect(statuses.at(-1)).toBe('connected');
  });
});

test('a reconnecting link is a connecting participant', async () => {
  const listener = jest.fn();
  channel.on('participants', listener);
  await joinCall();
  emitCallEvent({ type: 'links', states: { ben: 'connecting' } });
  emitCallEvent({ type: 'links', states: { ben: 'reconnecting' } });
  expect(listener.mock.calls).toEqual([[{ ben: 'connecting' }]]);
});

describe('when the page terminates', () => {
  test.each([true, false])(
    'the call restarts with isMuted %s',
    async (isMuted) => {
      await joinCall();
      channel.setMuted(isMuted);
      await restartPage();
      expect(reload).toHaveBeenCalledTimes(1);
      expect(getCommands('start')[1].microphone.isMuted).toBe(isMuted);
    },
  );

  test('twice within the restart interval, the call fails', async () => {
    await joinCall();
    await restartPage();
    await restartPage();
    expect(statuses.at(-1)).toBe('failed');
  });

  test('again after the restart interval, the call restarts', async () => {
    await joinCall();
    await restartPage();
    await advanceTime(MIN_RESTART_INTERVAL_MS);
    await restartPage();
    expect(getCommands('start')).toHaveLength(3);
  });

  test('and does not load again, the call fails', async () => {
    await joinCall();
    hostEvents.emit({ type: 'terminated' });
    await advanceTime(ENGINE_LOAD_TIMEOUT_MS);
    expect(statuses.at(-1)).toBe('failed');
  });
});

describe('audio mode', () => {
  test('routes to the earpiece only during a call', async () => {
    await joinCall();
    channel.setSpeaker(false);
    expect(setAudioMode.mock.lastCall[0].shouldRouteThroughEarpiece).toBe(true);
    await channel.leave();
    expect(setAudioMode.mock.lastCall[0].shouldRouteThroughEarpiece).toBe(
      false,
    );
  });

  test('restores the earpiece after a capture starts', async () => {
    await joinCall();
    channel.setSpeaker(false);
    setAudioMode.mockClear();
    emitCallEvent({ type: 'capture-started' });
    expect(setAudioMode.mock.lastCall[0].shouldRouteThroughEarpiece).toBe(true);
  });

  test('lets a chime mix with the call, in silent mode and in the background', async () => {
    await joinCall();
    expect(setAudioMode.mock.lastCall[0]).toMatchObject({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });
});
