import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createRandom } from '../dev/seed/random.js';
import { runWithClient } from '../src/db/migrate.js';
import {
  createProductionEnvironment,
  startLocalGateway,
} from '../test/support/production-server.js';
import { startBank } from './bank.js';
import { createCluster } from './cluster.js';
import { superviseServer } from './supervisor.js';
import { createTransport } from './transport.js';

const SERVER_COUNT = 2;

/** Starts the cluster, the gateways and the server processes, which `resources` stops. */
export async function startDeployment(resources, seed) {
  const eventCounts = {};
  function countEvent(name) {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }
  const servers = [];
  const backgroundTasks = [];
  const transport = createTransport({
    servers,
    random: createRandom(`${seed}/transport`),
    countEvent,
  });
  const cluster = await createCluster(resources);
  const { databaseUrl } = cluster;
  const smsGateway = await startLocalGateway();
  resources.defer(smsGateway.stopGateway);
  const secret = randomBytes(32).toString('hex');
  const bank = await startBank(resources, {
    secret,
    transport,
    backgroundTasks,
    countEvent,
  });
  const environment = {
    ...createProductionEnvironment({ databaseUrl, gatewayUrl: smsGateway.url }),
    UPLOAD_DIRECTORY: join(cluster.directory, 'uploads'),
    BANK_GATEWAY_URL: bank.url,
    BANK_GATEWAY_SECRET: secret,
    BANK_GATEWAY_NAME: 'Rural Bank',
  };
  while (servers.length < SERVER_COUNT) {
    servers.push(await superviseServer(resources, environment));
  }
  return {
    cluster,
    servers,
    smsGateway,
    bank,
    transport,
    backgroundTasks,
    writes: [],
    eventCounts,
    countEvent,
    queryRows: (text, values) =>
      runWithClient(
        databaseUrl,
        async client => (await client.query(text, values)).rows,
      ),
  };
}
