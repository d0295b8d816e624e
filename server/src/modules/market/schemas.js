import {
  APPOINTMENT_STATUSES,
  MAX_PLATE_LENGTH,
  MAX_PRODUCE_LENGTH,
  normalizePlate,
  REVIEW_STATUSES,
  SLOTS,
} from '@dawnstall/domain/appointments';
import { z } from '@hono/zod-openapi';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtyInputSchema,
  qtySchema,
} from '../../http/schemas.js';
import { createProviderTextSchema } from '../../providers/text-schema.js';
import { appointmentReceiptSchema } from '../traceability/schemas.js';
import { imageUrlSchema } from '../uploads/schemas.js';

const MAX_NOTE_LENGTH = 500;
const MAX_PASS_CODE_LENGTH = 128;

export const appointmentInputSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    slot: z.enum(SLOTS),
    plate: createTextSchema(MAX_PLATE_LENGTH)
      .transform(normalizePlate)
      .pipe(z.string().min(1).max(MAX_PLATE_LENGTH)),
    produce: createTextSchema(MAX_PRODUCE_LENGTH),
    weightKg: qtyInputSchema,
    origin: nameSchema.optional(),
    certUrl: imageUrlSchema,
    originUrl: imageUrlSchema,
  })
  .openapi('AppointmentInput');

export const appointmentSchema = z
  .object({
    id: idSchema,
    reference: idSchema,
    date: z.iso.date(),
    slot: z.string(),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    plate: z.string(),
    produce: z.string(),
    weightKg: qtySchema,
    origin: z.string().nullable(),
    certUrl: imageUrlSchema,
    originUrl: imageUrlSchema,
    status: z.enum(APPOINTMENT_STATUSES),
    providerRef: z.string().nullable(),
    reviewNote: z.string().nullable(),
    passCode: z.string().nullable(),
    isDeliveryPending: z.boolean(),
    receipt: appointmentReceiptSchema
      .nullable()
      .describe('The uncancelled record that received the cargo'),
    createdAt: z.iso.datetime(),
    statusChangedAt: z.iso.datetime(),
  })
  .openapi('Appointment');

export const appointmentQuerySchema = createPageQuerySchema([
  instantInputSchema,
  idSchema,
]);
export const appointmentPageSchema = createPageSchema(appointmentSchema);

export const marketSchema = z
  .object({ isAvailable: z.boolean(), displayName: z.string().nullable() })
  .openapi('Market');

export const marketEventSchema = z
  .object({
    reference: idSchema,
    sequence: z.int().min(1),
    status: z.enum(REVIEW_STATUSES),
    reviewNote: createProviderTextSchema(MAX_NOTE_LENGTH).nullish(),
    passCode: createTextSchema(MAX_PASS_CODE_LENGTH).nullish(),
  })
  .refine(event => event.status !== 'approved' || event.passCode, {
    path: ['passCode'],
    error: 'required when status is approved',
  })
  .openapi('MarketEvent');
