import { randomUUID } from 'node:crypto';
import { generatePhone, readSuccessBody } from './requests.js';

export function postInvitation(business, overrides) {
  return business.post('/members', {
    id: randomUUID(),
    phone: generatePhone(),
    permission: 'clerk',
    ...overrides,
  });
}

export function createInvitation(business, overrides) {
  return readSuccessBody(postInvitation(business, overrides));
}

/** Invites `input.phone`, and accepts the invitation through `userClient`. */
export async function addMember(business, userClient, input) {
  const member = await createInvitation(business, input);
  await readSuccessBody(userClient.post(`/invitations/${member.id}/accept`));
  return member;
}
