import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createTestApp, pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { describeRefusal } from '../support/requests.js';
import { postUpload } from '../support/uploads.js';

vi.mock('node:fs/promises', { spy: true });

let business;
let uploadDirectory;

beforeEach(async () => {
  const app = createTestApp({ logger: createLogger('silent') });
  business = await createTestBusiness({ app });
  uploadDirectory = join(app.context.config.UPLOAD_DIRECTORY, business.id);
});

describe.each(['ENOSPC', 'EDQUOT'])(
  'a write that fails midway with %s',
  code => {
    beforeEach(() => {
      writeFile.mockImplementationOnce(async (path, bytes) => {
        await writeFile(path, bytes.subarray(0, 100));
        throw Object.assign(new Error(`${code}: write failed`), { code });
      });
    });

    test('gets a 507', async () => {
      expect(describeRefusal(await postUpload(business))).toBe(
        '507 upload_storage_unavailable',
      );
    });

    test('leaves no file and no row', async () => {
      await postUpload(business);

      const { rows } = await pool.query(
        'SELECT id FROM uploads WHERE business_id = $1',
        [business.id],
      );
      expect(rows).toEqual([]);
      expect(await readdir(uploadDirectory)).toEqual([]);
    });

    test('succeeds when it is repeated', async () => {
      const id = randomUUID();
      await postUpload(business, { id });

      await postUpload(business, { id });

      expect(await readdir(uploadDirectory)).toEqual([`${id}.jpg`]);
    });
  },
);

test('answers 507 when the directory cannot be created', async () => {
  await mkdir(dirname(uploadDirectory), { recursive: true });
  await writeFile(uploadDirectory, '');

  expect(describeRefusal(await postUpload(business))).toBe(
    '507 upload_storage_unavailable',
  );
});
