import {
  changesQuerySchema,
  createChangesSchema,
} from '../../change-feed/schemas.js';
import {
  createPageSchema,
  namePageQuerySchema,
} from '../../http/pagination.js';
import { idParamsSchema, removalSchema } from '../../http/schemas.js';
import {
  counterpartyChangesSchema,
  counterpartyInputSchema,
  counterpartySchema,
} from './schemas.js';
import {
  createCounterparty,
  getCounterparty,
  listCounterparties,
  listCounterpartyChanges,
  removeCounterparty,
  updateCounterparty,
} from './service.js';

export const counterpartyRoutes = [
  {
    method: 'post',
    path: '/counterparties',
    operationId: 'createCounterparty',
    summary: 'Create a counterparty',
    access: 'trade',
    body: counterpartyInputSchema,
    response: counterpartySchema,
    status: 201,
    handle: (context, { body }) => createCounterparty(context, body),
  },
  {
    method: 'get',
    path: '/counterparties',
    operationId: 'listCounterparties',
    summary: 'List counterparties by name, archived ones included',
    access: 'trade',
    query: namePageQuerySchema,
    response: createPageSchema(counterpartySchema),
    handle: (context, { query }) => listCounterparties(context, query),
  },
  {
    method: 'get',
    path: '/counterparty-changes',
    operationId: 'listCounterpartyChanges',
    summary: 'List the counterparties that changed after a version',
    access: 'trade',
    query: changesQuerySchema,
    response: createChangesSchema(counterpartySchema),
    handle: (context, { query }) =>
      listCounterpartyChanges(context, query.version),
  },
  {
    method: 'get',
    path: '/counterparties/{id}',
    operationId: 'getCounterparty',
    summary: 'Get a counterparty',
    access: 'trade',
    params: idParamsSchema,
    response: counterpartySchema,
    handle: (context, { params }) => getCounterparty(context, params.id),
  },
  {
    method: 'patch',
    path: '/counterparties/{id}',
    operationId: 'updateCounterparty',
    summary: 'Change, archive or restore a counterparty',
    access: 'trade',
    params: idParamsSchema,
    body: counterpartyChangesSchema,
    response: counterpartySchema,
    handle: (context, { params, body }) =>
      updateCounterparty(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/counterparties/{id}',
    operationId: 'removeCounterparty',
    summary: 'Delete a counterparty, or archive it when a record refers to it',
    access: 'manageRecords',
    params: idParamsSchema,
    response: removalSchema,
    handle: (context, { params }) => removeCounterparty(context, params.id),
  },
];
