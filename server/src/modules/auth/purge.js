import { deleteExpiredAuthRows } from './purge-queries.js';

const STARTUP_SECONDS = 60;

export const authPurgeJob = {
  name: 'auth-purge',
  intervalMs: 30 * 60_000,
  async run(context) {
    // The purge scans three tables, so it skips the run at startup, when every phone reconnects.
    if (process.uptime() > STARTUP_SECONDS) {
      await deleteExpiredAuthRows(context);
    }
  },
};
