import { MAX_PLATE_LENGTH } from '@dawnstall/domain/appointments';
import {
  CHARGE_KINDS,
  CONSIGNED_MOVEMENT_KINDS,
  CONSIGNMENT_STATUSES,
  MAX_CONSIGNMENT_LOTS,
  WEIGHT_UNITS,
} from '@dawnstall/domain/consignments';
import { MAX_ENTRY_IMAGES } from '@dawnstall/domain/finance';
import { MAX_BASIS_POINTS, MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { MAX_PACKAGE_COUNT } from '@dawnstall/domain/weighing';
import { z } from '@hono/zod-openapi';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtyInputSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';
import { tenderSchema } from '../payments/schemas.js';
import { shipmentInputFields } from '../traceability/schemas.js';
import { imageUrlSchema } from '../uploads/schemas.js';

const OMITTED_FOR_CLERK = 'Omitted for a clerk';

const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
const statusSchema = z.enum(CONSIGNMENT_STATUSES);

export const roleSchema = z
  .enum(['consignee', 'consignor'])
  .describe("The caller's role: the stall is the consignee");

export const confirmationStatusSchema = z
  .enum(['pending', 'disputed', 'confirmed'])
  .nullable()
  .describe('Null while the consignor cannot see the settlement in the app');

export const commissionSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('percentage'),
      basisPoints: z.int().min(0).max(MAX_BASIS_POINTS),
    }),
    z.object({
      kind: z.literal('per_weight'),
      rateCents: centsSchema,
      unit: z.enum(WEIGHT_UNITS),
    }),
    z.object({ kind: z.literal('per_package'), rateCents: centsSchema }),
  ])
  .openapi('Commission');

const lotInputSchema = z.object({
  id: idSchema.optional().describe('Names the lot that an edit keeps'),
  productId: idSchema,
  qty: qtyInputSchema,
  unit: unitSchema.optional().describe("Defaults to the product's"),
  packageCount: z.int().min(1).max(MAX_PACKAGE_COUNT).nullish(),
  origin: nameSchema.nullish(),
});

function hasDistinctIds(lots) {
  const ids = lots.flatMap(lot => lot.id ?? []);
  return new Set(ids).size === ids.length;
}

const certificateUpdateSchema = imageUrlSchema
  .nullish()
  .describe('Omit it to keep the stored photo. Null removes the photo');

export const consignmentUpdateSchema = z
  .object({
    consignorId: idSchema,
    plate: createTextSchema(MAX_PLATE_LENGTH).nullish(),
    note: noteSchema.nullish(),
    commission: commissionSchema,
    lots: z
      .array(lotInputSchema)
      .min(1)
      .max(MAX_CONSIGNMENT_LOTS)
      .refine(hasDistinctIds, 'expected distinct lot ids'),
    certUrl: certificateUpdateSchema,
    originUrl: certificateUpdateSchema,
  })
  .openapi('ConsignmentUpdate');

