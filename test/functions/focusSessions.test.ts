import { MINUTE_MS } from '@/domain/time';
import {
  advanceTime,
  clock,
  expectRefusal,
  readDocument,
  runSweep,
  START_TIME_MS,
} from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import { createGroup, enterAll, readSpace } from './support/users';

const SESSION_MS = 120 * MINUTE_MS;

let aiko;
let ben;
let chie;
let spaceId;
let sessionId;
beforeEach(async () => {
  [aiko, ben, chie] = await createGroup('Aiko', 'Ben', 'Chie');
  spaceId = aiko.freeSpaceId;
  await enterAll(spaceId, [aiko, ben]);
  sessionId = await ben.startFocus();
});
afterEach(expectInvariants);

async function readEnd() {
  const { state, endedAt, stoppedBy } = await readDocument(
    `focusSessions/${sessionId}`,
  );
  const elapsedMs = endedAt && endedAt.toMillis() - START_TIME_MS;
  return { state, elapsedMs, stoppedBy };
}

const RUNNING = { state: 'running', elapsedMs: null, stoppedBy: null };
const FINISHED = { state: 'finished', elapsedMs: SESSION_MS, stoppedBy: null };

describe('startFocus', () => {
  test('starts at server time and records its starter', async () => {
    const { focus } = await readSpace(spaceId);
    expect(focus).toMatchObject({ sessionId, startedBy: ben.id, cycles: 4 });
    expect(focus.startedAt.toMillis()).toBe(START_TIME_MS);
  });

  test('refuses a second session', () =>
    expectRefusal(aiko.startFocus(), 'focus-running'));

  test('refuses a member who is not present', async () => {
    await chie.enter(chie.freeSpaceId);
    await expectRefusal(chie.startFocus({ spaceId }), 'not-present');
  });

  test('refuses a length outside the range', () =>
    expectRefusal(aiko.startFocus({ workMin: 91 }), 'invalid-input'));

  test('first finishes an overdue session', async () => {
    await advanceTime(SESSION_MS + 5000);
    const nextSessionId = await aiko.startFocus();
    expect(await readEnd()).toEqual(FINISHED);
    expect((await readSpace(spaceId)).focus.sessionId).toBe(nextSessionId);
  });
});

describe('stopFocus', () => {
  test('records who stopped the session and when', async () => {
    await advanceTime(10 * MINUTE_MS);
    await aiko.stopFocus(sessionId);
    expect(await readEnd()).toEqual({
      state: 'stopped',
      elapsedMs: 10 * MINUTE_MS,
      stoppedBy: aiko.id,
    });
  });

  test.each([-2000, 0, 45_000])(
    'records the exact finish when called %i ms after the end',
    async (offsetMs) => {
      await advanceTime(SESSION_MS + offsetMs);
      await aiko.stopFocus(sessionId);
      expect(await readEnd()).toEqual(FINISHED);
    },
  );

  test('records a stop 10 s before the end', async () => {
    await advanceTime(SESSION_MS - 10_000);
    await aiko.stopFocus(sessionId);
    expect((await readEnd()).state).toBe('stopped');
  });

  test('keeps the first stop when repeated', async () => {
    await aiko.stopFocus(sessionId);
    await ben.stopFocus(sessionId);
    expect((await readEnd()).stoppedBy).toBe(aiko.id);
  });

  test('leaves a newer session running', async () => {
    await aiko.stopFocus(sessionId);
    await aiko.startFocus();
    await ben.stopFocus(sessionId);
    expect((await readSpace(spaceId)).focus.state).toBe('running');
  });

  test('refuses a member who is not present', () =>
    expectRefusal(
      chie.call('stopFocus', { spaceId, sessionId }),
      'not-present',
    ));
});

describe('a session', () => {
  test('outlives its starter', async () => {
    await ben.leave();
    expect(await readEnd()).toEqual(RUNNING);
  });

  test('stops when the last occupant leaves', async () => {
    await advanceTime(MINUTE_MS);
    await ben.leave();
    await aiko.leave();
    expect(await readEnd()).toEqual({
      state: 'stopped',
      elapsedMs: MINUTE_MS,
      stoppedBy: null,
    });
  });

  test.each([
    ['the sweep', () => runSweep()],
    ['a later entry', () => chie.enter(spaceId)],
  ])(
    'stops at the last heartbeat when %s finds only expired rows',
    async (_cause, settle) => {
      await advanceTime(MINUTE_MS);
      clock.nowMs += SESSION_MS;
      await settle();
      expect(await readEnd()).toMatchObject({
        state: 'stopped',
        elapsedMs: MINUTE_MS,
      });
    },
  );

  test('is finished by the sweep when no client reports the end', async () => {
    await advanceTime(SESSION_MS + 30_000);
    await runSweep();
    expect(await readEnd()).toEqual(FINISHED);
  });

  test('without a cycle count is never finished by the sweep', async () => {
    await ben.stopFocus(sessionId);
    sessionId = await ben.startFocus({ cycles: null });
    await advanceTime(100 * SESSION_MS);
    await runSweep();
    expect(await readEnd()).toEqual(RUNNING);
  });
});
