import { randomUUID } from 'node:crypto';
import { updateBusiness } from '../../src/modules/businesses/service.js';
import { acceptInvitation } from '../../src/modules/members/invitations.js';
import {
  inviteMember,
  listMembers,
  updateMember,
} from '../../src/modules/members/service.js';

const PROFILES_BY_ROLE = {
  distributor: {
    stallNumber: 'B-17',
    address: 'Vegetable Hall 2, 88 East Market Road',
  },
  supplier: {
    stallNumber: 'T-06',
    address: 'Hillside Village, Shouguang, Shandong',
  },
  buyer: { stallNumber: 'F-03', address: 'Food Street, 12 East Market Road' },
};

export async function completeSampleProfile(
  ownerContext,
  { role, phone, memberName },
) {
  await updateBusiness(ownerContext, {
    ...PROFILES_BY_ROLE[role],
    contactPhone: phone,
  });
  const [owner] = (await listMembers(ownerContext, { limit: 1 })).items;
  await updateMember(ownerContext, owner.id, { name: memberName });
}

/** Invites the login and accepts as its user. Returns the context of the new member. */
export async function addSampleMember(
  ownerContext,
  userContext,
  { phone, permission, memberName },
) {
  const id = randomUUID();
  await inviteMember(ownerContext, { id, phone, permission, name: memberName });
  await acceptInvitation(userContext, id);
  return { ...userContext, businessId: ownerContext.businessId, permission };
}
