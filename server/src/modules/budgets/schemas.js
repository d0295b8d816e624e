import { MAX_BASIS_POINTS } from '@dawnstall/domain/limits';
import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  nameSchema,
  positiveCentsSchema,
} from '../../http/schemas.js';

export const budgetChangesSchema = z
  .object({
    expense: z
      .object({
        category: nameSchema,
        budgetCents: positiveCentsSchema
          .nullable()
          .describe('For each calendar month; null removes the budget'),
      })
      .optional(),
    lossThresholdBasisPoints: z
      .int()
      .min(1)
      .max(MAX_BASIS_POINTS)
      .nullish()
      .describe('null removes the threshold'),
  })
  .openapi('BudgetChanges');

export const budgetsSchema = z
  .object({
    month: z.object({ startDate: dateSchema, endDate: dateSchema }),
    expenses: z
      .array(
        z.object({
          category: z.string(),
          budgetCents: z.int().nullable(),
          spentCents: z.int(),
        }),
      )
      .describe(
        'The built-in categories, and any other with a budget or an expense in the month',
      ),
    loss: z
      .object({
        startDate: dateSchema,
        endDate: dateSchema,
        lossCents: z.int(),
        soldCostCents: z.int(),
        thresholdBasisPoints: z.int().nullable(),
      })
      .describe('The last 7 business dates'),
  })
  .openapi('Budgets');
