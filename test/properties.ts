import fc from 'fast-check';

/** Runs `property` with a fixed seed, so that every run checks the same cases. */
export function assertProperty(property) {
  return fc.assert(property, { seed: 20270111, numRuns: 200 });
}

/** Any schedule within the spec's ranges. */
export const scheduleArbitrary = fc.record({
  startedAtMs: fc.integer({ min: 0, max: 2e12 }),
  workMin: fc.integer({ min: 5, max: 90 }),
  breakMin: fc.integer({ min: 1, max: 30 }),
  cycles: fc.option(fc.integer({ min: 1, max: 12 })),
});
