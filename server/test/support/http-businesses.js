// Creates users and businesses on a running development server, for the app's tests.
import { randomUUID } from 'node:crypto';
import { addMember } from './members.js';
import { upgradeAtMemberLimit } from './plans.js';
import { generatePhone, readSuccessBody } from './requests.js';

export function createHttpClient(headers = {}, serverUrl) {
  const createSender = method => async (path, body) => {
    const response = await fetch(
      (serverUrl ?? process.env.TEST_SERVER_URL) + path,
      {
        method,
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
      },
    );
    return { status: response.status, body: await response.json() };
  };
  return {
    headers,
    get: createSender('GET'),
    post: createSender('POST'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

function createUserClient({ token }) {
  return createHttpClient({ Authorization: `Bearer ${token}` });
}

export async function readAuthCode(phone) {
  const { code } = await readSuccessBody(
    createHttpClient().get(`/dev/sms?phone=${encodeURIComponent(phone)}`),
  );
  return code;
}

export function requestAuthCode(phone) {
  return readSuccessBody(createHttpClient().post('/auth/code', { phone }));
}

export async function createHttpSession(phone = generatePhone()) {
  await requestAuthCode(phone);
  return readSuccessBody(
    createHttpClient().post('/auth/verify', {
      phone,
      code: await readAuthCode(phone),
    }),
  );
}

/** Returns a client that acts as the session's user in `businessId`, for the record factories. */
export async function createHttpMemberClient({ token, user }, businessId) {
  const client = createHttpClient({
    Authorization: `Bearer ${token}`,
    'X-Business-Id': businessId,
  });
  const { businesses } = await readSuccessBody(client.get('/profile'));
  return {
    id: businessId,
    token,
    user,
    profile: { user, businesses, businessId },
    ...client,
  };
}

export async function createHttpBusiness(overrides) {
  const session = await createHttpSession();
  const input = {
    id: randomUUID(),
    name: 'Chen Fresh Produce',
    role: 'distributor',
    market: 'East Market',
    ...overrides,
  };
  await readSuccessBody(createUserClient(session).post('/businesses', input));
  return createHttpMemberClient(session, input.id);
}

/** Adds a member to `business`. Returns its `memberId` with a client that acts as that member. */
export async function createHttpMember(business, permission, overrides) {
  const session = await createHttpSession();
  await upgradeAtMemberLimit(business);
  const member = await addMember(business, createUserClient(session), {
    phone: session.user.phone,
    permission,
    ...overrides,
  });
  return {
    ...(await createHttpMemberClient(session, business.id)),
    memberId: member.id,
  };
}
