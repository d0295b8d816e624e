// A mirrored record has the same id in both ledgers, so the unmatched ids explain a difference.
import { addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import { groupBy, uniqBy } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { listUnmatchedSources } from './reconciliation-queries.js';
import { getSellerLedger } from './service.js';
import { sumAmounts } from './totals.js';

const COMPARISON_WINDOW_MS = 90 * DAY_MS;
const REASONS_BY_LINK_STATUS = {
  pending: 'unconfirmed_orders',
  disputed: 'disputed_orders',
};

export const DIFFERENCE_REASONS = [
  ...Object.values(REASONS_BY_LINK_STATUS),
  'seller_orders',
  'own_orders',
  'seller_payments',
  'own_payments',
  'other',
];

function getReason({ linkStatus, kinds, isSellerRecord }) {
  if (linkStatus in REASONS_BY_LINK_STATUS) {
    return REASONS_BY_LINK_STATUS[linkStatus];
  }
  if (kinds.includes('order') || kinds.includes('settlement')) {
    return isSellerRecord ? 'seller_orders' : 'own_orders';
  }
  if (kinds.includes('payment')) {
    return isSellerRecord ? 'seller_payments' : 'own_payments';
  }
  return 'other';
}

function explainDifference(differenceCents, sources) {
  const sourcesByReason = groupBy(sources, getReason);
  const differences = DIFFERENCE_REASONS.filter(
    reason => reason !== 'other' && reason in sourcesByReason,
  ).map(reason => ({
    reason,
    recordCount: uniqBy(sourcesByReason[reason], source => source.recordId)
      .length,
    amountCents: sumAmounts(sourcesByReason[reason]),
  }));
  const remainder = {
    reason: 'other',
    recordCount: 0,
    amountCents: differenceCents - sumAmounts(differences),
  };
  return [...differences, remainder].filter(
    ({ amountCents }) => amountCents !== 0,
  );
}

export function getReconciliation(context, counterpartyId) {
  return readSnapshot(context, async snapshot => {
    const { sellerSnapshot, customer } = await getSellerLedger(
      snapshot,
      counterpartyId,
    );
    const { payableCents: ownCents } = await getCounterparty(
      snapshot,
      counterpartyId,
    );
    const sellerCents = customer.receivableCents;
    if (sellerCents === ownCents) {
      return { sellerCents, ownCents, differences: [] };
    }
    const sources = await listUnmatchedSources(snapshot, {
      counterpartyId,
      sellerBusinessId: sellerSnapshot.businessId,
      sellerCounterpartyId: customer.id,
      startInstant: addMilliseconds(
        snapshot.clock.getInstant(),
        -COMPARISON_WINDOW_MS,
      ),
    });
    return {
      sellerCents,
      ownCents,
      differences: explainDifference(sellerCents - ownCents, sources),
    };
  });
}
