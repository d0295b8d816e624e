import { AUTH_CODE_LENGTH } from '@dawnstall/domain/limits';
import { PERMISSIONS, STAFF_PERMISSIONS } from '@dawnstall/domain/permissions';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  idSchema,
  instantInputSchema,
  nameSchema,
  phoneInputSchema,
} from '../../http/schemas.js';
import { businessSchema } from '../businesses/schemas.js';

export const credentialsSchema = z.object({
  phone: phoneInputSchema,
  code: z.string().length(AUTH_CODE_LENGTH).regex(/^\d+$/),
});

const staffPermissionSchema = z.enum(STAFF_PERMISSIONS);

export const memberInputSchema = z
  .object({
    id: idSchema,
    phone: phoneInputSchema,
    permission: staffPermissionSchema,
    name: nameSchema.nullable().default(null),
  })
  .openapi('MemberInput');

export const memberChangesSchema = z
  .object({ permission: staffPermissionSchema, name: nameSchema.nullable() })
  .partial()
  .openapi('MemberChanges');

export const memberPageQuerySchema = createPageQuerySchema([
  instantInputSchema,
  idSchema,
]);

export const memberSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    userId: idSchema
      .nullable()
      .describe('Null until the invitation is accepted'),
    phone: z.string().nullable().describe('Null once the account is deleted'),
    name: z.string().nullable(),
    permission: z.enum(PERMISSIONS),
    status: z.enum(['invited', 'active', 'removed']),
    createdAt: z.iso.datetime(),
    joinedAt: z.iso.datetime().nullable(),
  })
  .openapi('Member');

const invitationSchema = z
  .object({
    id: idSchema.describe('The id of the invited member'),
    businessId: idSchema,
    businessName: z.string(),
    market: z.string(),
    ownerPhone: z.string(),
    permission: staffPermissionSchema,
  })
  .openapi('Invitation');

export const profileSchema = z
  .object({
    user: z.object({ id: idSchema, phone: z.string() }),
    businesses: z.array(businessSchema),
    invitations: z.array(invitationSchema),
  })
  .openapi('Profile');

export const sessionSchema = profileSchema
  .extend({
    token: z.string(),
    isNew: z.boolean().describe("True on the phone's first sign-in"),
  })
  .openapi('Session');
