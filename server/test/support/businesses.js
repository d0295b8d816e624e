import { randomUUID } from 'node:crypto';
import { createTestApp } from './app.js';
import { addMember } from './members.js';
import { upgradeAtMemberLimit } from './plans.js';
import { generatePhone, readSuccessBody } from './requests.js';

/** Signs a new user in. Returns the user with a client that carries their token. */
export async function createTestUser(app = createTestApp()) {
  const phone = generatePhone();
  await readSuccessBody(app.post('/auth/code', { phone }));
  const code = app.smsGateway.findCode(phone);
  const { token, user } = await readSuccessBody(
    app.post('/auth/verify', { phone, code }),
  );
  return {
    ...user,
    app,
    ...app.createClient({ Authorization: `Bearer ${token}` }),
  };
}

function createMemberClient(user, businessId) {
  const client = user.app.createClient({
    ...user.headers,
    'X-Business-Id': businessId,
  });
  return { id: businessId, user, app: user.app, ...client };
}

/** Creates a business. Returns its `id` with a client that acts as its owner. */
export async function createTestBusiness({ app, ...overrides } = {}) {
  const user = await createTestUser(app);
  const input = {
    id: randomUUID(),
    name: 'Test stall',
    role: 'distributor',
    market: 'East Market',
    ...overrides,
  };
  await readSuccessBody(user.post('/businesses', input));
  return createMemberClient(user, input.id);
}

/** Adds a member to `business`. Returns its `memberId` with a client that acts as that member. */
export async function createTestMember(business, permission) {
  const user = await createTestUser(business.app);
  await upgradeAtMemberLimit(business);
  const member = await addMember(business, user, {
    phone: user.phone,
    permission,
  });
  return { ...createMemberClient(user, business.id), memberId: member.id };
}
