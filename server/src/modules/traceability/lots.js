import {
  calculateLotFigures,
  distributeCommission,
} from '@dawnstall/domain/consignments';
import { parseQty } from '@dawnstall/domain/quantity';
import { redactFinanceFields } from '../../authorization.js';
import { readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './lot-queries.js';
import { getLotProvenance } from './provenance.js';

async function getTraceableLot(context, id) {
  return requireRecord(await queries.findTraceableLot(context, id), 'lot', id);
}

async function calculateOwnedResults(context, lot) {
  const { revenueCents, costCents, lossCents, ...totals } =
    await queries.sumOwnedLotResults(context, lot);
  const profitCents = revenueCents - costCents - lossCents;
  return {
    ...totals,
    profit: { revenueCents, costCents, lossCents, profitCents },
  };
}

async function calculateConsignedResults(context, lot) {
  const [totals, rows] = await Promise.all([
    queries.sumConsignedSales(context, lot),
    queries.listCommissionLots(context, lot.receiptId),
  ]);
  const lots = rows.map(row => ({ ...row, ...calculateLotFigures(row) }));
  const lotIndex = lots.findIndex(({ id }) => id === lot.id);
  const { commission, lostQty, netSalesCents } = lots[lotIndex];
  return {
    ...totals,
    lostQty,
    profit: {
      revenueCents: netSalesCents,
      costCents: 0,
      lossCents: 0,
      profitCents: distributeCommission(commission, lots)[lotIndex],
    },
  };
}

export function getLotTrace(context, id) {
  return readSnapshot(context, async snapshot => {
    const lot = await getTraceableLot(snapshot, id);
    const [provenance, results] = await Promise.all([
      getLotProvenance(snapshot, lot),
      lot.isConsigned
        ? calculateConsignedResults(snapshot, lot)
        : calculateOwnedResults(snapshot, lot),
    ]);
    return {
      ...provenance,
      ...redactFinanceFields(context, results, ['profit']),
    };
  });
}

export function listLotBuyers(context, id, query) {
  return readSnapshot(context, async snapshot => {
    const lot = await getTraceableLot(snapshot, id);
    const rows = await queries.listLotBuyers(snapshot, lot, query);
    return createPage(rows, query.limit, row => [parseQty(row.qty), row.id]);
  });
}
