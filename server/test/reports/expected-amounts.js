// Derives what the reports should show from the records that the API lists, without the reports' code.
// An amount is `{ businessDate, cents }` with a field for each dimension.
import { sumBy } from 'es-toolkit';
import { previewSettlement } from '../support/consignments.js';
import { listAllItems } from '../support/requests.js';
import { getOrder } from '../support/trades.js';

export async function fetchRecords(business) {
  const summaries = await listAllItems(business, '/orders');
  const orders = [];
  for (const { id } of summaries.filter(
    ({ status }) => status !== 'cancelled',
  )) {
    orders.push(await getOrder(business, id));
  }
  const isLive = record => record && !record.voidedAt;
  const ledger = await listAllItems(business, '/ledger');
  return {
    orders,
    losses: (await listAllItems(business, '/losses')).filter(isLive),
    entries: ledger.map(entry => entry.financeEntry).filter(isLive),
  };
}

function listOrderAmounts(order) {
  const createAmount = (businessDate, line, cents) => ({
    businessDate,
    cents,
    product: line?.productId,
    customer: order.counterpartyId,
    supplier: order.counterpartyId,
    member: order.createdBy,
    isConsigned: Boolean(line?.consignedLotId),
  });
  return [
    ...order.lines.map(line =>
      createAmount(
        order.businessDate,
        line,
        line.lineCents - line.discountCents,
      ),
    ),
    ...order.creditNotes.flatMap(({ businessDate, lines }) =>
      lines
        .filter(credit => credit.kind !== 'crate_return')
        .map(({ lineId, amountCents }) =>
          createAmount(
            businessDate,
            order.lines.find(({ id }) => id === lineId),
            -amountCents,
          ),
        ),
    ),
  ];
}

export function listAmountsByReport({ orders, losses, entries }) {
  const listTradeAmounts = direction =>
    orders
      .filter(order => order.direction === direction)
      .flatMap(listOrderAmounts);
  return {
    sales: listTradeAmounts('sale'),
    purchases: listTradeAmounts('purchase'),
    losses: losses.map(loss => ({
      ...loss,
      product: loss.productId,
      cents: loss.valueCents,
    })),
    expenses: entries
      .filter(entry => entry.kind === 'expense')
      .map(entry => ({
        ...entry,
        businessDate: entry.date,
        cents: entry.amountCents,
      })),
  };
}

export function filterByPeriod(amounts, { startDate, endDate }) {
  return amounts.filter(
    ({ businessDate }) => businessDate >= startDate && businessDate <= endDate,
  );
}

export function sumCents(amounts) {
  return sumBy(amounts, amount => amount.cents);
}

/** Leaves out the zeros. */
export function sumCentsByKey(amounts, dimension) {
  const amountsByKey = Map.groupBy(
    amounts,
    amount => amount[dimension] ?? 'none',
  );
  return Object.fromEntries(
    [...amountsByKey]
      .map(([key, group]) => [key, sumCents(group)])
      .filter(([, cents]) => cents !== 0),
  );
}

function calculateHeldDepositCents({ direction, depositCents, creditNotes }) {
  const heldCents =
    depositCents - sumBy(creditNotes, note => note.depositCents);
  return direction === 'sale' ? heldCents : -heldCents;
}

/** What the business owns, less what it owes and what its owner put in. */
export async function fetchRetainedCents(model, { orders }) {
  const { business } = model;
  const sumList = async (path, getCents) =>
    sumBy(await listAllItems(business, path), getCents);
  const assetCents =
    (await sumList(
      '/accounts',
      account => account.balanceCents - account.openingBalanceCents,
    )) +
    (await sumList(
      '/counterparties',
      counterparty => counterparty.balanceCents,
    )) +
    (await sumList('/products', product => product.valueCents));
  const ownLots = model.products
    .flatMap(product => product.lots)
    .filter(lot => lot.id && !lot.isVoided && !lot.isCountGain);
  const contributedCents =
    sumBy(ownLots, lot => lot.costCents) -
    sumBy(
      model.counterparties,
      ({ openingBalance }) => openingBalance?.totalCents ?? 0,
    );
  const { changes } = await previewSettlement(business, model.consignment);
  const owedCents =
    sumBy(orders, calculateHeldDepositCents) +
    changes.amountCents +
    changes.commissionCents;
  return assetCents - contributedCents - owedCents;
}
