import { sumBy } from '@dawnstall/domain/decimal';
import { groupBy } from 'es-toolkit';
import { shareResult } from '../shareResult';
import { calculateAddedDebtCents, listPendingOrders } from './orders';
import { appendPendingRecords } from './records';

const NO_BALANCE = {
  isWalkIn: false,
  receivableCents: 0,
  payableCents: 0,
  balanceCents: 0,
};

function addReceivable(counterparty, orders) {
  const addedCents = sumBy(orders, calculateAddedDebtCents);
  return {
    ...counterparty,
    receivableCents: counterparty.receivableCents + addedCents,
    balanceCents: counterparty.balanceCents + addedCents,
  };
}

export const applyQueueToCounterparties = shareResult(
  (counterparties, items) => {
    const ordersById = groupBy(
      listPendingOrders(items),
      order => order.counterpartyId,
    );
    return appendPendingRecords(counterparties, items, {
      type: 'counterparty',
      defaults: NO_BALANCE,
    }).map(counterparty =>
      ordersById[counterparty.id]
        ? addReceivable(counterparty, ordersById[counterparty.id])
        : counterparty,
    );
  },
);
