// The farm sells to the stall, and the stall to the restaurant. Today each has something to answer.
import { randomUUID } from 'node:crypto';
import { maxBy } from 'es-toolkit';
import {
  createCounterparty,
  getCounterparty,
} from '../../../src/modules/counterparties/service.js';
import { listAccounts } from '../../../src/modules/ledger/accounts.js';
import { findLink } from '../../../src/modules/links/counterparty-queries.js';
import { confirmOrder } from '../../../src/modules/trades/confirm-order.js';
import { disputeOrder } from '../../../src/modules/trades/incoming-orders.js';
import { issueOrder } from '../../../src/modules/trades/issue-order.js';
import {
  acceptReportedPayment,
  createPayment,
} from '../../../src/modules/trades/payment-requests.js';
import { orderInputSchema } from '../../../src/modules/trades/schemas.js';
import { TEST_LOGINS } from '../../test-logins.js';
import { buildLine, selectLinesInStock } from './sales.js';

const PAYMENT_INTERVAL_DAYS = 6;

async function sendSale(
  random,
  { seller, recipient, recipientRole, qtyFactor },
  ageDays,
) {
  const { name, phone } = TEST_LOGINS.find(
    ({ role }) => role === recipientRole,
  );
  seller.linkedCustomer ??= await createCounterparty(seller.context, {
    id: randomUUID(),
    name,
    phone,
  });
  const firstIndex = random.pickInteger(0, 2);
  const lines = await selectLinesInStock(
    seller.context,
    seller.products
      .slice(firstIndex, firstIndex + 2)
      .map(product =>
        buildLine(random, { ...product, saleQty: product.saleQty * qtyFactor }),
      ),
  );
  const { id } = await issueOrder(
    seller.context,
    orderInputSchema.parse({
      id: randomUUID(),
      direction: 'sale',
      counterpartyId: seller.linkedCustomer.id,
      lines,
    }),
  );
  if (ageDays === 1 && recipientRole === 'buyer') {
    await disputeOrder(recipient.context, id, 'One bag was 3 jin short');
  } else if (ageDays > 0) {
    await confirmOrder(recipient.context, id);
  }
}

/** Reports the debt in whole hundreds of yuan, as far as the largest account allows. */
async function reportPayment({ seller, recipient }, ageDays) {
  const { linkedCounterpartyId: counterpartyId } = await findLink(
    seller.context,
    seller.linkedCustomer.id,
  );
  const { payableCents } = await getCounterparty(
    recipient.context,
    counterpartyId,
  );
  const { items } = await listAccounts(recipient.context, { limit: 100 });
  const account = maxBy(items, ({ balanceCents }) => balanceCents);
  const amountCents =
    Math.floor(Math.min(payableCents, account.balanceCents) / 10_000) * 10_000;
  if (amountCents <= 0) {
    return;
  }
  const { id } = await createPayment(recipient.context, {
    id: randomUUID(),
    counterpartyId,
    side: 'payable',
    amountCents,
    method: account.defaultMethod ?? 'bank',
    accountId: account.id,
  });
  if (ageDays > 0) {
    await acceptReportedPayment(seller.context, id, {});
  }
}

export function listEvents({ random, businesses, ageDays }) {
  return [
    {
      seller: businesses.supplier,
      recipientRole: 'distributor',
      hour: 1.1,
      qtyFactor: 0.15,
    },
    {
      seller: businesses.distributor,
      recipientRole: 'buyer',
      hour: 2.4,
      qtyFactor: 0.3,
    },
  ].flatMap(({ hour, ...options }) => {
    const pair = { ...options, recipient: businesses[options.recipientRole] };
    return [
      { hour, run: () => sendSale(random, pair, ageDays) },
      ageDays % PAYMENT_INTERVAL_DAYS === 0 && {
        hour: 9.2,
        run: () => reportPayment(pair, ageDays),
      },
    ].filter(Boolean);
  });
}
