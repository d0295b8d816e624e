import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getLotTrace, listLotBuyers } from './lots.js';
import { getOrderProvenance } from './provenance.js';
import {
  lotBuyerQuerySchema,
  lotBuyerSchema,
  lotTraceSchema,
  orderProvenanceSchema,
} from './schemas.js';

export const traceabilityRoutes = [
  {
    method: 'get',
    path: '/orders/{id}/provenance',
    operationId: 'getOrderProvenance',
    summary: "Get the origins and certificates of an order's goods",
    access: 'trade',
    params: idParamsSchema,
    response: orderProvenanceSchema,
    handle: (context, { params }) => getOrderProvenance(context, params.id),
  },
  {
    method: 'get',
    path: '/lots/{id}/trace',
    operationId: 'getLotTrace',
    summary: "Get a lot's certificates, sales totals and profit",
    access: 'trade',
    params: idParamsSchema,
    response: lotTraceSchema,
    handle: (context, { params }) => getLotTrace(context, params.id),
  },
  {
    method: 'get',
    path: '/lots/{id}/buyers',
    operationId: 'listLotBuyers',
    summary: 'List the buyers of a lot, largest quantity first',
    access: 'trade',
    params: idParamsSchema,
    query: lotBuyerQuerySchema,
    response: createPageSchema(lotBuyerSchema),
    handle: (context, { params, query }) =>
      listLotBuyers(context, params.id, query),
  },
];
