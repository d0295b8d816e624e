import pino from 'pino';

// PostgreSQL errors quote row values in `detail` and `where`, and pool errors carry the client.
const REDACTED_PATHS = ['err.detail', 'err.where', 'err.client'];

export function createLogger(level, destination) {
  return pino(
    { level, redact: { paths: REDACTED_PATHS, remove: true } },
    destination,
  );
}
