// A job is `{ name, intervalMs, run(context, signal) }`. `signal` aborts at shutdown.
import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { runWithClient } from '../db/migrate.js';
import { tryLockJob } from './queries.js';

/** Runs `job` once, unless any server process is already running it. */
export async function runJob(
  context,
  job,
  signal = new AbortController().signal,
) {
  // The lock has its own connection: on pooled ones, concurrent jobs could exhaust a small pool.
  await runWithClient(context.config.DATABASE_URL, async client => {
    client.on('error', error =>
      context.logger.warn(
        { err: error, jobName: job.name },
        'job lock connection failed',
      ),
    );
    if (await tryLockJob(client, job.name)) {
      await job.run(context, signal);
    }
  });
}

async function repeatJob(context, job, signal) {
  while (!signal.aborted) {
    await runJob(context, job, signal).catch(error =>
      context.logger.error({ err: error, jobName: job.name }, 'job failed'),
    );
    await setTimeout(job.intervalMs, undefined, { signal }).catch(noop);
  }
}

/** Runs each job now and `intervalMs` after each run. Returns `stopJobs`, which awaits open runs. */
export function startJobs(context, jobs) {
  const controller = new AbortController();
  const loops = jobs.map(job => repeatJob(context, job, controller.signal));
  return async function stopJobs() {
    controller.abort();
    await Promise.all(loops);
  };
}
