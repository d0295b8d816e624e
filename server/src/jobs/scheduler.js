// A job is `{ name, intervalMs, run(context, signal) }`. `signal` aborts at shutdown.
import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { tryLockJob, unlockJob } from './queries.js';

/** Runs `job` once, unless any server process is already running it. */
export async function runJob(
  context,
  job,
  signal = new AbortController().signal,
) {
  const client = await context.pool.connect();
  try {
    if (await tryLockJob(client, job.name)) {
      try {
        await job.run(context, signal);
      } finally {
        await unlockJob(client, job.name);
      }
    }
    client.release();
  } catch (error) {
    // Closes the connection, which may still hold the lock.
    client.release(error);
    throw error;
  }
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
