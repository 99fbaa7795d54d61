import fc from 'fast-check';
import { assertProperty, scheduleArbitrary } from '@/test/properties';
import { getAttendance } from './attendance';
import { getFocusPhase } from './focusPhase';
import { MINUTE_MS } from './time';

const SCHEDULE = { startedAtMs: 0, workMin: 25, breakMin: 5, cycles: 4 };
const minuteArbitrary = fc.integer({ min: -30, max: 400 });
const rangesArbitrary = fc.array(fc.tuple(minuteArbitrary, minuteArbitrary));

function toIntervals({ startedAtMs }, minuteRanges) {
  return minuteRanges.map(([startMin, endMin]) => ({
    startMs: startedAtMs + startMin * MINUTE_MS,
    endMs: startedAtMs + endMin * MINUTE_MS,
  }));
}

test.each([
  ['the whole session', [[0, 120]], 100, 4],
  ['a late join', [[31, 120]], 74, 3],
  ['only a break', [[25, 30]], 0, 0],
  ['time before the start and after the end', [[-60, 500]], 100, 4],
  [
    'a re-entry',
    [
      [0, 10],
      [20, 35],
    ],
    20,
    1,
  ],
])('%s is credited', (_name, minuteRanges, workMin, cycleCount) => {
  expect(getAttendance(SCHEDULE, toIntervals(SCHEDULE, minuteRanges))).toEqual({
    workMs: workMin * MINUTE_MS,
    cycleCount,
  });
});

test('attended time equals the count of work minutes with presence', () => {
  assertProperty(
    fc.property(scheduleArbitrary, rangesArbitrary, (schedule, ranges) => {
      const attendedMinutes = Array.from({ length: 400 }, (_, index) => index)
        .filter((minute) =>
          ranges.some(([start, end]) => start <= minute && minute < end),
        )
        .filter((minute) => {
          const timeMs = schedule.startedAtMs + minute * MINUTE_MS;
          return getFocusPhase(schedule, timeMs).kind === 'work';
        });

      expect(
        getAttendance(schedule, toIntervals(schedule, ranges)).workMs,
      ).toBe(attendedMinutes.length * MINUTE_MS);
    }),
  );
});

test('repeated intervals are counted once', () => {
  assertProperty(
    fc.property(scheduleArbitrary, rangesArbitrary, (schedule, ranges) => {
      const intervals = toIntervals(schedule, ranges);
      expect(getAttendance(schedule, [...intervals, ...intervals])).toEqual(
        getAttendance(schedule, intervals),
      );
    }),
  );
});
