import { consumeAuthCode } from '../auth/codes.js';
import {
  createSession,
  getCurrentUser,
  renewSession,
} from '../auth/sessions.js';
import { listUserBusinesses } from '../businesses/service.js';
import { listInvitations } from './queries.js';

export async function readProfile(context) {
  const [user, businesses, invitations] = await Promise.all([
    getCurrentUser(context),
    listUserBusinesses(context),
    listInvitations(context),
  ]);
  return { user, businesses, invitations };
}

export async function verifyAuthCode(context, credentials) {
  await consumeAuthCode(context, credentials);
  const session = await createSession(context, credentials.phone);
  const profile = await readProfile({ ...context, userId: session.user.id });
  return { ...session, ...profile };
}

/** Also renews the session, so that a phone in regular use stays signed in. */
export async function getProfile(context) {
  const [profile] = await Promise.all([
    readProfile(context),
    renewSession(context),
  ]);
  return profile;
}
