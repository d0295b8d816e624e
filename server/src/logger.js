import pino from 'pino';

// PostgreSQL errors quote row values in `detail` and `where`, and pool errors carry the client.
const REDACTED_PATHS = ['err.detail', 'err.where', 'err.client'];

export function createLogger(level, destination) {
  return pino(
    { level, redact: { paths: REDACTED_PATHS, remove: true } },
    destination,
  );
}

/** Writes to standard output when 8 kB have accumulated, every 100 ms, and at exit. */
export function createBufferedOutput() {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}
