import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { sideSchema } from '../payments/schemas.js';
import { orderSchema } from '../trades/schemas.js';
import {
  chargeSchema,
  commissionSchema,
  confirmationStatusSchema,
  lotSchema,
  roleSchema,
  totalsSchema,
} from './schemas.js';

const figuresSchema = z.object({
  consignmentId: idSchema,
  consignmentNumber: z.string(),
  plate: z.string().nullable(),
  receivedDate: dateSchema,
  counterpartyName: z.string().describe('The other party'),
  settlementIndex: z.int().describe('Above 0 for a supplementary settlement'),
  commission: commissionSchema,
  lots: z.array(lotSchema),
  charges: z.array(
    chargeSchema.pick({
      id: true,
      kind: true,
      amountCents: true,
      method: true,
      occurredAt: true,
    }),
  ),
  totals: totalsSchema.describe('Cumulative, as lots and charges are'),
  changes: totalsSchema.describe('What this settlement posts'),
});

export const settlementPreviewSchema = figuresSchema
  .extend({ figuresHash: z.string() })
  .openapi('SettlementPreview');

export const settlementInputSchema = z
  .object({
    id: idSchema,
    figuresHash: z.hash('sha256').describe("The preview's"),
  })
  .openapi('SettlementInput');

export const SETTLEMENT_ORDER_FIELDS = [
  'id',
  'number',
  'status',
  'counterpartyId',
  'totalCents',
  'paidCents',
  'creditedCents',
  'reservedCents',
  'dueCents',
  'payments',
  'paymentAttempts',
  'prevHash',
  'hash',
  'isAltered',
  'verification',
  'occurredAt',
  'businessDate',
  'confirmedAt',
];

export const settlementSchema = figuresSchema
  .extend({
    ...Object.fromEntries(
      SETTLEMENT_ORDER_FIELDS.map(name => [name, orderSchema.shape[name]]),
    ),
    consigneeNumber: z
      .string()
      .describe("The stall's number. A consignor's copy has its own `number`"),
    role: roleSchema,
    side: sideSchema.describe("The side of the caller's ledger"),
    confirmationStatus: confirmationStatusSchema,
    disputeReason: z.string().nullable(),
    token: z.string().describe('Opens the public page, /s/{token}'),
  })
  .openapi('Settlement');

export const actionItemListSchema = z.object({
  items: z.array(
    z
      .object({
        kind: z.enum([
          'consignment_to_settle',
          'settlement_to_confirm',
          'settlement_disputed',
        ]),
        id: idSchema.describe('The consignment or the settlement'),
        number: z.string(),
        counterpartyName: z.string(),
        amountCents: z.int(),
        reason: z.string().nullable(),
      })
      .openapi('ConsignmentActionItem'),
  ),
});
