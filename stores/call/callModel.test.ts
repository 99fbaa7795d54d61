import fc from 'fast-check';
import { AppError } from '@/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildFocusSession, USER } from '@/test/fakes/models';
import { delayCallable, startWithRoom } from '@/test/fakes/startCall';
import { advanceTime } from '@/test/fakes/startStores';
import { assertProperty } from '@/test/properties';
import { installFakeTimers, silenceWarnings } from '@/test/setup/fakeTimers';

installFakeTimers();
silenceWarnings();

const LATENCY_MS = SECOND_MS;

function toggleSignal(signal) {
  signal.setValue(!signal.getValue());
}

function enterSpace({ call }, spaceId) {
  void Promise.allSettled([call.getState().enter(spaceId)]);
}

const OPERATIONS = {
  enterRoom: (app) => enterSpace(app, 'room'),
  enterFreeSpace: (app) => enterSpace(app, USER.freeSpaceId),
  leaveCall: ({ call }) => void call.getState().leave(),
  toggleMute: ({ audio }) => audio.getState().toggleMute(),
  retryVoice: ({ audio }) => audio.getState().retryVoice(),
  toggleNetwork: ({ device }) => toggleSignal(device.isOnline),
  toggleForeground: ({ device }) => toggleSignal(device.isForeground),
  refuseNextEntry: ({ backend }) =>
    void backend.handlers.enterSpace.mockRejectedValueOnce(
      new AppError({ reason: 'space-full' }),
    ),
  startSession: ({ backend }) =>
    backend.updateSpace('room', {
      focus: buildFocusSession({
        sessionId: `session-${Date.now()}`,
        elapsedMs: 25 * MINUTE_MS - 12 * SECOND_MS,
      }),
    }),
  evictUser: ({ backend }) => backend.updateSpace('room', { occupants: [] }),
  waitBriefly: () => advanceTime(0.6 * LATENCY_MS),
  waitLong: () => advanceTime(16 * SECOND_MS),
};

/** Runs seeded random sequences of `OPERATIONS`, then lets every request settle online. */
function checkSequences({ afterEachStep, afterSettling }) {
  const namesArbitrary = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), {
    maxLength: 25,
    size: 'max',
  });
  return assertProperty(
    fc.asyncProperty(namesArbitrary, async (names) => {
      jest.clearAllTimers();
      const app = await startWithRoom();
      delayCallable(app, 'enterSpace', LATENCY_MS);
      delayCallable(app, 'leaveSpace', LATENCY_MS);
      for (const name of names) {
        await OPERATIONS[name](app);
        await advanceTime();
        afterEachStep?.(app);
      }
      app.device.isOnline.setValue(true);
      await advanceTime(names.length * LATENCY_MS);
      afterSettling?.(app);
    }),
  );
}

test('the microphone is open only for an unmuted user in a call', () =>
  checkSequences({
    afterEachStep({ audio, call, voiceChannel }) {
      const isUnmutedInCall =
        call.getState().entry !== null && audio.getState().muteReason === null;
      expect(voiceChannel.isMicrophoneOpen()).toBe(isUnmutedInCall);
    },
  }));

test('the server ends up with the entry of the current call and no other', () =>
  checkSequences({
    afterSettling({ call, spaces }) {
      const { entry } = call.getState();
      const entryIds = spaces
        .getState()
        .items.flatMap(({ occupants }) => occupants)
        .map(({ entryId }) => entryId);
      expect(entryIds).toEqual(entry ? [entry.entryId] : []);
    },
  }));

test('the presence row ends up with the state of the microphone', () =>
  checkSequences({
    afterSettling({ backend, call, voiceChannel }) {
      const isPublishedOpen =
        call.getState().entry !== null &&
        !backend.feeds.presence.getValue()[0].muted;
      expect(isPublishedOpen).toBe(voiceChannel.isMicrophoneOpen());
    },
  }));
