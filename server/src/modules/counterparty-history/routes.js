import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { entryPageQuerySchema, entrySchema } from './schemas.js';
import { listCounterpartyEntries } from './service.js';

export const counterpartyHistoryRoutes = [
  {
    method: 'get',
    path: '/counterparties/{id}/entries',
    operationId: 'listCounterpartyEntries',
    summary: "List a counterparty's ledger entries, newest first",
    access: 'trade',
    params: idParamsSchema,
    query: entryPageQuerySchema,
    response: createPageSchema(entrySchema),
    handle: (context, { params, query }) =>
      listCounterpartyEntries(context, params.id, query),
  },
];
