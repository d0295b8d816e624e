// Stands in for both stores. A proof that starts with `test:` is a purchase of one year.
import { addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import {
  PRO_PRODUCT_ID,
  STORES,
  SUBSCRIPTION_STATUSES,
} from '@dawnstall/domain/plans';
import { Hono } from 'hono';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { idSchema } from '../../src/http/schemas.js';
import { applyStoreReport } from '../../src/modules/plans/store-reports.js';
import { findLatestSubscription } from '../../src/modules/subscriptions/queries.js';
import { findSubscription } from '../../src/modules/subscriptions/service.js';
import { InvalidReceiptError } from '../../src/providers/stores/errors.js';
import { createControlHandler } from '../control-routes.js';

const REMAINING_DAYS_BY_STATUS = { active: 365, grace: 16, expired: 0 };
const ACTION_LABELS = {
  active: 'Activate or renew',
  grace: 'Fail the renewal',
  expired: 'Expire',
};

function createReport({ clock }, { storeKey, status }) {
  const now = clock.getInstant();
  return {
    storeKey,
    storeTxId: storeKey,
    productId: PRO_PRODUCT_ID,
    status,
    expiresAt: addMilliseconds(now, REMAINING_DAYS_BY_STATUS[status] * DAY_MS),
    willRenew: status !== 'expired',
    purchasedAt: now,
    observedAt: now,
  };
}

/** Reports `status` for the business's subscription, which it creates if there is none. */
export async function setSubscriptionStatus(context, status) {
  const { store = 'app_store', storeKey = `test:${context.businessId}` } =
    (await findLatestSubscription(context)) ?? {};
  await applyStoreReport(context, {
    ...createReport(context, { storeKey, status }),
    store,
  });
}

function createFakeVerifier(context, store) {
  return {
    async verifyReceipt(proof) {
      if (!proof.startsWith('test:')) {
        throw new InvalidReceiptError('proof does not start with test:');
      }
      const subscription = await context.db.queryRow(
        sql`SELECT * FROM subscriptions WHERE store = ${store} AND store_key = ${proof}`,
      );
      return (
        subscription ??
        createReport(context, { storeKey: proof, status: 'active' })
      );
    },
    async verifyNotification() {
      throw new InvalidReceiptError('the fake store sends no notifications');
    },
  };
}

async function createConsoleRow(context, { id: businessId, name }) {
  const subscription = await findSubscription({
    ...context,
    businessId,
    now: context.clock.getInstant(),
  });
  return {
    cells: [
      name,
      subscription?.status ?? 'free',
      subscription?.expiresAt.slice(0, 10) ?? '',
    ],
    actions: SUBSCRIPTION_STATUSES.map(status => ({
      label: ACTION_LABELS[status],
      path: '/dev/plans/status',
      body: { businessId, status },
      isSelected: subscription?.status === status,
    })),
  };
}

export function createFake({ context }) {
  return {
    providers: {
      storeVerifiers: Object.fromEntries(
        STORES.map(store => [store, createFakeVerifier(context, store)]),
      ),
    },
    routes: new Hono().post(
      '/dev/plans/status',
      createControlHandler(
        z.object({
          businessId: idSchema,
          status: z.enum(SUBSCRIPTION_STATUSES),
        }),
        ({ businessId, status }) =>
          setSubscriptionStatus({ ...context, businessId }, status),
      ),
    ),
    async getConsoleSection() {
      const businesses = await context.db.queryRows(sql`
        SELECT id, name FROM businesses WHERE closed_at IS NULL ORDER BY created_at DESC LIMIT 10`);
      return {
        title: 'Plans',
        description: 'Change a subscription as its store would.',
        columns: ['Business', 'Status', 'Until'],
        rows: await Promise.all(
          businesses.map(business => createConsoleRow(context, business)),
        ),
      };
    },
  };
}
