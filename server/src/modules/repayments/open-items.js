import { MAX_LISTED_OPEN_ORDERS } from '@dawnstall/domain/credit';
import { sumBy } from '@dawnstall/domain/decimal';
import { readSnapshot, runBusinessTransaction } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { findOpeningBalance } from '../payments/service.js';
import { sumOpenItems } from '../trades/open-item-queries.js';
import { postOpeningBalance } from '../trades/opening-balances.js';
import { filterRefundablePrepayments } from '../trades/post-refunds.js';
import { listPrepayments } from '../trades/prepayments.js';
import { listOpenOrderItems } from './queries.js';

/** Lists what the party owes, the opening balance first. Only an order has a `number`. */
export async function listOpenItems(context, party, maxOrderCount = null) {
  const [openingBalance, orders] = await Promise.all([
    findOpeningBalance(context, party),
    listOpenOrderItems(context, party, maxOrderCount),
  ]);
  return openingBalance?.dueCents > 0 ? [openingBalance, ...orders] : orders;
}

export function getOpenItems(context, party) {
  return readSnapshot(context, async snapshot => {
    await getCounterparty(snapshot, party.counterpartyId);
    const [items, { dueCents }, openingBalance, prepayments] =
      await Promise.all([
        listOpenItems(snapshot, party, MAX_LISTED_OPEN_ORDERS),
        sumOpenItems(snapshot, party),
        findOpeningBalance(snapshot, party),
        listPrepayments(snapshot, party),
      ]);
    const getUnallocatedCents = payment => payment.unallocatedCents;
    return {
      items,
      dueCents,
      openingBalance: openingBalance ?? null,
      prepaymentCents: sumBy(prepayments, getUnallocatedCents),
      refundableCents: sumBy(
        await filterRefundablePrepayments(snapshot, party, prepayments),
        getUnallocatedCents,
      ),
    };
  });
}

export function setOpeningBalance(context, input) {
  return runBusinessTransaction(context, async transaction => {
    await postOpeningBalance(transaction, input);
    return getCounterparty(transaction, input.counterpartyId);
  });
}
