import { consumeAuthCode } from '../auth/codes.js';
import {
  createSession,
  getCurrentUser,
  renewSession,
} from '../auth/sessions.js';
import { listUserBusinesses } from '../businesses/service.js';

export async function verifyAuthCode(context, credentials) {
  await consumeAuthCode(context, credentials);
  const session = await createSession(context, credentials.phone);
  const businesses = await listUserBusinesses({
    ...context,
    userId: session.user.id,
  });
  return { ...session, businesses };
}

/** Also renews the session, so that a phone in regular use stays signed in. */
export async function getProfile(context) {
  const [user, businesses] = await Promise.all([
    getCurrentUser(context),
    listUserBusinesses(context),
    renewSession(context),
  ]);
  return { user, businesses };
}
