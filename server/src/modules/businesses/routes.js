import { businessChangesSchema, businessSchema } from './schemas.js';
import { updateBusiness } from './service.js';

export const businessRoutes = [
  {
    method: 'patch',
    path: '/businesses/current',
    operationId: 'updateBusiness',
    summary: 'Change the business profile',
    access: 'manageBusiness',
    body: businessChangesSchema,
    response: businessSchema,
    handle: (context, { body }) => updateBusiness(context, body),
  },
];
