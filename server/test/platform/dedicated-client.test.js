import { expect, inject, test } from 'vitest';
import { runWithClient } from '../../src/db/migrate.js';

// An `error` event without a listener would fail this test as an uncaught exception.
test('rejects the next query after PostgreSQL ends an idle connection', async () => {
  const databaseUrl = inject('databaseUrl');

  const resultPromise = runWithClient(databaseUrl, async client => {
    const endPromise = new Promise(resolve => client.once('end', resolve));
    await runWithClient(databaseUrl, otherClient =>
      otherClient.query('SELECT pg_terminate_backend($1)', [client.processID]),
    );
    await endPromise;
    return client.query('SELECT');
  });

  await expect(resultPromise).rejects.toThrow('is not queryable');
});
