import { MAX_IMPORT_BYTES } from '@dawnstall/domain/imports';
import {
  createXlsxFileName,
  setAttachmentHeaders,
  XLSX_MEDIA_TYPE,
} from '../../xlsx/response.js';
import { createWorkbookBuffer } from '../../xlsx/workbook.js';
import {
  importInputSchema,
  importSchema,
  previewInputSchema,
  previewSchema,
  templateQuerySchema,
} from './schemas.js';
import { createImport, previewImport } from './service.js';
import { createTemplate } from './templates.js';

export const importRoutes = [
  {
    method: 'get',
    path: '/imports/template',
    operationId: 'getImportTemplate',
    summary:
      'Download an empty workbook with the headers of one kind of import',
    access: 'manageRecords',
    query: templateQuerySchema,
    responseMediaType: XLSX_MEDIA_TYPE,
    async handle(context, { query, honoContext }) {
      const { sheets, fileNameParts } = createTemplate(query);
      const bytes = await createWorkbookBuffer(sheets);
      setAttachmentHeaders(honoContext, {
        fileName: createXlsxFileName(fileNameParts),
        sizeBytes: bytes.length,
      });
      return bytes;
    },
  },
  {
    method: 'post',
    path: '/imports/preview',
    operationId: 'previewImport',
    summary:
      "Read an xlsx or CSV file's columns and row results, and store nothing",
    access: 'manageRecords',
    multipart: { schema: previewInputSchema, maxFileBytes: MAX_IMPORT_BYTES },
    response: previewSchema,
    isSlow: true,
    handle: (context, { body }) => previewImport(context, body),
  },
  {
    method: 'post',
    path: '/imports',
    operationId: 'createImport',
    summary:
      "Create all of a file's new products or counterparties, or none if a row has an error",
    access: 'manageRecords',
    multipart: { schema: importInputSchema, maxFileBytes: MAX_IMPORT_BYTES },
    response: importSchema,
    status: 201,
    isSlow: true,
    handle: (context, { body }) => createImport(context, body),
  },
];
