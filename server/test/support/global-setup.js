import { startTemporaryServer } from '../../dev/temporary-server.js';

export default async function setUpDatabase(project) {
  const { databaseUrl, stopServer } = await startTemporaryServer();
  project.provide('databaseUrl', databaseUrl);
  return stopServer;
}
