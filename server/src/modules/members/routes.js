import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { businessInputSchema, businessSchema } from '../businesses/schemas.js';
import { createBusiness } from './create-business.js';
import { deleteAccount } from './delete-account.js';
import { acceptInvitation, declineInvitation } from './invitations.js';
import { getProfile, verifyAuthCode } from './profile.js';
import {
  credentialsSchema,
  memberChangesSchema,
  memberInputSchema,
  memberPageQuerySchema,
  memberSchema,
  profileSchema,
  sessionSchema,
} from './schemas.js';
import {
  inviteMember,
  leaveBusiness,
  listMembers,
  removeMember,
  updateMember,
} from './service.js';

export const memberRoutes = [
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyAuthCode',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: credentialsSchema,
    response: sessionSchema,
    handle: (context, { body }) => verifyAuthCode(context, body),
  },
  {
    method: 'get',
    path: '/profile',
    operationId: 'getProfile',
    summary:
      'Get the user with their businesses and invitations, and renew the session',
    access: 'user',
    response: profileSchema,
    handle: getProfile,
  },
  {
    method: 'delete',
    path: '/profile',
    operationId: 'deleteAccount',
    summary: 'Delete the user, end their sessions and close their business',
    access: 'user',
    handle: deleteAccount,
  },
  {
    method: 'post',
    path: '/businesses',
    operationId: 'createBusiness',
    summary: 'Create a business owned by the user',
    access: 'user',
    body: businessInputSchema,
    response: businessSchema,
    status: 201,
    handle: (context, { body }) => createBusiness(context, body),
  },
  {
    method: 'post',
    path: '/businesses/current/leave',
    operationId: 'leaveBusiness',
    summary: "End the caller's own membership",
    access: 'trade',
    response: profileSchema,
    handle: leaveBusiness,
  },
  {
    method: 'post',
    path: '/members',
    operationId: 'inviteMember',
    summary: 'Invite a phone number to the business',
    access: 'manageBusiness',
    body: memberInputSchema,
    response: memberSchema,
    status: 201,
    handle: (context, { body }) => inviteMember(context, body),
  },
  {
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List active members and open invitations, oldest first',
    access: 'manageBusiness',
    query: memberPageQuerySchema,
    response: createPageSchema(memberSchema),
    handle: (context, { query }) => listMembers(context, query),
  },
  {
    method: 'patch',
    path: '/members/{id}',
    operationId: 'updateMember',
    summary: "Change a member's name or permission",
    access: 'manageBusiness',
    params: idParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handle: (context, { params, body }) =>
      updateMember(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/members/{id}',
    operationId: 'removeMember',
    summary: 'Remove a member or withdraw an invitation',
    access: 'manageBusiness',
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => removeMember(context, params.id),
  },
  {
    method: 'post',
    path: '/invitations/{id}/accept',
    operationId: 'acceptInvitation',
    summary: "Accept an invitation to the user's phone",
    access: 'user',
    params: idParamsSchema,
    response: profileSchema,
    handle: (context, { params }) => acceptInvitation(context, params.id),
  },
  {
    method: 'post',
    path: '/invitations/{id}/decline',
    operationId: 'declineInvitation',
    summary: "Decline an invitation to the user's phone",
    access: 'user',
    params: idParamsSchema,
    response: profileSchema,
    handle: (context, { params }) => declineInvitation(context, params.id),
  },
];
