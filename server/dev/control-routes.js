import { ApiError } from '../src/errors.js';
import { parseInput } from '../src/middleware/errors.js';

/** Creates the handler of a fake's control route. `handle(body)` returns the JSON response. */
export function createControlHandler(bodySchema, handle) {
  return async honoContext => {
    const json = await honoContext.req.json().catch(() => null);
    const body = parseInput('json', bodySchema, json);
    return honoContext.json((await handle(body)) ?? {});
  };
}

/** Throws the refusal in a result of `sendWebhook`, so that the control route answers with it. */
export function assertWebhookAccepted({ status, body }) {
  if (status !== 200) {
    throw new ApiError(status, body.code, body.message, body.details);
  }
}
