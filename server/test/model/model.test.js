import { test } from 'vitest';
import { assertLedgerInvariants } from '../support/invariants.js';
import { createBusinessModel } from './business-model.js';
import * as consignments from './operations/consignments.js';
import * as corrections from './operations/corrections.js';
import * as credit from './operations/credit.js';
import * as dayCloses from './operations/day-closes.js';
import * as finance from './operations/finance.js';
import * as stock from './operations/stock.js';
import * as trades from './operations/trades.js';
import {
  assertRandomSequences,
  PROPERTY_TIMEOUT_MS,
} from './random-sequences.js';

/**
 * A group exports `assertMatchesModel(model)` and `operations`, each of which sends a request and
 * applies the same change to `model`.
 */
const GROUPS = [
  stock,
  trades,
  corrections,
  consignments,
  credit,
  finance,
  dayCloses,
];

test(
  'matches the reference model after each of a random sequence of operations',
  { timeout: PROPERTY_TIMEOUT_MS },
  () =>
    assertRandomSequences({
      operations: Object.assign({}, ...GROUPS.map(group => group.operations)),
      maxStepCount: 80,
      createState: createBusinessModel,
      assertAfterStep: model =>
        Promise.all(GROUPS.map(group => group.assertMatchesModel(model))),
      assertAfterSequence: model => assertLedgerInvariants(model.business),
    }),
);
