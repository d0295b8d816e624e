import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { getClockOffsetMs } from '../server/test/support/test-clock';

/** Starts the real server in a process of its own, where Jest's transforms do not apply. */
export default async function startServer({ rootDir }) {
  // The server and the workers inherit the offset.
  getClockOffsetMs();
  globalThis.serverProcess = fork(
    join(rootDir, 'server/test/support/server-process.js'),
  );
  const [{ serverUrl, databaseUrl, errorMessage }] = await once(
    globalThis.serverProcess,
    'message',
  );
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  Object.assign(process.env, {
    TEST_SERVER_URL: serverUrl,
    TEST_DATABASE_URL: databaseUrl,
  });
}
