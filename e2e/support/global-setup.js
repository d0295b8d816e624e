import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { startTemporaryServer } from '../../server/dev/temporary-server.js';

/** Serves a production build of the preview against the real server on a new database. */
export default async function startServers() {
  const { serverUrl, databaseUrl, stopServer } = await startTemporaryServer();
  Object.assign(process.env, {
    DAWNSTALL_SERVER_URL: serverUrl,
    TEST_SERVER_URL: serverUrl,
    TEST_DATABASE_URL: databaseUrl,
  });

  const outputDirectory = await mkdtemp(join(tmpdir(), 'dawnstall-preview-'));
  const viteConfig = {
    configFile: fileURLToPath(
      new URL('../../dev/vite.config.mjs', import.meta.url),
    ),
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(viteConfig);
  const previewServer = await preview(viteConfig);
  process.env.PLAYWRIGHT_TEST_BASE_URL = previewServer.resolvedUrls.local[0];

  return async function stopServers() {
    await previewServer.close();
    await stopServer();
    await rm(outputDirectory, { recursive: true });
  };
}
