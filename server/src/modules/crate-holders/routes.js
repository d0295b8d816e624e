import {
  changesQuerySchema,
  createChangesSchema,
} from '../../change-feed/schemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { crateHolderQuerySchema, crateHolderSchema } from './schemas.js';
import { listCrateHolderChanges, listCrateHolders } from './service.js';

export const crateHolderRoutes = [
  {
    method: 'get',
    path: '/crate-holders',
    operationId: 'listCrateHolders',
    summary: 'List the counterparties with unreturned crates',
    access: 'trade',
    query: crateHolderQuerySchema,
    response: createPageSchema(crateHolderSchema),
    handle: (context, { query }) => listCrateHolders(context, query),
  },
  {
    method: 'get',
    path: '/crate-holder-changes',
    operationId: 'listCrateHolderChanges',
    summary: 'List the crate holders that changed after a version',
    access: 'trade',
    query: changesQuerySchema,
    response: createChangesSchema(crateHolderSchema),
    handle: (context, { query }) =>
      listCrateHolderChanges(context, query.version),
  },
];
