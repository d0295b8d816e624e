import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import * as schemas from './schemas.js';
import {
  createDayClose,
  getDayClose,
  getTakings,
  listDayCloses,
  previewDayClose,
} from './service.js';

export const dayCloseRoutes = [
  {
    method: 'get',
    path: '/takings',
    operationId: 'getTakings',
    summary:
      "Sum a business date's takings by member and method; a clerk gets only their own",
    access: 'trade',
    query: schemas.takingsQuerySchema,
    response: schemas.takingsSchema,
    handle: (context, { query }) => getTakings(context, query),
  },
  {
    method: 'get',
    path: '/day-closes/preview',
    operationId: 'previewDayClose',
    summary: "Get the cash drawer's expected balance and today's movements",
    access: 'viewFinance',
    response: schemas.dayClosePreviewSchema,
    handle: context => previewDayClose(context),
  },
  {
    method: 'post',
    path: '/day-closes',
    operationId: 'createDayClose',
    summary: 'Record a count of the cash drawer and post its difference',
    access: 'viewFinance',
    body: schemas.dayCloseInputSchema,
    response: schemas.dayCloseDetailSchema,
    status: 201,
    handle: (context, { body }) => createDayClose(context, body),
  },
  {
    method: 'get',
    path: '/day-closes',
    operationId: 'listDayCloses',
    summary: 'List day closes, newest first',
    access: 'viewFinance',
    query: schemas.dayCloseQuerySchema,
    response: createPageSchema(schemas.dayCloseSchema),
    handle: (context, { query }) => listDayCloses(context, query),
  },
  {
    method: 'get',
    path: '/day-closes/{id}',
    operationId: 'getDayClose',
    summary: "Get a day close with its date's cash movements and takings",
    access: 'viewFinance',
    params: idParamsSchema,
    response: schemas.dayCloseDetailSchema,
    handle: (context, { params }) => getDayClose(context, params.id),
  },
];
