import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema, removalSchema } from '../../http/schemas.js';
import {
  crateBalanceQuerySchema,
  crateBalanceSchema,
  crateTypeChangesSchema,
  crateTypeInputSchema,
  crateTypeQuerySchema,
  crateTypeSchema,
} from './schemas.js';
import {
  createCrateType,
  listCrateBalances,
  listCrateTypes,
  removeCrateType,
  updateCrateType,
} from './service.js';

export const crateRoutes = [
  {
    method: 'get',
    path: '/crate-types',
    operationId: 'listCrateTypes',
    summary: 'List crate types, archived ones included',
    access: 'trade',
    query: crateTypeQuerySchema,
    response: createPageSchema(crateTypeSchema),
    handle: (context, { query }) => listCrateTypes(context, query),
  },
  {
    method: 'post',
    path: '/crate-types',
    operationId: 'createCrateType',
    summary: 'Create a crate type',
    access: 'manageRecords',
    body: crateTypeInputSchema,
    response: crateTypeSchema,
    status: 201,
    handle: (context, { body }) => createCrateType(context, body),
  },
  {
    method: 'patch',
    path: '/crate-types/{id}',
    operationId: 'updateCrateType',
    summary: 'Change, archive or restore a crate type',
    access: 'manageRecords',
    params: idParamsSchema,
    body: crateTypeChangesSchema,
    response: crateTypeSchema,
    handle: (context, { params, body }) =>
      updateCrateType(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/crate-types/{id}',
    operationId: 'removeCrateType',
    summary: 'Delete a crate type, or archive it when a record refers to it',
    access: 'manageRecords',
    params: idParamsSchema,
    response: removalSchema,
    handle: (context, { params }) => removeCrateType(context, params.id),
  },
  {
    method: 'get',
    path: '/crate-balances',
    operationId: 'listCrateBalances',
    summary: 'List the crates not yet returned, by counterparty and crate type',
    access: 'trade',
    query: crateBalanceQuerySchema,
    response: createPageSchema(crateBalanceSchema),
    handle: (context, { query }) => listCrateBalances(context, query),
  },
];
