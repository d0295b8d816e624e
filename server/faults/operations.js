// What a client does. Each write states its `effects`: the sum that it must add to an entry table
// under one business and source id. A client is `{ deployment, business, random }`.
import { randomUUID } from 'node:crypto';
import { getToday } from '../test/support/finance.js';
import { buildLine } from '../test/support/trades.js';

const RECENT_SALE_COUNT = 10;
const MAX_QUEUE_LENGTH = 8;
/** How often a user gives up after the first failure of a write that has no queue. */
const ABANDON_PROBABILITY = 0.3;

export function buildEffects(business, sourceId, amountsByTable) {
  return Object.entries(amountsByTable).map(([table, amount]) => ({
    key: `${table}/${business.id}/${sourceId}`,
    amount,
  }));
}

/** The linked buyer has the payment at the latest when it has confirmed every sale. */
function buildPaymentEffects(business, { buyer }, { id, amountCents }) {
  return [
    ...buildEffects(business, id, {
      counterparty: -amountCents,
      account: amountCents,
    }),
    ...(buyer ? buildEffects(buyer, id, { counterparty: -amountCents }) : []),
  ];
}

function getOutcome(response) {
  if (!response) {
    return 'unacknowledged';
  }
  return response.status < 400 ? 'acknowledged' : 'refused';
}

/** Sends and records a write. Returns true if the server acknowledged it. */
export async function sendWrite(
  { deployment, business },
  { name, path, body, effects, isAbandoned },
) {
  const { transport, writes, countEvent } = deployment;
  const request = { path, body, headers: business.headers };
  const response = await (isAbandoned
    ? transport.sendOnce(request)
    : transport.sendUntilAnswered(request));
  const outcome = getOutcome(response);
  const errorCode = outcome === 'refused' ? response.body.code : null;
  writes.push({ name, id: body.id ?? path, outcome, errorCode, effects });
  countEvent(`${outcome}: ${name}`);
  return outcome === 'acknowledged';
}

function buildTender({ random }, maxCents) {
  return {
    amountCents: random.pickInteger(1, maxCents),
    method: random.pickItem(['cash', 'wechat']),
  };
}

function buildPayment(client, maxCents) {
  return { id: randomUUID(), ...buildTender(client, maxCents) };
}

function pickRecentSale({ business, random }) {
  return random.pickItem(business.sales.slice(-RECENT_SALE_COUNT));
}

export async function issueSale(
  client,
  customer = client.random.pickItem(client.business.customers),
) {
  const { business, random } = client;
  const id = randomUUID();
  const qty = random.pickInteger(1, 50);
  const unitPriceCents = random.pickInteger(100, 900);
  const totalCents = qty * unitPriceCents;
  const product = random.pickItem(business.products);
  const payments =
    random.getFraction() < 0.3 ? [buildTender(client, totalCents)] : [];
  const isAcknowledged = await sendWrite(client, {
    name: 'sale',
    path: '/orders',
    body: {
      id,
      direction: 'sale',
      counterpartyId: customer.id,
      lines: [buildLine(product, { qty: String(qty), unitPriceCents })],
      payments,
    },
    effects: [
      ...buildEffects(business, id, { counterparty: totalCents, stock: -qty }),
      ...payments.flatMap(payment =>
        buildPaymentEffects(business, customer, {
          ...payment,
          id: `${id}/payment`,
        }),
      ),
    ],
  });
  if (isAcknowledged) {
    const sale = { id, qty, totalCents, customer };
    business.sales.push(sale);
    customer.buyer?.incomingSales.push(sale);
  }
}

function recordLoss(client) {
  const { business, random } = client;
  const id = randomUUID();
  const qty = random.pickInteger(1, 5);
  const productId = random.pickItem(business.products).id;
  return sendWrite(client, {
    name: 'loss',
    path: '/losses',
    body: { id, productId, qty: String(qty), reason: 'spoilage' },
    effects: buildEffects(business, id, { stock: -qty }),
  });
}

function recordExpense(client) {
  const { business, random } = client;
  const id = randomUUID();
  const amountCents = random.pickInteger(100, 5000);
  return sendWrite(client, {
    name: 'expense',
    path: '/finance-entries',
    body: {
      id,
      kind: 'expense',
      amountCents,
      date: getToday(business),
      fromAccountId: business.cashAccountId,
    },
    effects: buildEffects(business, id, { account: -amountCents }),
  });
}

function sendPayment(client, { name, path, customer, body }) {
  return sendWrite(client, {
    name,
    path,
    body,
    effects: buildPaymentEffects(client.business, customer, body),
    isAbandoned: client.random.getFraction() < ABANDON_PROBABILITY,
  });
}

function paySale(client) {
  const { id, totalCents, customer } = pickRecentSale(client);
  return sendPayment(client, {
    name: 'payment',
    path: `/orders/${id}/payments`,
    customer,
    body: buildPayment(client, Math.ceil(totalCents / 2)),
  });
}

function recordRepayment(client) {
  const customer = client.random.pickItem(client.business.customers);
  return sendPayment(client, {
    name: 'repayment',
    path: `/counterparties/${customer.id}/repayments`,
    customer,
    body: { ...buildPayment(client, 90_000), side: 'receivable' },
  });
}

/** Runs in the background, because a provider timeout takes 8 seconds. */
function startCollection(client) {
  const { deployment, business } = client;
  const sale = pickRecentSale(client);
  const payment = buildPayment(client, Math.ceil(sale.totalCents / 2));
  const { id, amountCents } = payment;
  deployment.backgroundTasks.push(
    sendWrite(client, {
      name: 'collection',
      path: '/collections',
      body: { id, orderId: sale.id, channel: 'bank', amountCents },
      effects: buildPaymentEffects(business, sale.customer, payment),
      isAbandoned: client.random.getFraction() < ABANDON_PROBABILITY,
    }),
  );
}

/** Confirms the oldest incoming sale. A business without one sells instead. */
export function confirmIncomingSale(client) {
  const sale = client.business.incomingSales.shift();
  if (!sale) {
    return issueSale(client);
  }
  return sendWrite(client, {
    name: 'confirmation',
    path: `/orders/${sale.id}/confirm`,
    body: {},
    effects: buildEffects(client.business, sale.id, {
      counterparty: sale.totalCents,
      stock: sale.qty,
    }),
  });
}

const QUEUED_OPERATIONS = [
  issueSale,
  issueSale,
  issueSale,
  recordLoss,
  recordExpense,
];
const ONLINE_OPERATIONS = [
  issueSale,
  paySale,
  recordRepayment,
  startCollection,
  confirmIncomingSale,
];

/** Yields a client's operations: single online ones, and the queue of an offline period. */
export function* generateOperations(random) {
  for (;;) {
    const queueLength =
      random.getFraction() < 0.15 ? random.pickInteger(1, MAX_QUEUE_LENGTH) : 0;
    for (let index = 0; index < queueLength; index += 1) {
      yield random.pickItem(QUEUED_OPERATIONS);
    }
    yield random.pickItem(ONLINE_OPERATIONS);
  }
}
