// Runs the production entry point as a child process, for tests and benchmarks.
import { spawn } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import packageJson from '../../package.json' with { type: 'json' };

const ENTRY_PATH = fileURLToPath(
  new URL('../../src/index.js', import.meta.url),
);
const NODE_FLAGS = packageJson.scripts.start.match(/--\S+/g);

/** Starts a loopback HTTP server that records each request, then calls `sendResponse(response, body)`. */
export async function startLocalGateway(
  sendResponse = response => response.end(),
) {
  const requests = [];
  const server = createServer(async (request, response) => {
    try {
      const body = await text(request);
      requests.push({ headers: request.headers, body });
      sendResponse(response, body);
    } catch (error) {
      response.destroy(error);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}/sms`,
    requests,
    async stopGateway() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function generateSigningKey() {
  const { privateKey } = generateKeyPairSync('ed25519');
  return privateKey.export({ format: 'der', type: 'pkcs8' }).toString('base64');
}

/** Returns the required settings, with new secrets. */
export function createProductionEnvironment({ databaseUrl, gatewayUrl }) {
  return {
    DATABASE_URL: databaseUrl,
    AUTH_CODE_SECRET: randomBytes(32).toString('hex'),
    CHAIN_SIGNING_KEY: generateSigningKey(),
    SMS_GATEWAY_URL: gatewayUrl,
    SMS_GATEWAY_SECRET: randomBytes(32).toString('hex'),
  };
}

/**
 * Resolves once the server listens on a free port, and rejects with its output if it exits
 * first. `exit` resolves to the `exitCode` and everything it printed. `stopServer` sends SIGTERM and
 * `killServer` SIGKILL; both return `exit`.
 */
export async function startProductionServer(
  environment,
  entryPath = ENTRY_PATH,
) {
  const child = spawn(process.execPath, [...NODE_FLAGS, entryPath], {
    env: { ...environment, PORT: '0' },
  });
  const logLines = [];
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({
      exitCode,
      output: [...logLines, errorOutput].join('\n'),
    }),
  );
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"server started"')) {
        resolve(JSON.parse(line).port);
      }
    });
    exit.then(({ exitCode, output }) =>
      reject(new Error(`exit code ${exitCode}: ${output}`)),
    );
  });
  return {
    serverUrl: `http://127.0.0.1:${port}`,
    exit,
    killServer() {
      child.kill('SIGKILL');
      return exit;
    },
    stopServer() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}
