import { isWithinQuietHours, quietRangeSchema } from './quietHours';

test.each([
  ['23:00', '07:00', '2027-01-11T22:59+09:00', false],
  ['23:00', '07:00', '2027-01-11T23:00+09:00', true],
  ['23:00', '07:00', '2027-01-12T00:30+09:00', true],
  ['23:00', '07:00', '2027-01-12T07:00+09:00', false],
  ['00:00', '06:00', '2027-01-12T00:00+09:00', true],
  ['09:00', '17:00', '2027-01-12T12:00+09:00', true],
  ['09:00', '17:00', '2027-01-12T17:00+09:00', false],
  [null, null, '2027-01-12T00:30+09:00', false],
])('%s to %s in Tokyo at %s is %s', (quietStart, quietEnd, time, expected) => {
  const quietHours = { quietStart, quietEnd, timeZone: 'Asia/Tokyo' };
  expect(isWithinQuietHours(quietHours, Date.parse(time))).toBe(expected);
});

test('quiet hours follow daylight saving time', () => {
  const quietHours = {
    quietStart: '23:00',
    quietEnd: '07:00',
    timeZone: 'America/New_York',
  };
  const results = ['2027-03-13T11:30Z', '2027-03-14T11:30Z'].map((time) =>
    isWithinQuietHours(quietHours, Date.parse(time)),
  );
  expect(results).toEqual([true, false]);
});

test('equal start and end times are refused', () => {
  const { error } = quietRangeSchema.safeParse({
    quietStart: '22:00',
    quietEnd: '22:00',
  });
  expect(error.issues[0].message).toBe('quiet-hours-equal');
});
