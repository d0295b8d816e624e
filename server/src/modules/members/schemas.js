import { AUTH_CODE_LENGTH } from '@dawnstall/domain/limits';
import { z } from '@hono/zod-openapi';
import { idSchema, phoneInputSchema } from '../../http/schemas.js';
import { businessSchema } from '../businesses/schemas.js';

export const credentialsSchema = z.object({
  phone: phoneInputSchema,
  code: z.string().length(AUTH_CODE_LENGTH).regex(/^\d+$/),
});

export const profileSchema = z
  .object({
    user: z.object({ id: idSchema, phone: z.string() }),
    businesses: z.array(businessSchema),
  })
  .openapi('Profile');

export const sessionSchema = profileSchema
  .extend({
    token: z.string(),
    isNew: z.boolean().describe("True on the phone's first sign-in"),
  })
  .openapi('Session');
