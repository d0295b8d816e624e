import { Hono } from 'hono';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { idSchema } from '../../src/http/schemas.js';
import {
  CHANNELS,
  PROVIDER_NAMES,
} from '../../src/modules/payment-collections/channels.js';
import {
  assertWebhookAccepted,
  createControlHandler,
} from '../control-routes.js';

const RESULT_PATH = '/dev/collections/result';
const OUTCOME_PATH = '/dev/collections/outcome';
const RESULT_LABELS = { succeeded: 'Succeed', failed: 'Fail' };
const OUTCOME_LABELS = {
  pending: 'Stay pending',
  ...RESULT_LABELS,
  refused: 'Refuse',
  unavailable: 'Fail the call',
};

const resultInputSchema = z.object({
  channel: z.enum(CHANNELS),
  providerRef: z.string(),
  status: z.string(),
});
const outcomeInputSchema = z.object({
  businessId: idSchema,
  outcome: z.enum(Object.keys(OUTCOME_LABELS)),
});

async function getCollectionSection({ db }) {
  const payments = await db.queryRows(sql`
    SELECT business.name, method AS channel, provider_ref, coalesce(failure_reason, status) AS state,
      round(amount_cents / 100.0, 2) AS amount
    FROM payments payment JOIN payment_collections USING (business_id, id)
    JOIN businesses business ON business.id = business_id
    WHERE status <> 'succeeded'
    ORDER BY payment.created_at DESC LIMIT 8`);
  return {
    title: 'Collections',
    description:
      'Report a result as the bank or acquirer would. On a closed request, Succeed is a late payment.',
    columns: ['Business', 'Channel', 'Amount', 'Reference', 'Status'],
    rows: payments.map(({ name, channel, amount, providerRef, state }) => ({
      cells: [name, channel, `¥${amount}`, providerRef, state],
      actions: Object.entries(RESULT_LABELS).map(([status, label]) => ({
        label,
        path: RESULT_PATH,
        body: { channel, providerRef, status },
      })),
    })),
  };
}

async function getOutcomeSection({ db }, getOutcome) {
  const payees = await db.queryRows(sql`
    SELECT id AS business_id, name FROM businesses
    WHERE id IN (
      SELECT business_id FROM bank_links UNION SELECT business_id FROM onboardings WHERE status = 'approved')
    ORDER BY created_at DESC, name LIMIT 6`);
  return {
    title: 'Bank and acquirer gateways',
    description:
      'What both do with the next collections of a business that has a channel set up.',
    columns: ['Business'],
    rows: payees.map(({ businessId, name }) => ({
      cells: [name],
      actions: Object.entries(OUTCOME_LABELS).map(([outcome, label]) => ({
        label,
        path: OUTCOME_PATH,
        body: { businessId, outcome },
        isSelected: getOutcome(businessId) === outcome,
      })),
    })),
  };
}

export function createFake({ context, sendWebhook }) {
  const outcomesByBusinessId = new Map();
  const getOutcome = businessId =>
    outcomesByBusinessId.get(businessId) ?? 'pending';

  async function sendResult({ channel, providerRef, status }) {
    const message = status === 'failed' ? 'Insufficient funds' : undefined;
    assertWebhookAccepted(
      await sendWebhook(PROVIDER_NAMES[channel], '/hooks/collection', {
        providerRef,
        status,
        message,
      }),
    );
  }

  const createProvider = channel => ({
    async createCollection(tradeId, amountCents, { providerRef, payee }) {
      const outcome = getOutcome(payee.businessId);
      if (outcome === 'unavailable') {
        throw new Error(
          `outcome of business (${payee.businessId}) is unavailable`,
        );
      }
      if (outcome === 'refused') {
        return { status: 'failed', message: 'The receiving account is frozen' };
      }
      if (outcome !== 'pending') {
        await sendResult({ channel, providerRef, status: outcome });
      }
      // The console stands in for the provider's payment page.
      return {
        status: 'pending',
        paymentUrl: `http://localhost:${context.config.PORT}/dev#${providerRef}`,
      };
    },
    async closeCollection() {},
  });

  return {
    providers: Object.fromEntries(
      CHANNELS.map(channel => [
        PROVIDER_NAMES[channel],
        createProvider(channel),
      ]),
    ),
    routes: new Hono()
      .post(RESULT_PATH, createControlHandler(resultInputSchema, sendResult))
      .post(
        OUTCOME_PATH,
        createControlHandler(outcomeInputSchema, ({ businessId, outcome }) => {
          outcomesByBusinessId.set(businessId, outcome);
        }),
      ),
    getConsoleSection: () =>
      Promise.all([
        getCollectionSection(context),
        getOutcomeSection(context, getOutcome),
      ]),
  };
}
