import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { setAttachmentHeaders, XLSX_MEDIA_TYPE } from '../../xlsx/response.js';
import { exportInputSchema, exportSchema } from './schemas.js';
import {
  createExport,
  deleteExport,
  listExports,
  openExportFile,
} from './service.js';

export const exportRoutes = [
  {
    method: 'post',
    path: '/exports',
    operationId: 'createExport',
    summary: 'Queue an xlsx export of the whole business, or of one period',
    access: 'viewFinance',
    body: exportInputSchema,
    response: exportSchema,
    status: 201,
    handle: (context, { body }) => createExport(context, body),
  },
  {
    method: 'get',
    path: '/exports',
    operationId: 'listExports',
    summary: 'List the unexpired exports with their progress, newest first',
    access: 'viewFinance',
    response: createPageSchema(exportSchema),
    handle: listExports,
  },
  {
    method: 'delete',
    path: '/exports/{id}',
    operationId: 'deleteExport',
    summary: 'Cancel an export, or delete its file',
    access: 'viewFinance',
    params: idParamsSchema,
    handle: (context, { params }) => deleteExport(context, params.id),
  },
  {
    method: 'get',
    path: '/exports/{id}/file',
    operationId: 'downloadExport',
    summary: 'Download a completed export',
    access: 'viewFinance',
    params: idParamsSchema,
    responseMediaType: XLSX_MEDIA_TYPE,
    async handle(context, { params, honoContext }) {
      const file = await openExportFile(context, params.id);
      setAttachmentHeaders(honoContext, file);
      return file.stream;
    },
  },
];
