import { delay } from 'es-toolkit';
import { waitUntil } from './wait.js';

const MAX_OUTAGE_MS = 1000;

export async function restartDatabase({ cluster }, mode, outageMs) {
  await cluster.stopCluster(mode);
  await delay(outageMs);
  await cluster.startCluster();
}

const createDatabaseFault = mode => (deployment, random) =>
  restartDatabase(deployment, mode, random.pickInteger(0, MAX_OUTAGE_MS));
const crashDatabase = createDatabaseFault('immediate');

const FAULTS = Object.entries({
  'one server killed': ({ servers }, random) =>
    random.pickItem(servers).killServer(),
  'database crashed and both servers killed': (deployment, random) =>
    Promise.all([
      crashDatabase(deployment, random),
      ...deployment.servers.map(server => server.killServer()),
    ]),
  'database restarted': createDatabaseFault('fast'),
  'database crashed': crashDatabase,
});

/** Injects the fault whose turn it is in round `roundIndex`, and waits until every process runs. */
export async function injectFault(deployment, random, roundIndex) {
  const [name, runFault] = FAULTS[roundIndex % FAULTS.length];
  deployment.countEvent(`fault: ${name}`);
  await runFault(deployment, random);
  await waitUntil('every server process listened', () =>
    deployment.servers.every(server => server.serverUrl),
  );
}
