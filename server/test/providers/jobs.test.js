import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { runJob, startJobs } from '../../src/jobs/scheduler.js';
import { createLogger } from '../../src/logger.js';
import { pool } from '../support/app.js';

const context = { pool, logger: createLogger('silent') };
const createJob = run => ({
  name: randomUUID(),
  intervalMs: 1,
  run: vi.fn(run),
});

test('skips a job that is running on another connection', async () => {
  const concurrentJob = createJob();

  await runJob(context, {
    ...concurrentJob,
    run: () => runJob(context, concurrentJob),
  });

  expect(concurrentJob.run).not.toHaveBeenCalled();
});

test('runs different jobs concurrently', async () => {
  const concurrentJob = createJob();

  await runJob(
    context,
    createJob(() => runJob(context, concurrentJob)),
  );

  expect(concurrentJob.run).toHaveBeenCalledOnce();
});

test('runs a job again after it fails', async () => {
  const secondRun = Promise.withResolvers();
  const job = createJob(secondRun.resolve);
  job.run.mockRejectedValueOnce(new Error('first run failed'));

  const stopJobs = startJobs(context, [job]);
  await secondRun.promise;
  await stopJobs();

  expect(job.run).toHaveBeenCalledTimes(2);
});

test('aborts and awaits a run in progress when stopped', async () => {
  const start = Promise.withResolvers();
  const job = createJob(async (_context, signal) => {
    start.resolve();
    await once(signal, 'abort');
    await pool.query('SELECT 1');
  });
  const stopJobs = startJobs(context, [job]);
  await start.promise;

  await stopJobs();

  expect(job.run).toHaveResolvedTimes(1);
});
