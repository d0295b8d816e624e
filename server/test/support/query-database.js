import pg from 'pg';

/** Runs one statement on the database of the running test server, bypassing the API. */
export async function queryDatabase(text, values) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
