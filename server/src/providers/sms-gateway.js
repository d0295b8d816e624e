import { postSignedRequest } from './signed-request.js';

/** Creates the `SmsGateway` that calls the HTTP gateway at `gateway.url`. */
export function createSmsGateway(gateway) {
  return {
    async sendCode({ phone, code, expiresInSeconds }) {
      await postSignedRequest(gateway, { phone, code, expiresInSeconds });
    },
  };
}
