import fc from 'fast-check';
import { buildFocusRecord } from '@/test/fakes/models';
import { assertProperty, scheduleArbitrary } from '@/test/properties';
import { mergeIntervals } from './attendance';
import {
  getChartTotals,
  groupRecordsByDay,
  splitRecordByDay,
  sumWorkMinutes,
  toWholeMinutes,
} from './focusHistory';
import { createLocalCalendar } from './localDay';
import { DAY_MS, MINUTE_MS } from './time';

const calendar = createLocalCalendar('America/New_York');

function buildRecordAt(instant, overrides = {}) {
  return buildFocusRecord({ startedAtMs: Date.parse(instant), ...overrides });
}

function listTotals(totals) {
  return totals.map(({ day, workMinutes }) => [
    new Date(day * DAY_MS).toISOString().slice(0, 10),
    workMinutes,
  ]);
}

test('a session across midnight counts its work on both days', () => {
  const record = buildRecordAt('2027-01-10T23:20-05:00');

  expect(listTotals(splitRecordByDay(record, calendar))).toEqual([
    ['2027-01-10', 35],
    ['2027-01-11', 65],
  ]);
});

test('a session that ends at midnight has no entry on the next day', () => {
  const record = buildRecordAt('2027-01-10T22:00-05:00');

  expect(splitRecordByDay(record, calendar)).toHaveLength(1);
});

test('a late joiner is credited on the day of joining', () => {
  const startMs = Date.parse('2027-01-11T00:00-05:00');
  const record = buildRecordAt('2027-01-10T23:00-05:00', {
    intervals: [{ startMs, endMs: startMs + 30 * MINUTE_MS }],
  });

  expect(listTotals(splitRecordByDay(record, calendar))).toEqual([
    ['2027-01-11', 25],
  ]);
});

test('a re-entry makes one entry without the time away', () => {
  const toInterval = (startMin, endMin) => ({
    startMs: startMin * MINUTE_MS,
    endMs: endMin * MINUTE_MS,
  });
  const record = buildFocusRecord({
    startedAtMs: 0,
    intervals: [toInterval(0, 10), toInterval(20, 40)],
  });

  expect(splitRecordByDay(record, calendar)).toMatchObject([
    { ...toInterval(0, 40), workMinutes: 25 },
  ]);
});

test('the day on which daylight saving ends holds 25 hours of cycles', () => {
  const record = buildRecordAt('2026-11-01T00:00-04:00', {
    cycles: null,
    durationMin: 26 * 60,
  });

  expect(listTotals(splitRecordByDay(record, calendar))).toEqual([
    ['2026-11-01', 25 * 50],
    ['2026-11-02', 50],
  ]);
});

test('the days of a record add up to its attended minutes', () => {
  const offsetArbitrary = fc.integer({ min: 0, max: 2 * DAY_MS });
  assertProperty(
    fc.property(
      scheduleArbitrary,
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { maxLength: 4 }),
      (schedule, offsets) => {
        const intervals = mergeIntervals(
          offsets.map(([startOffsetMs, endOffsetMs]) => ({
            startMs: schedule.startedAtMs + startOffsetMs,
            endMs: schedule.startedAtMs + endOffsetMs,
          })),
        );
        const record = buildFocusRecord({ ...schedule, intervals });

        expect(sumWorkMinutes(splitRecordByDay(record, calendar))).toBe(
          toWholeMinutes(record.attendedMs),
        );
      },
    ),
  );
});

test('days are totalled and listed newest first', () => {
  const records = [
    buildRecordAt('2027-01-10T09:00-05:00'),
    buildRecordAt('2027-01-11T09:00-05:00', { durationMin: 30 }),
    buildRecordAt('2027-01-10T23:20-05:00'),
  ];

  expect(listTotals(groupRecordsByDay(records, calendar))).toEqual([
    ['2027-01-11', 90],
    ['2027-01-10', 135],
  ]);
});

test('a stay without a minute of work is not listed', () => {
  const record = buildFocusRecord({ durationMin: 0.25 });

  expect(groupRecordsByDay([record], calendar)).toEqual([]);
});

test('the chart has the 7 days up to today, with zero for a day off', () => {
  const days = [100, 94, 93].map((day) => ({ day, workMinutes: day }));

  const totals = getChartTotals(days, 100);

  expect(totals.map(({ workMinutes }) => workMinutes)).toEqual([
    94, 0, 0, 0, 0, 0, 100,
  ]);
});
