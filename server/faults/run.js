import { range } from 'es-toolkit';
import { createRandom } from '../dev/seed/random.js';
import { createBusinesses } from './businesses.js';
import { listViolations } from './checks.js';
import { startDeployment } from './deployment.js';
import { injectFault } from './faults.js';
import { confirmIncomingSale, generateOperations } from './operations.js';
import { assertRecovery } from './recovery.js';

const CLIENTS_PER_BUSINESS = 2;

function createClients(deployment, businesses, seed) {
  return range(businesses.length * CLIENTS_PER_BUSINESS).map(index => ({
    deployment,
    business: businesses[index % businesses.length],
    random: createRandom(`${seed}/values/${index}`),
    operations: generateOperations(createRandom(`${seed}/operations/${index}`)),
  }));
}

/** Shares `operationCount` among `clients`, and calls `startFault` after `faultIndex` operations. */
async function runRound(clients, { operationCount, faultIndex, startFault }) {
  const trigger = Promise.withResolvers();
  let startedCount = 0;
  async function runClient(client, clientIndex) {
    for (
      let index = clientIndex;
      index < operationCount;
      index += clients.length
    ) {
      if (startedCount === faultIndex) {
        trigger.resolve();
      }
      startedCount += 1;
      const runOperation = client.operations.next().value;
      await runOperation(client);
    }
  }
  await Promise.all([
    trigger.promise.then(startFault),
    ...clients.map(runClient),
  ]);
}

/** Waits for the collections and their webhooks, then confirms the remaining sales. */
async function completeOpenWork({ backgroundTasks }, clients) {
  while (backgroundTasks.length > 0) {
    await Promise.all(backgroundTasks.splice(0));
  }
  await Promise.all(
    clients.map(async client => {
      while (client.business.incomingSales.length > 0) {
        await confirmIncomingSale(client);
      }
    }),
  );
}

/**
 * Runs `operationCount` operations with one fault in each `roundSize` of them, then crashes the
 * database for `finalOutageMs`. Rejects if the deployment does not recover. `resources`, an
 * `AsyncDisposableStack`, stops its processes.
 */
export async function runFaults(
  resources,
  { seed, operationCount, roundSize, finalOutageMs },
) {
  const random = createRandom(seed);
  const deployment = await startDeployment(resources, seed);
  const businesses = await createBusinesses(deployment, random);
  const clients = createClients(deployment, businesses, seed);
  for (const roundIndex of range(Math.ceil(operationCount / roundSize))) {
    const size = Math.min(roundSize, operationCount - roundIndex * roundSize);
    await runRound(clients, {
      operationCount: size,
      faultIndex: random.pickInteger(
        Math.floor(size / 4),
        Math.floor(size / 2),
      ),
      startFault: () => injectFault(deployment, random, roundIndex),
    });
  }
  await completeOpenWork(deployment, clients);
  await assertRecovery(deployment, businesses[0], finalOutageMs);
  const [{ revisionCount }] = await deployment.queryRows(
    'SELECT count(*)::integer AS "revisionCount" FROM chain_revisions',
  );
  return {
    violations: await listViolations(deployment, businesses),
    eventCounts: deployment.eventCounts,
    writeCount: deployment.writes.length,
    revisionCount,
  };
}
