import { DAY_MS } from '@dawnstall/domain/dates';
import { listOversizedLogs, trimLog } from './queries.js';
import { MAX_LOG_ROW_COUNT } from './service.js';

/** Deletes only rows that `listChanges` never reads: a version that old already requires a reload. */
export const changeLogPurgeJob = {
  name: 'change-log-purge',
  intervalMs: DAY_MS,
  async run(context, signal) {
    for (const log of await listOversizedLogs(context, MAX_LOG_ROW_COUNT)) {
      if (signal.aborted) {
        return;
      }
      await trimLog(context, log, MAX_LOG_ROW_COUNT);
    }
  },
};
