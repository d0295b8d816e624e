import { randomUUID } from 'node:crypto';
import { addDays } from '@dawnstall/domain/dates';
import {
  createCounterparty,
  updateCounterparty,
} from '../../../src/modules/counterparties/service.js';
import { createRepayment } from '../../../src/modules/repayments/create-repayment.js';
import {
  getOpenItems,
  setOpeningBalance,
} from '../../../src/modules/repayments/open-items.js';
import { createRefund } from '../../../src/modules/repayments/refunds.js';
import { runPaymentTransaction } from '../../../src/modules/trades/payment-requests.js';
import { reversePayment } from '../../../src/modules/trades/payment-status.js';

function buildTender({ id: counterpartyId }, amountCents) {
  return {
    id: randomUUID(),
    counterpartyId,
    side: 'receivable',
    method: 'wechat',
    amountCents,
  };
}

async function createOpeningBalances({ context, customers, suppliers }) {
  const today = context.clock.getInstant().slice(0, 10);
  const formerCustomer = await createCounterparty(context, {
    id: randomUUID(),
    name: 'Old Town Noodles',
    phone: '+8613900001099',
  });
  const debts = [
    [customers[1], 'receivable', 1200_00, 12],
    [formerCustomer, 'receivable', 860_00, 45],
    [suppliers[0], 'payable', 3500_00, 0],
  ];
  for (const [{ id: counterpartyId }, side, amountCents, ageDays] of debts) {
    await setOpeningBalance(context, {
      counterpartyId,
      side,
      amountCents,
      businessDate: addDays(today, -ageDays),
    });
  }
}

async function setCreditTerms({ context, customers }) {
  await updateCounterparty(context, customers[1].id, { paymentTermDays: 45 });
  await updateCounterparty(context, customers[5].id, {
    creditLimitCents: 30000_00,
    paymentTermDays: 7,
  });
}

/** The customer pays in whole hundreds, and the rest is waived. */
async function settleCustomer({ context, customers: [, customer] }) {
  const { dueCents } = await getOpenItems(context, {
    counterpartyId: customer.id,
    side: 'receivable',
  });
  const waiverCents = dueCents % 100_00;
  await createRepayment(context, {
    ...buildTender(customer, dueCents - waiverCents),
    waiverCents,
  });
}

function paySupplier({ context, suppliers }) {
  return createRepayment(context, {
    ...buildTender(suppliers[0], 3500_00),
    side: 'payable',
  });
}

async function reverseMistypedPayment({ context, customers }) {
  const { payment } = await createRepayment(
    context,
    buildTender(customers[3], 2000_00),
  );
  await runPaymentTransaction(context, payment.id, transaction =>
    reversePayment(transaction, payment.id, 'Recorded on the wrong customer'),
  );
}

async function refundPrepayment({ context }) {
  const customer = await createCounterparty(context, {
    id: randomUUID(),
    name: 'Sunrise Kindergarten',
  });
  await createRepayment(context, buildTender(customer, 2000_00));
  await createRefund(context, buildTender(customer, 500_00));
}

const OPERATIONS_BY_DAY_INDEX = {
  0: createOpeningBalances,
  6: paySupplier,
  24: settleCustomer,
  25: reverseMistypedPayment,
  27: refundPrepayment,
  29: setCreditTerms,
};

export function listEvents({ businesses, dayIndex }) {
  const runOperation = OPERATIONS_BY_DAY_INDEX[dayIndex];
  return runOperation
    ? [{ hour: 8.5, run: () => runOperation(businesses.distributor) }]
    : [];
}
