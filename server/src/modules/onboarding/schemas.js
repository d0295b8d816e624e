import { InputError } from '@dawnstall/domain/errors';
import {
  createNumberParsers,
  DOCUMENT_TYPES,
  MAX_ANSWER_LENGTH,
  ONBOARDING_STATUSES,
  ONBOARDING_STEPS,
  parseCreditCode,
  SETTLEMENT_ACCOUNT_TYPES,
} from '@dawnstall/domain/onboarding';
import { z } from '@hono/zod-openapi';
import { validate as validateResidentId } from 'stdnum/lib/cjs/cn/ric.js';
import { luhnChecksumValidate as validateLuhn } from 'stdnum/lib/cjs/util/checksum.js';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
} from '../../http/schemas.js';
import { createProviderTextSchema } from '../../providers/text-schema.js';
import { imageUrlSchema } from '../uploads/schemas.js';

const MAX_NUMBER_LENGTH = 64;
const MAX_REASON_LENGTH = 500;

const { parseResidentId, parseAccountNumber } = createNumberParsers({
  validateResidentId,
  validateLuhn,
});

/** Wraps a domain parser as a zod transform, so that its refusal names the field. */
function createTransform(parseValue) {
  return (value, refinement) => {
    try {
      return parseValue(value);
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error;
      }
      refinement.addIssue(error.message);
      return z.NEVER;
    }
  };
}

const answerSchema = createTextSchema(MAX_ANSWER_LENGTH);
const numberSchema = z.string().max(MAX_NUMBER_LENGTH);
const statusSchema = z.enum(ONBOARDING_STATUSES).openapi('OnboardingStatus');
const stepsSchema = z
  .array(z.enum(ONBOARDING_STEPS))
  .max(ONBOARDING_STEPS.length);
const documentSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  url: imageUrlSchema,
});

const answersSchema = z
  .object({
    license: z.object({
      name: answerSchema,
      creditCode: numberSchema.transform(createTransform(parseCreditCode)),
      address: answerSchema,
    }),
    representative: z.object({
      name: nameSchema,
      residentId: numberSchema.transform(createTransform(parseResidentId)),
      phone: phoneInputSchema,
    }),
    settlement: z
      .object({
        accountType: z.enum(SETTLEMENT_ACCOUNT_TYPES),
        accountNumber: numberSchema,
        bankName: answerSchema,
        branchName: answerSchema,
      })
      .transform(
        createTransform(account => ({
          ...account,
          accountNumber: parseAccountNumber(
            account.accountNumber,
            account.accountType,
          ),
        })),
      ),
  })
  .partial()
  .openapi('OnboardingAnswers');

export const applicationSchema = z
  .object({ answers: answersSchema, documents: z.array(documentSchema) })
  .openapi('OnboardingApplication');

export const applicationChangesSchema = z
  .object({
    answers: answersSchema.optional(),
    documents: z
      .array(documentSchema.extend({ url: imageUrlSchema.nullable() }))
      .max(DOCUMENT_TYPES.length)
      .optional(),
  })
  .openapi('OnboardingApplicationChanges');

export const submissionInputSchema = z.object({ id: idSchema });

export const onboardingSchema = z
  .object({
    businessId: idSchema,
    status: statusSchema,
    merchantNo: z.string().nullable(),
    rejectReason: z.string().nullable(),
    rejectedSteps: stepsSchema,
    incompleteSteps: stepsSchema,
    documents: z.array(documentSchema),
    events: z.array(
      z.object({
        status: statusSchema,
        rejectReason: z.string().nullable(),
        createdAt: z.iso.datetime(),
      }),
    ),
    isDeliveryPending: z.boolean(),
    providerName: z
      .string()
      .nullable()
      .openapi({ description: 'Null when no acquirer is configured' }),
  })
  .openapi('Onboarding');

const reviewBaseSchema = z.object({ submissionId: idSchema });

export const reviewSchema = z
  .discriminatedUnion('status', [
    reviewBaseSchema.extend({ status: z.literal('under_review') }),
    reviewBaseSchema.extend({
      status: z.literal('approved'),
      merchantNo: createTextSchema(MAX_NUMBER_LENGTH),
    }),
    reviewBaseSchema.extend({
      status: z.literal('rejected'),
      rejectReason: createProviderTextSchema(MAX_REASON_LENGTH).refine(
        Boolean,
        'expected non-blank text',
      ),
      rejectedSteps: stepsSchema.optional(),
    }),
  ])
  .openapi('OnboardingReview');
