import { randomInt } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';

/** Creates a database for a server on the real clock, whose jobs would expire other tests' rows. */
export async function createPrivateDatabase(registerCleanup = onTestFinished) {
  const databaseUrl = replaceDatabaseName(
    inject('databaseUrl'),
    `dawnstall_private_${randomInt(1e9)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  registerCleanup(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
