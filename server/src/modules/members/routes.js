import { businessInputSchema, businessSchema } from '../businesses/schemas.js';
import { createBusiness } from './create-business.js';
import { getProfile, verifyAuthCode } from './profile.js';
import { credentialsSchema, profileSchema, sessionSchema } from './schemas.js';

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
    summary: 'Get the user and their businesses, and renew the session',
    access: 'user',
    response: profileSchema,
    handle: getProfile,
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
];
