import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPool } from '../../src/db/database.js';
import { runJob, startJobs } from '../../src/jobs/scheduler.js';
import { createLogger } from '../../src/logger.js';
import { createTestApp } from '../support/app.js';

const { context } = createTestApp({ logger: createLogger('silent') });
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
    await context.pool.query('SELECT 1');
  });
  const stopJobs = startJobs(context, [job]);
  await start.promise;

  await stopJobs();

  expect(job.run).toHaveResolvedTimes(1);
});

test('leaves every pooled connection to the job', async () => {
  const pool = createPool(
    { ...context.config, DATABASE_POOL_SIZE: 1 },
    context.logger,
  );
  onTestFinished(() => pool.end());
  const job = createJob(() => pool.query('SELECT 1'));

  await runJob({ ...context, pool }, job);

  expect(job.run).toHaveResolvedTimes(1);
});
