// The command line of the fault run. See docs/reliability.md.
import { parseArgs } from 'node:util';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { runFaults } from './run.js';

const ROUND_SIZE = 250;
// Longer than the expiry job's interval, so that a run of it fails in every process.
const FINAL_OUTAGE_MS = 11_000;
const MAX_PRINTED_VIOLATIONS = 20;

const { values } = parseArgs({
  options: {
    operations: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
  },
});
const { operations, seed } = z
  .object({ operations: z.coerce.number().int().min(1), seed: z.string() })
  .parse(values);

const resources = new AsyncDisposableStack();
const disposeResources = once(() => resources.disposeAsync());
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => disposeResources().finally(() => process.exit(1)));
}

const { violations, eventCounts, writeCount, revisionCount } = await runFaults(
  resources,
  {
    seed,
    operationCount: operations,
    roundSize: ROUND_SIZE,
    finalOutageMs: FINAL_OUTAGE_MS,
  },
).finally(disposeResources);

console.table({
  ...Object.fromEntries(Object.entries(eventCounts).sort()),
  'writes checked': writeCount,
  'revisions verified': revisionCount,
  seconds: Math.round(process.uptime()),
  violations: violations.length,
});
violations
  .slice(0, MAX_PRINTED_VIOLATIONS)
  .forEach(violation => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
