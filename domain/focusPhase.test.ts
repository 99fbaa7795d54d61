import fc from 'fast-check';
import { assertProperty, scheduleArbitrary } from '@/test/properties';
import { getFocusPhase, getScheduledEndMs } from './focusPhase';
import { DAY_MS, MINUTE_MS } from './time';

const SCHEDULE = { startedAtMs: 0, workMin: 25, breakMin: 5, cycles: 4 };
const elapsedArbitrary = fc.integer({ min: 0, max: DAY_MS });

test.each([
  [-500, 'work', 0, 25 * MINUTE_MS],
  [0, 'work', 0, 25 * MINUTE_MS],
  [1_499_999, 'work', 0, 1],
  [1_500_000, 'break', 0, 5 * MINUTE_MS],
  [27 * MINUTE_MS, 'break', 0, 3 * MINUTE_MS],
  [31 * MINUTE_MS, 'work', 1, 24 * MINUTE_MS],
  [120 * MINUTE_MS - 1, 'break', 3, 1],
  [120 * MINUTE_MS, 'finished', 3, 0],
])(
  'at %i ms the phase is %s of cycle index %i with %i ms left',
  (nowMs, kind, cycleIndex, remainingMs) => {
    expect(getFocusPhase(SCHEDULE, nowMs)).toEqual({
      kind,
      cycleIndex,
      remainingMs,
    });
  },
);

test('a session is finished exactly from its scheduled end', () => {
  assertProperty(
    fc.property(scheduleArbitrary, elapsedArbitrary, (schedule, elapsedMs) => {
      const nowMs = schedule.startedAtMs + elapsedMs;
      expect(getFocusPhase(schedule, nowMs).kind === 'finished').toBe(
        nowMs >= (getScheduledEndMs(schedule) ?? Infinity),
      );
    }),
  );
});

test('a phase lasts exactly for its remainingMs', () => {
  assertProperty(
    fc.property(scheduleArbitrary, elapsedArbitrary, (schedule, elapsedMs) => {
      const nowMs = schedule.startedAtMs + elapsedMs;
      const phase = getFocusPhase(schedule, nowMs);
      fc.pre(phase.kind !== 'finished');
      const endMs = nowMs + phase.remainingMs;

      expect(getFocusPhase(schedule, endMs - 1)).toEqual({
        ...phase,
        remainingMs: 1,
      });
      expect(getFocusPhase(schedule, endMs).kind).not.toBe(phase.kind);
    }),
  );
});
