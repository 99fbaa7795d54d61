import fc from 'fast-check';
import { getOutcome, resetBackend } from './support/backend';
import { expectInvariants } from './support/expectInvariants';
import { createWorld, OPERATIONS, USER_COUNT } from './support/operations';
import { listPresentIds } from './support/users';

const STEP_COUNT = 90;

/** Biased towards index 0, the user and the Room that start with everyone attached. */
const indexArbitrary = fc.oneof(
  fc.constant(0),
  fc.nat({ max: USER_COUNT - 1 }),
);
const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  actorIndex: fc.nat({ max: USER_COUNT - 1 }),
  targetIndex: indexArbitrary,
});

async function expectModelMatchesDatabase({ spaces, getOccupants }) {
  const presentIds = await Promise.all(
    spaces.map(({ id }) => listPresentIds(id)),
  );
  expect(presentIds).toEqual(
    spaces.map((space) =>
      getOccupants(space)
        .map(({ id }) => id)
        .sort(),
    ),
  );
}

test.each([11, 12, 13])(
  'random operations with seed %i match the model and keep the invariants',
  (seed) =>
    fc.assert(
      fc.asyncProperty(
        fc.noBias(
          fc.array(stepArbitrary, {
            minLength: STEP_COUNT,
            maxLength: STEP_COUNT,
          }),
        ),
        async (steps) => {
          await resetBackend();
          const world = await createWorld();
          for (const [index, step] of steps.entries()) {
            const { expected, result } = OPERATIONS[step.name].run(
              world,
              world.users[step.actorIndex],
              step.targetIndex,
            );
            expect({ index, step, outcome: await getOutcome(result) }).toEqual({
              index,
              step,
              outcome: expected,
            });
            await Promise.all([
              expectModelMatchesDatabase(world),
              expectInvariants(),
            ]);
          }
        },
      ),
      { seed, numRuns: 1, endOnFailure: true },
    ),
);
