import { startTemporaryServer } from '../../dev/temporary-server.js';

export default async function setUpDatabase(project) {
  // Jobs on the real clock would expire the rows of tests that set their own.
  const { databaseUrl, stopServer } = await startTemporaryServer({
    shouldRunJobs: false,
  });
  project.provide('databaseUrl', databaseUrl);
  return stopServer;
}