export const consignmentInputSchema = z
  .object({
    id: idSchema,
    ...consignmentUpdateSchema.shape,
    ...shipmentInputFields,
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('ConsignmentInput');

export const chargeInputSchema = z
  .object({
    id: idSchema,
    kind: z.enum(CHARGE_KINDS),
    ...tenderSchema.shape,
    note: noteSchema.nullish(),
    imageUrls: z.array(imageUrlSchema).max(MAX_ENTRY_IMAGES).default([]),
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('ConsignmentChargeInput');

export const chargeSchema = z
  .object({
    id: idSchema,
    consignmentId: idSchema,
    kind: z.enum(CHARGE_KINDS),
    amountCents: z.int(),
    method: z.enum(PAYMENT_METHODS),
    accountName: z.string().nullable().describe('Null for the consignor'),
    note: z.string().nullable(),
    imageUrls: z.array(z.string()),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    voidedAt: z.iso.datetime().nullable(),
  })
  .openapi('ConsignmentCharge');

const packageCountSchema = z.int().nullable();

export const lotSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    productName: z.string(),
    unit: unitSchema,
    origin: z.string().nullable(),
    qty: qtySchema.describe('Equals sold + lost + remaining + shrinkage'),
    soldQty: qtySchema,
    wasteQty: qtySchema.describe('The part of soldQty returned as waste'),
    lostQty: qtySchema,
    remainingQty: qtySchema,
    shrinkageQty: qtySchema,
    packageCount: packageCountSchema,
    soldPackageCount: packageCountSchema,
    lostPackageCount: packageCountSchema,
    remainingPackageCount: packageCountSchema,
    shrinkagePackageCount: packageCountSchema,
    salesCents: z.int().describe('After discounts'),
    creditCents: z.int(),
    netSalesCents: z.int(),
    averagePriceCents: z.int().nullable(),
  })
  .openapi('ConsignedLot');

export const openLotListSchema = z.object({
  items: z.array(
    lotSchema
      .extend({
        consignmentId: idSchema,
        consignmentNumber: z.string(),
        consignorName: z.string(),
        plate: z.string().nullable(),
        businessDate: dateSchema,
      })
      .openapi('OpenConsignedLot'),
  ),
});

export const totalsSchema = z
  .object({
    netSalesCents: z.int(),
    commissionCents: z.int(),
    feeCents: z.int(),
    advanceCents: z.int(),
    amountCents: z.int().describe('Negative when the consignor owes it'),
  })
  .openapi('ConsignmentTotals');

const consignmentSummarySchema = z
  .object({
    id: idSchema,
    number: z.string(),
    role: roleSchema,
    status: statusSchema,
    counterpartyId: idSchema
      .nullable()
      .describe('The consignor. Null when the caller is the consignor'),
    counterpartyName: z.string().describe('The other party'),
    plate: z.string().nullable(),
    lots: z.array(lotSchema),
    isShared: z.boolean(),
    needsSettlement: z.boolean(),
    commission: commissionSchema.optional().describe(OMITTED_FOR_CLERK),
    totals: totalsSchema.optional().describe(OMITTED_FOR_CLERK),
    unsettledCents: z.int().optional().describe(OMITTED_FOR_CLERK),
    dueCents: z
      .int()
      .optional()
      .describe(`Unpaid on its settlements, signed. ${OMITTED_FOR_CLERK}`),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    closedAt: z.iso.datetime().nullable(),
  })
  .openapi('ConsignmentSummary');

export const consignmentSchema = consignmentSummarySchema
  .extend({
    note: z.string().nullable().describe('Null for the consignor'),
    certUrl: z.string().nullable().describe('Null for the consignor'),
    originUrl: z.string().nullable().describe('Null for the consignor'),
    canShare: z.boolean().describe('True when the consignor uses the app'),
    charges: z.array(chargeSchema).describe('Without advances for a clerk'),
    settlements: z
      .array(
        z.object({
          id: idSchema,
          number: z.string(),
          amountCents: z.int(),
          dueCents: z.int(),
          businessDate: dateSchema,
          confirmationStatus: confirmationStatusSchema,
        }),
      )
      .optional()
      .describe(`Oldest first. ${OMITTED_FOR_CLERK}`),
  })
  .openapi('Consignment');

export const sequenceQuerySchema = createPageQuerySchema([z.int()]);

export const consignmentQuerySchema = sequenceQuerySchema.extend({
  role: roleSchema.default('consignee'),
  status: statusSchema.optional().describe('By default, all but `voided`'),
  consignorId: idSchema.optional(),
});

export const consignmentPageSchema = createPageSchema(consignmentSummarySchema);

export const movementPageSchema = createPageSchema(
  z
    .object({
      id: z.int(),
      kind: z.enum(CONSIGNED_MOVEMENT_KINDS),
      lotId: idSchema,
      productName: z.string(),
      unit: unitSchema,
      qty: qtySchema.describe('Negative when it takes a sale or a loss back'),
      packageCount: packageCountSchema,
      amountCents: z.int(),
      unitPriceCents: z.int().nullable().describe('Null for a loss'),
      priceUnit: z.string().nullable(),
      lossReason: z.string().nullable(),
      photoUrl: z.string().nullable(),
      occurredAt: z.iso.datetime(),
      businessDate: dateSchema,
      sourceId: idSchema.optional().describe('Omitted for the consignor'),
      order: z
        .object({
          number: z.string(),
          counterparty: z.object({ name: z.string(), isWalkIn: z.boolean() }),
        })
        .nullish()
        .describe('Null for a loss. Omitted for the consignor'),
    })
    .openapi('ConsignedMovement'),
);
