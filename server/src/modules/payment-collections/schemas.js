import {
  MAX_ANSWER_LENGTH,
  SETTLEMENT_ACCOUNT_TYPES,
} from '@dawnstall/domain/onboarding';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  positiveCentsSchema,
} from '../../http/schemas.js';
import { collectionResultSchema } from '../../providers/collection-provider.js';
import { orderHeaderSchema } from '../orders/schemas.js';
import { CHANNELS } from './channels.js';

const MAX_PROVIDER_REF_LENGTH = 64;

const channelSchema = z
  .object({
    channel: z.enum(CHANNELS),
    providerName: z.string().nullable(),
    state: z.enum([
      'ready',
      'setup_required',
      'under_review',
      'rejected',
      'unavailable',
    ]),
  })
  .openapi('CollectionChannel');

/** The order as the caller's own ledger has it, so a purchase for a linked buyer. */
const orderFields = {
  orderNumber: z.string(),
  direction: orderHeaderSchema.shape.direction,
  counterparty: orderHeaderSchema.shape.counterparty,
};

export const channelListSchema = z.object({ items: z.array(channelSchema) });

export const collectionOptionsSchema = z
  .object({
    ...orderFields,
    dueCents: z.int(),
    payableCents: z
      .int()
      .describe('The part of dueCents that no pending payment holds'),
    pendingCollectionId: idSchema.nullable(),
    channels: z
      .array(channelSchema)
      .describe("A buyer gets only the seller's ready channels"),
  })
  .openapi('CollectionOptions');

export const collectionInputSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    channel: z.enum(CHANNELS),
    amountCents: positiveCentsSchema
      .optional()
      .describe('Defaults to all that is payable'),
  })
  .openapi('CollectionInput');

export const collectionSchema = z
  .object({
    id: idSchema.describe("Its payment's id too"),
    orderId: idSchema,
    ...orderFields,
    channel: z.enum(CHANNELS),
    providerName: z.string().nullable(),
    providerRef: z.string(),
    amountCents: z.int(),
    prepaymentCents: z
      .int()
      .describe('The part of a succeeded payment that the order did not take'),
    status: collectionResultSchema.shape.status,
    failureReason: z
      .enum(['declined', 'unreachable', 'expired', 'withdrawn'])
      .nullable(),
    providerMessage: z.string().nullable(),
    paymentUrl: z.string().nullable(),
    createdAt: z.iso.datetime(),
    completedAt: z.iso.datetime().nullable(),
    expiresAt: z.iso.datetime(),
    expiresInMs: z.int(),
  })
  .openapi('Collection');

export const collectionPageQuerySchema = createPageQuerySchema([
  instantInputSchema,
  idSchema,
]);

export const collectionWebhookSchema = z
  .object({
    providerRef: createTextSchema(MAX_PROVIDER_REF_LENGTH),
    ...collectionResultSchema.shape,
  })
  .openapi('CollectionWebhook');

export const bankAccountInputSchema = z
  .object({
    accountType: z.enum(SETTLEMENT_ACCOUNT_TYPES),
    holderName: createTextSchema(MAX_ANSWER_LENGTH),
    accountNumber: createTextSchema(MAX_ANSWER_LENGTH),
  })
  .openapi('BankAccountInput');

export const bankLinkSchema = z
  .object({
    providerName: z.string().nullable(),
    account: z
      .object({
        accountType: z.enum(SETTLEMENT_ACCOUNT_TYPES),
        holderName: z.string(),
        accountNumberSuffix: z.string().describe('The last four digits'),
      })
      .nullable(),
  })
  .openapi('BankLink');
