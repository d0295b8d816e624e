import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runWithClient } from '../../src/db/migrate.js';
import {
  downloadWorkbook,
  listExports,
  postExport,
  readSummary,
} from '../support/exports.js';
import { createPrivateDatabase } from '../support/private-database.js';
import {
  connectBusiness,
  createProductionBusiness,
} from '../support/production-businesses.js';
import {
  createProductionEnvironment,
  startLocalGateway,
  startProductionServer,
} from '../support/production-server.js';
import { readSuccessBody } from '../support/requests.js';

const TEST_TIMEOUT_MS = 120_000;

async function createDeployment() {
  const databaseUrl = await createPrivateDatabase();
  const gateway = await startLocalGateway();
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'dawnstall-exports-'));
  onTestFinished(() =>
    Promise.all([
      gateway.stopGateway(),
      rm(uploadDirectory, { recursive: true }),
    ]),
  );
  const environment = createProductionEnvironment({
    databaseUrl,
    gatewayUrl: gateway.url,
  });
  async function startServer() {
    const server = await startProductionServer({
      ...environment,
      UPLOAD_DIRECTORY: uploadDirectory,
    });
    onTestFinished(server.stopServer);
    return { ...server, gateway };
  }
  return { databaseUrl, startServer };
}

async function waitForNewestExport(business, expectedFields) {
  await expect
    .poll(async () => (await listExports(business))[0], {
      interval: 200,
      timeout: TEST_TIMEOUT_MS,
    })
    .toMatchObject(expectedFields);
}

test(
  'a second process takes over from one that is killed during an export',
  async () => {
    const { databaseUrl, startServer } = await createDeployment();
    const firstServer = await startServer();
    let business = await createProductionBusiness(firstServer);
    await runWithClient(databaseUrl, async client => {
      // The export waits for this lock, so it is still running when its process is killed.
      await client.query('BEGIN; LOCK TABLE day_closes');
      await readSuccessBody(postExport(business));
      await waitForNewestExport(business, { status: 'running' });
      business = connectBusiness(await startServer(), business);
      await firstServer.killServer();
    });
    await waitForNewestExport(business, { failureReason: 'interrupted' });

    const { id } = await readSuccessBody(postExport(business));

    await waitForNewestExport(business, { status: 'completed' });
    const workbook = await downloadWorkbook(business, `/exports/${id}/file`);
    expect(readSummary(workbook).Business).toBe('Chen Fresh Produce');
  },
  TEST_TIMEOUT_MS,
);
