// Runs a temporary server for the parent process, until the parent disconnects.
import { startTemporaryServer } from '../../dev/temporary-server.js';
import { getClockOffsetMs, shiftClock } from './test-clock.js';

shiftClock(getClockOffsetMs());

try {
  const { serverUrl, databaseUrl, stopServer } = await startTemporaryServer();
  process.once('disconnect', stopServer);
  process.send({ serverUrl, databaseUrl });
} catch (error) {
  process.send({ errorMessage: error.message });
}
