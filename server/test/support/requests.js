import { randomInt } from 'node:crypto';

/** Resolves to the body of a successful response, and throws for a refusal. */
export async function readSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 400) {
    throw new Error(`request failed with status ${status}: ${body.message}`);
  }
  return body;
}

export function generatePhone() {
  return `+8618${String(randomInt(1e9)).padStart(9, '0')}`;
}
