import { CREDIT_KINDS } from '@dawnstall/domain/credit-notes';
import { PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { PERMISSIONS } from '@dawnstall/domain/permissions';
import { z } from '@hono/zod-openapi';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { GENESIS_HASH } from '../hash-chain/revisions.js';
import { verificationSchema } from '../hash-chain/schemas.js';
import { PHASES } from './verify-records.js';

// A forged row's id may be any value of PostgreSQL's uuid type.
const storedIdSchema = z.guid();

export const verificationQuerySchema = createPageQuerySchema([
  z.enum(PHASES),
  z.int().min(0),
  storedIdSchema,
]);

const findingSchema = z
  .object({
    failure: z
      .enum([
        ...verificationSchema.shape.failure.unwrap().options,
        'record_deleted',
        'revision_deleted',
      ])
      .describe('`revision_deleted` names the record that follows the gap'),
    sequenceNumber: z.int().nullable(),
    recordType: z.string(),
    recordId: storedIdSchema,
    number: z.string().nullable(),
    recordedAt: z.iso.datetime().nullable(),
  })
  .openapi('VerificationFinding');

export const verificationBatchSchema = z
  .object({
    findings: z.array(findingSchema),
    recordCount: z.int().describe('Records verified in this batch'),
    sequenceNumber: z.int().describe('The last revision verified so far'),
    headSequenceNumber: z.int(),
    nextCursor: z.string().nullable(),
  })
  .openapi('VerificationBatch');

export const checkpointQuerySchema = z.object({
  sequenceNumber: z.coerce.number().int().min(0).default(0),
  hash: z.string().default(GENESIS_HASH),
  acknowledgedAt: instantInputSchema.optional(),
});

export const checkpointResultSchema = z
  .object({
    failure: z.enum(['tail_truncated', 'tail_rewritten']).nullable(),
    checkpoint: z.object({
      sequenceNumber: z.int(),
      hash: z.string(),
      acknowledgedAt: z.iso.datetime().optional(),
    }),
  })
  .openapi('CheckpointResult');

const changeSchema = z.object({
  action: z.string(),
  recordedAt: z.iso.datetime(),
  userId: idSchema.nullable().describe('Null for an automatic change'),
  member: z
    .object({ name: z.string().nullable(), permission: z.enum(PERMISSIONS) })
    .nullable()
    .describe('Null when the user has never been a member of this business'),
  totalCents: z.int(),
  payments: z
    .array(
      z.object({
        id: idSchema,
        method: z.enum(PAYMENT_METHODS),
        amountCents: z.int(),
      }),
    )
    .describe('The payments that this revision added or changed'),
  credits: z
    .array(z.object({ kind: z.enum(CREDIT_KINDS), amountCents: z.int() }))
    .describe('The credit note lines that this revision added'),
});

export const historyQuerySchema = createPageQuerySchema([z.int()]);

export const historyPageSchema = createPageSchema(
  z
    .object({
      sequenceNumber: z.int(),
      hash: z.string(),
      change: changeSchema
        .nullable()
        .describe("Null when the revision's signature is invalid"),
    })
    .openapi('OrderRevision'),
);
