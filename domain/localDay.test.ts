import { createLocalCalendar } from './localDay';
import { DAY_MS } from './time';

test.each([
  ['Asia/Tokyo', '2027-01-11T14:59:59.999Z', '2027-01-11'],
  ['Asia/Tokyo', '2027-01-11T15:00:00Z', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-01T07:59Z', '2026-12-31'],
])('in %s, %s is on %s', (timeZone, instant, expectedDate) => {
  const day = createLocalCalendar(timeZone).getDay(Date.parse(instant));

  expect(day).toBe(Date.parse(expectedDate) / DAY_MS);
});

test.each`
  description             | timeZone              | instant                        | expectedEnd
  ${'a 23-hour day'}      | ${'America/New_York'} | ${'2026-03-08T00:00-05:00'}    | ${'2026-03-09T00:00-04:00'}
  ${'a 25-hour day'}      | ${'America/New_York'} | ${'2026-11-01T00:00-04:00'}    | ${'2026-11-02T00:00-05:00'}
  ${'a skipped midnight'} | ${'America/Santiago'} | ${'2024-09-07T12:00-04:00'}    | ${'2024-09-08T01:00-03:00'}
  ${'a 45-minute offset'} | ${'Asia/Kathmandu'}   | ${'2027-01-11T23:59:59+05:45'} | ${'2027-01-12T00:00+05:45'}
`('getDayEndMs handles $description', ({ timeZone, instant, expectedEnd }) => {
  const endMs = createLocalCalendar(timeZone).getDayEndMs(Date.parse(instant));

  expect(endMs).toBe(Date.parse(expectedEnd));
});
