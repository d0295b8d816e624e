import { RECEIPT_LANGUAGES } from '@dawnstall/domain/receipt-labels';
import { z } from '@hono/zod-openapi';
import { accepts } from 'hono/accepts';
import { getReceiptPage } from './page.js';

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

export const publicReceiptRoutes = [
  {
    method: 'get',
    path: '/r/{token}',
    operationId: 'getReceiptPage',
    summary:
      "Get a sale's public receipt page, verified against the hash chain",
    access: 'public',
    params: z.object({
      token: z
        .string()
        .describe('The business id and the order id, without hyphens'),
    }),
    query: z.object({ language: z.enum(RECEIPT_LANGUAGES).optional() }),
    responseMediaType: 'text/html; charset=utf-8',
    async handle(context, { params, query, honoContext }) {
      const { status, headers, body } = await getReceiptPage(context, {
        token: params.token,
        language: query.language ?? negotiateLanguage(honoContext),
      });
      honoContext.status(status);
      Object.entries(headers).forEach(([name, value]) =>
        honoContext.header(name, value),
      );
      return body;
    },
  },
];
