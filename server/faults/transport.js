// An unreliable network in front of the server processes. A request is `{ path, headers, body }`.
import { RECOVERY_TIMEOUT_MS, waitUntil } from './wait.js';

const DROP_PROBABILITY = 0.05;
const DUPLICATE_PROBABILITY = 0.05;

export function createTransport({ servers, random, countEvent }) {
  /** Resolves to null for the failures that the app retries: a network error, 429 and 5xx. */
  async function postToServer({ serverUrl }, { path, headers, body }) {
    try {
      const response = await fetch(serverUrl + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(RECOVERY_TIMEOUT_MS),
      });
      const result = { status: response.status, body: await response.json() };
      if (result.status < 500 && result.status !== 429) {
        return result;
      }
      countEvent(`request: status ${result.status}`);
    } catch (error) {
      if (error.name === 'TimeoutError') {
        throw new Error(`POST ${path} got no response`, { cause: error });
      }
      countEvent('request: connection lost');
    }
    return null;
  }

  /** Resolves to `{ status, body }`, or to null when the outcome is unknown. */
  async function sendOnce(request) {
    const runningServers = await waitUntil('a server process listened', () => {
      const candidates = servers.filter(server => server.serverUrl);
      return candidates.length > 0 && candidates;
    });
    const targets = [random.pickItem(runningServers)];
    if (random.getFraction() < DUPLICATE_PROBABILITY) {
      countEvent('request: duplicated');
      targets.push(random.pickItem(runningServers));
    }
    const responses = await Promise.all(
      targets.map(server => postToServer(server, request)),
    );
    const success = responses.find(response => response?.status < 400);
    if (success && random.getFraction() < DROP_PROBABILITY) {
      countEvent('request: response dropped after commit');
      return null;
    }
    // A refusal of one copy is final only if the other was refused too.
    return success ?? (responses.includes(null) ? null : responses[0]);
  }

  return {
    sendOnce,
    sendUntilAnswered: request =>
      waitUntil(`POST ${request.path} was answered`, () => sendOnce(request)),
  };
}
