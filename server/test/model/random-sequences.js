// MODEL_RUN_COUNT and MODEL_SEED select a longer run or another seed.
import fc from 'fast-check';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 4);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_TIMEOUT_MS = 60_000;

export const PROPERTY_TIMEOUT_MS = RUN_COUNT * RUN_TIMEOUT_MS;

async function runSteps(
  steps,
  { operations, createState, assertAfterStep, assertAfterSequence },
) {
  const state = await createState();
  const { clock } = state.business.app;
  for (const [index, [name, parameters]] of steps.entries()) {
    clock.setInstant(Date.parse(clock.getInstant()) + 1000);
    try {
      await operations[name].run(state, parameters);
      await assertAfterStep(state);
    } catch (cause) {
      throw new Error(
        `step ${index} failed: ${name} ${JSON.stringify(parameters)}`,
        { cause },
      );
    }
  }
  await assertAfterSequence(state);
}

/**
 * Runs random sequences of `property.operations`, each on a new state that has a `business`. An
 * operation has `parameters` (arbitraries by name), an optional `weight`, and `run(state, parameters)`.
 */
export function assertRandomSequences(property) {
  const stepArbitrary = fc.oneof(
    ...Object.entries(property.operations).map(
      ([name, { parameters, weight = 1 }]) => ({
        weight,
        arbitrary: fc.tuple(fc.constant(name), fc.record(parameters)),
      }),
    ),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {
        maxLength: property.maxStepCount,
        size: 'max',
      }),
      steps => runSteps(steps, property),
    ),
    // Shrinking would replay hundreds of sequences, and time out before it reported one.
    { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
  );
}
