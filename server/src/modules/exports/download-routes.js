// The spreadsheets that are small enough to build within one request.
import { z } from '@hono/zod-openapi';
import { omit, partial, upperFirst } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  createXlsxFileName,
  languageSchema,
  setAttachmentHeaders,
  XLSX_MEDIA_TYPE,
} from '../../xlsx/response.js';
import { createWorkbookBuffer } from '../../xlsx/workbook.js';
import { createRateLimit } from '../auth/rate-limits.js';
import {
  sellerStatementQuerySchema,
  statementQuerySchema,
} from '../statements/schemas.js';
import { findBusiness } from './queries.js';
import { createReportWorkbook, REPORTS } from './report-workbook.js';
import { validatePeriod } from './schemas.js';
import { createSettlementWorkbook } from './settlement-workbook.js';
import { getLabels } from './sheets.js';
import {
  createSellerStatementWorkbook,
  createStatementWorkbook,
} from './statement-workbook.js';

const DOWNLOAD_LIMIT = {
  name: 'spreadsheets-per-business',
  maxCount: 30,
  windowSeconds: 60,
};

/** Takes the query of a screen's route, without its paging and with a language. */
function createQuerySchema({ shape }) {
  return z
    .object({ ...omit(shape, ['limit', 'cursor']), language: languageSchema })
    .superRefine(validatePeriod);
}

/** `createWorkbook(snapshot, { params, query }, format)` resolves to `{ nameParts, sheets }`. */
function createDownloadRoute({
  createWorkbook,
  query = z.object({}),
  ...route
}) {
  return {
    ...route,
    method: 'get',
    query: createQuerySchema(query),
    responseMediaType: XLSX_MEDIA_TYPE,
    isSlow: true,
    async handle(context, request) {
      await createRateLimit(context, DOWNLOAD_LIMIT).consumePoint(
        context.businessId,
      );
      const format = {
        ...(await findBusiness(context)),
        labels: getLabels(request.query.language),
        generatedAt: context.clock.getInstant(),
      };
      const { nameParts, sheets } = await readSnapshot(context, snapshot =>
        createWorkbook(snapshot, request, format),
      );
      const bytes = await createWorkbookBuffer(sheets, format);
      setAttachmentHeaders(request.honoContext, {
        fileName: createXlsxFileName(nameParts),
        sizeBytes: bytes.length,
      });
      return bytes;
    },
  };
}

export const spreadsheetRoutes = [
  {
    path: '/counterparties/{id}/statement/export',
    operationId: 'exportStatement',
    summary: "Download one side of a counterparty's account as xlsx",
    access: 'trade',
    params: idParamsSchema,
    query: statementQuerySchema,
    createWorkbook: createStatementWorkbook,
  },
  {
    path: '/counterparties/{id}/link/statement/export',
    operationId: 'exportSellerStatement',
    summary: "Download a linked seller's statement as xlsx",
    access: 'trade',
    params: idParamsSchema,
    query: sellerStatementQuerySchema,
    createWorkbook: createSellerStatementWorkbook,
  },
  {
    path: '/settlements/{id}/export',
    operationId: 'exportSettlement',
    summary: 'Download a settlement as xlsx, as its stall or its consignor',
    access: 'manageRecords',
    params: idParamsSchema,
    createWorkbook: createSettlementWorkbook,
  },
  ...Object.entries(REPORTS).map(([name, { querySchema }]) => ({
    path: `/reports/${name}/export`,
    operationId: `export${upperFirst(name)}Report`,
    summary: `Download every row of the ${name} report as xlsx`,
    access: 'viewFinance',
    query: querySchema,
    createWorkbook: partial(createReportWorkbook, name),
  })),
].map(createDownloadRoute);
