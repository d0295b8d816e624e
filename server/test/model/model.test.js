// MODEL_RUN_COUNT and MODEL_SEED select a longer run or another seed.
import fc from 'fast-check';
import { test } from 'vitest';
import { assertLedgerInvariants } from '../support/invariants.js';
import { createBusinessModel } from './business-model.js';
import * as corrections from './operations/corrections.js';
import * as credit from './operations/credit.js';
import * as dayCloses from './operations/day-closes.js';
import * as finance from './operations/finance.js';
import * as stock from './operations/stock.js';
import * as trades from './operations/trades.js';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 4);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_TIMEOUT_MS = 30_000;

/**
 * A group exports `operations` and `assertMatchesModel(model)`. An operation has `parameters`
 * (arbitraries by name), an optional `weight`, and `run(model, parameters)`, which sends the
 * request and applies the same change to `model`.
 */
const GROUPS = [stock, trades, corrections, credit, finance, dayCloses];

const operations = Object.assign({}, ...GROUPS.map(group => group.operations));

const stepArbitrary = fc.oneof(
  ...Object.entries(operations).map(([name, { parameters, weight = 1 }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.record(parameters)),
  })),
);

async function runSteps(steps) {
  const model = await createBusinessModel();
  const { clock } = model.business.app;
  for (const [index, [name, parameters]] of steps.entries()) {
    clock.setInstant(Date.parse(clock.getInstant()) + 1000);
    try {
      await operations[name].run(model, parameters);
      await Promise.all(GROUPS.map(group => group.assertMatchesModel(model)));
    } catch (cause) {
      throw new Error(
        `step ${index} failed: ${name} ${JSON.stringify(parameters)}`,
        { cause },
      );
    }
  }
  await assertLedgerInvariants(model.business);
}

test(
  'matches the reference model after each of a random sequence of operations',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MS },
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
        runSteps,
      ),
      // Shrinking would replay hundreds of sequences, and time out before it reported one.
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
    ),
);
