// The entry point of the thread that writes one export. It has its own database connection.
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { createDatabase, createPool } from '../../../db/database.js';
import { createBusinessWorkbookStream } from './workbook.js';

const { databaseUrl, path, businessId, ...request } = workerData;
// A lost connection also fails the next query, whose error the parent thread logs.
const pool = createPool(
  { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 1 },
  { warn() {} },
);

await mkdir(dirname(path), { recursive: true, mode: 0o700 });
await createDatabase(pool).readSnapshot(async db =>
  pipeline(
    await createBusinessWorkbookStream({ db, businessId }, request, progress =>
      parentPort.postMessage(progress),
    ),
    createWriteStream(path, { mode: 0o600, flush: true }),
  ),
);
await pool.end();
