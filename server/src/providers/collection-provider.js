import { z } from 'zod';
import { isPrintableText } from '../http/schemas.js';
import { callGateway } from './signed-request.js';
import { createProviderTextSchema } from './text-schema.js';

const MAX_MESSAGE_LENGTH = 200;
const MAX_PAYMENT_URL_LENGTH = 512;

export const collectionResultSchema = z.object({
  status: z.enum(['pending', 'succeeded', 'failed']),
  message: createProviderTextSchema(MAX_MESSAGE_LENGTH).nullish(),
});

const replySchema = collectionResultSchema.extend({
  paymentUrl: z
    .url({ protocol: /^https$/ })
    .max(MAX_PAYMENT_URL_LENGTH)
    .refine(isPrintableText)
    .nullish(),
});

/** Creates the `CollectionProvider` that calls a bank's or an acquirer's gateway. */
export function createCollectionProvider(gateway) {
  return {
    createCollection(
      tradeId,
      amountCents,
      { providerRef, orderNumber, expiresAt, payee },
    ) {
      return callGateway(gateway, {
        path: '/collections',
        payload: {
          providerRef,
          tradeId,
          orderNumber,
          amountCents,
          currency: 'CNY',
          expiresAt,
          payee,
        },
        replySchema,
      });
    },
    async closeCollection(providerRef) {
      await callGateway(gateway, {
        path: '/collections/close',
        payload: { providerRef },
        replySchema: z.object({}),
      });
    },
  };
}
