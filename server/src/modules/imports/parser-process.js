// Parses each file in a process of its own, so that no file can block the server's event loop or
// exhaust its memory. A worker thread that runs out of memory can abort the whole process.
import { fork } from 'node:child_process';
import { InputError } from '@dawnstall/domain/errors';
import { limitAsync } from 'es-toolkit';

const ENTRY_URL = new URL('./parser-entry.js', import.meta.url);
const HEAP_FLAGS = ['--max-old-space-size=160', '--max-semi-space-size=2'];
const TIMEOUT_MS = 30_000;
const MAX_PROCESS_COUNT = 2;

function requestParse(request) {
  return new Promise((resolve, reject) => {
    const child = fork(ENTRY_URL, {
      env: {},
      execArgv: HEAP_FLAGS,
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.on('error', reject);
    child.once('message', reply => {
      resolve(reply);
      child.kill();
    });
    child.once('exit', (exitCode, signal) =>
      reject(
        signal
          ? new InputError(
              'import_file_too_complex',
              `parser exceeded its memory limit or timeout (${signal})`,
            )
          : new Error(`parser exited with code ${exitCode}`),
      ),
    );
    child.send(request);
  });
}

const requestLimitedParse = limitAsync(requestParse, MAX_PROCESS_COUNT);

/** Resolves to the result of `parseImport(request)`. */
export async function parseInChildProcess(request) {
  const { result, refusal, error } = await requestLimitedParse(request);
  if (!result) {
    throw (
      error ?? new InputError(refusal.code, refusal.message, refusal.details)
    );
  }
  return result;
}
