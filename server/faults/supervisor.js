import { startProductionServer } from '../test/support/production-server.js';
import { waitUntil } from './wait.js';

/**
 * Keeps one production server process running until `resources` is disposed. `serverUrl` is null
 * while it is down. `crashOutputs` has the last output of each process that exited by itself.
 */
export async function superviseServer(resources, environment) {
  let server = await startProductionServer(environment);
  let isStopping = false;
  const crashOutputs = [];

  // A start fails while the database is down.
  const restartServer = () =>
    waitUntil('a server process started', () =>
      startProductionServer(environment).catch(() => null),
    );

  async function restartAfterEachExit() {
    while (!isStopping) {
      const { exitCode, output } = await server.exit;
      server = null;
      if (exitCode !== null) {
        crashOutputs.push(output.slice(-2000));
      }
      server = isStopping ? null : await restartServer();
    }
    await server?.killServer();
  }

  const supervision = restartAfterEachExit();
  const killServer = () => server?.killServer();
  resources.defer(() => {
    isStopping = true;
    return Promise.all([killServer(), supervision]);
  });
  return {
    get serverUrl() {
      return server?.serverUrl ?? null;
    },
    crashOutputs,
    killServer,
  };
}
