import { execFile } from 'node:child_process';
import { createPrivateKey, createPublicKey } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { getPostgresBinDirectory } from '../../faults/cluster.js';
import { runWithClient } from '../../src/db/migrate.js';
import { createPrivateDatabase } from '../support/private-database.js';
import {
  connectBusiness,
  createProductionBusiness,
  listChainFindings,
} from '../support/production-businesses.js';
import {
  createProductionEnvironment,
  generateSigningKey,
  startLocalGateway,
  startProductionServer,
} from '../support/production-server.js';
import { readSuccessBody } from '../support/requests.js';
import { createSale, getOrder, postPayment } from '../support/trades.js';
import { createUpload } from '../support/uploads.js';

const DOCUMENT_URL = new URL('../../../docs/deployment.md', import.meta.url);

/** Runs the first shell block under `heading` in docs/deployment.md. */
async function runDocumentedCommands(heading, variables) {
  const [, section] = (await readFile(DOCUMENT_URL, 'utf8')).split(
    `### ${heading}\n`,
  );
  const [, script] = section.match(/```sh\n(.*?)```/s);
  const PATH = (await getPostgresBinDirectory()) + delimiter + process.env.PATH;
  await promisify(execFile)('sh', ['-c', script], {
    env: { ...variables, PATH },
  });
}

/** Returns the variables of a host with an empty database and directory, both in `timeZone`. */
async function createHost(timeZone) {
  const directory = await mkdtemp(join(tmpdir(), 'dawnstall-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const databaseUrl = await createPrivateDatabase();
  await runWithClient(databaseUrl, client =>
    client.query(
      `ALTER DATABASE ${client.database} SET timezone = '${timeZone}'`,
    ),
  );
  return {
    TZ: timeZone,
    DATABASE_URL: databaseUrl,
    UPLOAD_DIRECTORY: join(directory, 'uploads'),
    SETTINGS_FILE: join(directory, 'dawnstall.env'),
    BACKUP_DIRECTORY: join(directory, 'backup'),
    KEY_BACKUP_DIRECTORY: join(directory, 'keys'),
  };
}

async function readSettings(host) {
  return parseEnv(await readFile(host.SETTINGS_FILE, 'utf8'));
}

function writeSettings(host, settings) {
  const lines = Object.entries(settings).map(entry => entry.join('='));
  return writeFile(host.SETTINGS_FILE, lines.join('\n'));
}

async function startHostServer(host, overrides) {
  const server = await startProductionServer({
    ...(await readSettings(host)),
    ...host,
    ...overrides,
  });
  onTestFinished(server.stopServer);
  return server;
}

async function createHostWithRecords() {
  const gateway = await startLocalGateway();
  onTestFinished(gateway.stopGateway);
  const host = await createHost('Asia/Shanghai');
  await writeSettings(
    host,
    createProductionEnvironment({
      databaseUrl: host.DATABASE_URL,
      gatewayUrl: gateway.url,
    }),
  );
  const { serverUrl } = await startHostServer(host);
  const business = await createProductionBusiness({ serverUrl, gateway });
  const { id } = await createSale(business, { qty: '12.345' });
  await readSuccessBody(postPayment(business, { id }, { amountCents: 1000 }));
  const upload = await createUpload(business);
  return { host, business, upload, sale: await getOrder(business, id) };
}

/** Backs up `host` and restores it on a new one. Returns the server there. */
async function restoreOnNewHost(host) {
  await runDocumentedCommands('Back up', host);
  const newHost = await createHost('America/St_Johns');
  const { BACKUP_DIRECTORY, KEY_BACKUP_DIRECTORY } = host;
  await runDocumentedCommands('Restore', {
    ...newHost,
    BACKUP_DIRECTORY,
    KEY_BACKUP_DIRECTORY,
  });
  return startHostServer(newHost);
}

async function rotateSigningKey(host) {
  const settings = await readSettings(host);
  const retiredKey = createPrivateKey({
    key: Buffer.from(settings.CHAIN_SIGNING_KEY, 'base64'),
    format: 'der',
    type: 'pkcs8',
  });
  await writeSettings(host, {
    ...settings,
    CHAIN_SIGNING_KEY: generateSigningKey(),
    CHAIN_RETIRED_PUBLIC_KEYS: createPublicKey(retiredKey)
      .export({ format: 'der', type: 'spki' })
      .toString('base64'),
  });
  return startHostServer(host);
}

async function downloadImage({ app, headers }, { url }) {
  const response = await app.fetchResponse(url, { headers });
  return { status: response.status, bytes: await response.bytes() };
}

test('restores orders, photos and a valid chain under another time zone', async () => {
  const { host, business, sale, upload } = await createHostWithRecords();
  const { bytes } = await downloadImage(business, upload);

  const restoredBusiness = connectBusiness(
    await restoreOnNewHost(host),
    business,
  );

  expect(await getOrder(restoredBusiness, sale.id)).toEqual(sale);
  expect(await downloadImage(restoredBusiness, upload)).toEqual({
    status: 200,
    bytes,
  });
  expect(await listChainFindings(restoredBusiness)).toEqual([]);
});

test('restores a valid chain that a retired and a current key have signed', async () => {
  const { host, business, sale } = await createHostWithRecords();
  const rotatedBusiness = connectBusiness(
    await rotateSigningKey(host),
    business,
  );
  await readSuccessBody(
    postPayment(rotatedBusiness, sale, { amountCents: 500 }),
  );

  const restoredBusiness = connectBusiness(
    await restoreOnNewHost(host),
    business,
  );

  const { rows } = await runWithClient(host.DATABASE_URL, client =>
    client.query(
      'SELECT count(*)::integer FROM chain_revisions GROUP BY key_id ORDER BY min(sequence_number)',
    ),
  );
  expect(rows).toEqual([{ count: 2 }, { count: 1 }]);
  expect(await getOrder(restoredBusiness, sale.id)).toMatchObject({
    paidCents: 1500,
    isAltered: false,
  });
  expect(await listChainFindings(restoredBusiness)).toEqual([]);
});

test('refuses to start with a new key unless the old one is retired', async () => {
  const { host } = await createHostWithRecords();

  const startup = startHostServer(host, {
    CHAIN_SIGNING_KEY: generateSigningKey(),
  });

  await expect(startup).rejects.toThrow(
    /^exit code 1: Signing key \([0-9a-f]{16}\).* is not configured.*CHAIN_RETIRED_PUBLIC_KEYS\.\n$/,
  );
});
