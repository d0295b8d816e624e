import { BUSINESS_ROLES, PERMISSIONS } from '@dawnstall/domain/permissions';
import { z } from '@hono/zod-openapi';
import { idSchema, nameSchema } from '../../http/schemas.js';

const profileSchema = z.object({
  name: nameSchema,
  role: z.enum(BUSINESS_ROLES),
  market: nameSchema,
});

export const businessInputSchema = profileSchema
  .extend({ id: idSchema })
  .openapi('BusinessInput');
export const businessChangesSchema = profileSchema
  .partial()
  .openapi('BusinessChanges');

export const businessSchema = profileSchema
  .extend({
    id: idSchema,
    ownerId: idSchema,
    timeZone: z.string(),
    utcOffsetMinutes: z.int(),
    dayCutoffMinutes: z.int(),
    permission: z
      .enum(PERMISSIONS)
      .describe("The caller's permission in this business"),
    createdAt: z.iso.datetime(),
  })
  .openapi('Business');
