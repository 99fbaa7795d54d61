import { createClockSample, selectClockSample } from './clockOffset';

const BEST = { offsetMs: 90_000, roundTripMs: 100 };

test('the offset assumes that the server answered halfway through the round trip', () => {
  expect(createClockSample(1000, 91_050, 1100)).toEqual(BEST);
});

test('a faster sample replaces the best one', () => {
  const latest = { offsetMs: 90_010, roundTripMs: 60 };
  expect(selectClockSample(BEST, latest)).toBe(latest);
});

test('a slower, consistent sample is ignored', () => {
  const latest = { offsetMs: 90_200, roundTripMs: 800 };
  expect(selectClockSample(BEST, latest)).toBe(BEST);
});

test('a slower sample wins after the device clock was changed', () => {
  const latest = { offsetMs: 0, roundTripMs: 800 };
  expect(selectClockSample(BEST, latest)).toBe(latest);
});
