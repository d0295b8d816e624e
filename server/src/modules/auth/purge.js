import { deleteExpiredAuthRows } from './queries.js';

export const authPurgeJob = {
  name: 'auth-purge',
  intervalMs: 30 * 60_000,
  run: deleteExpiredAuthRows,
};
