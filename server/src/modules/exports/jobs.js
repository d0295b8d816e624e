import { on } from 'node:events';
import { stat } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { noop, range } from 'es-toolkit';
import {
  calculateExpiry,
  getExportPath,
  removeExportFile,
} from './export-files.js';
import * as queries from './queries.js';

// Across all processes. A business has one active export, so it cannot occupy every job.
const MAX_CONCURRENT_EXPORTS = 2;
const POLL_INTERVAL_MS = 1000;
const TAKEOVER_INTERVAL_MS = 5000;
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];
const WORKER_URL = new URL('business/worker.js', import.meta.url);
const WORKER_LIMITS = {
  maxYoungGenerationSizeMb: 12,
  maxOldGenerationSizeMb: 64,
};

/** Writes the file on a thread of its own. Stops early when the export is no longer running. */
async function writeExportFile(context, request, signal) {
  const path = getExportPath(context, request);
  const worker = new Worker(WORKER_URL, {
    resourceLimits: WORKER_LIMITS,
    workerData: {
      ...request,
      path,
      databaseUrl: context.config.DATABASE_URL,
      generatedAt: context.clock.getInstant(),
    },
  });
  // The loop below throws a worker's error. One that follows it must not end the process.
  worker.on('error', noop);
  try {
    const messages = on(worker, 'message', { signal, close: ['exit'] });
    for await (const [progress] of messages) {
      if (!(await queries.updateRunningExport(context, request, progress))) {
        return false;
      }
    }
  } finally {
    await worker.terminate();
  }
  return queries.updateRunningExport(context, request, {
    status: 'completed',
    sizeBytes: (await stat(path)).size,
    expiresAt: calculateExpiry(context.clock.getInstant()),
  });
}

function describeFailure({ code }) {
  return {
    status: 'failed',
    failureReason: STORAGE_FULL_CODES.includes(code)
      ? 'storage_full'
      : 'internal_error',
  };
}

/** Runs a queued export. When `signal` aborts at shutdown, the export returns to the queue. */
export async function runExport(context, exportKey, { jobName, signal }) {
  const request = await queries.claimExport(context, exportKey, jobName);
  if (!request) {
    return;
  }
  try {
    const isCompleted = await writeExportFile(context, request, signal);
    if (!isCompleted) {
      await removeExportFile(context, exportKey);
    }
  } catch (error) {
    if (!signal.aborted) {
      context.logger.error({ err: error, ...exportKey }, 'export failed');
    }
    // Removed first, because another process may take a requeued export at once.
    await removeExportFile(context, exportKey);
    await queries.updateRunningExport(
      context,
      exportKey,
      signal.aborted ? { status: 'queued' } : describeFailure(error),
    );
  }
}

/** Needs the lock of `jobName`, whose previous holder has therefore ended. */
export async function failInterruptedExports(context, jobName) {
  for (const exportKey of await queries.markExportsInterrupted(
    context,
    jobName,
  )) {
    await removeExportFile(context, exportKey);
  }
}

/** The process that gets the job's lock keeps it, and serves the queue, until it ends. */
function createQueueJob(jobIndex) {
  const jobName = `export-${jobIndex}`;
  return {
    name: jobName,
    intervalMs: TAKEOVER_INTERVAL_MS,
    async run(context, signal) {
      await failInterruptedExports(context, jobName);
      while (!signal.aborted) {
        const exportKey = await queries.findOldestQueuedExport(context);
        await (exportKey
          ? runExport(context, exportKey, { jobName, signal })
          : setTimeout(POLL_INTERVAL_MS, undefined, { signal }).catch(noop));
      }
    },
  };
}

export const exportPurgeJob = {
  name: 'export-purge',
  intervalMs: 60_000,
  async run(context) {
    for (const exportKey of await queries.markObsoleteExportsDeleted(context)) {
      await removeExportFile(context, exportKey);
      await queries.deleteExportRow(context, exportKey);
    }
  },
};

export const exportJobs = [
  ...range(MAX_CONCURRENT_EXPORTS).map(createQueueJob),
  exportPurgeJob,
];
