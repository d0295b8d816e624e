import { IMAGE_MEDIA_TYPE } from '@dawnstall/domain/images';
import { RECEIPT_LANGUAGES } from '@dawnstall/domain/receipt-labels';
import { z } from '@hono/zod-openapi';
import { accepts } from 'hono/accepts';
import { idSchema } from '../../http/schemas.js';
import { readReceiptCertificate } from './certificates.js';
import { getPublicPage, PAGE_HEADERS, RECEIPT_PAGE } from './page.js';

/** Selects Chinese unless the reader's first choice is another language. */
function negotiateLanguage(honoContext) {
  return accepts(honoContext, {
    header: 'Accept-Language',
    supports: RECEIPT_LANGUAGES,
    default: 'zh-CN',
    match(choices) {
      const [firstChoice] = choices.toSorted((left, right) => right.q - left.q);
      return /^(zh|\*)/i.test(firstChoice?.type) ? 'zh-CN' : 'en';
    },
  });
}

/** Returns all of the route of a public `page` but its path, operationId and summary. */
export function createPageRoute(page) {
  return {
    method: 'get',
    access: 'public',
    params: z.object({
      token: z
        .string()
        .describe('The business id and the record id, without hyphens'),
    }),
    query: z.object({ language: z.enum(RECEIPT_LANGUAGES).optional() }),
    responseMediaType: 'text/html; charset=utf-8',
    async handle(context, { params, query, honoContext }) {
      const { status, headers, body } = await getPublicPage(context, page, {
        token: params.token,
        language: query.language ?? negotiateLanguage(honoContext),
      });
      honoContext.status(status);
      Object.entries(headers).forEach(([name, value]) =>
        honoContext.header(name, value),
      );
      return body;
    },
  };
}

export const publicReceiptRoutes = [
  {
    ...createPageRoute(RECEIPT_PAGE),
    path: '/r/{token}',
    operationId: 'getReceiptPage',
    summary:
      "Get a sale's public receipt page, verified against the hash chain",
  },
  {
    method: 'get',
    path: '/r/{token}/certificates/{id}',
    operationId: 'readReceiptCertificate',
    summary: 'Read a certificate image that a public receipt page shows',
    access: 'public',
    params: z.object({ token: z.string(), id: idSchema }),
    responseMediaType: IMAGE_MEDIA_TYPE,
    handle(context, { params, honoContext }) {
      for (const name of ['Cache-Control', 'X-Robots-Tag']) {
        honoContext.header(name, PAGE_HEADERS[name]);
      }
      return readReceiptCertificate(context, params);
    },
  },
];
