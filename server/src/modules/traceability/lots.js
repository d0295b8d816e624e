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

export function getLotTrace(context, id) {
  return readSnapshot(context, async snapshot => {
    const lot = await getTraceableLot(snapshot, id);
    const [provenance, { revenueCents, costCents, lossCents, ...totals }] =
      await Promise.all([
        getLotProvenance(snapshot, lot),
        queries.sumOwnedLotResults(snapshot, lot),
      ]);
    const profit = {
      revenueCents,
      costCents,
      lossCents,
      profitCents: revenueCents - costCents - lossCents,
    };
    return redactFinanceFields(context, { ...provenance, ...totals, profit }, [
      'profit',
    ]);
  });
}

export function listLotBuyers(context, id, query) {
  return readSnapshot(context, async snapshot => {
    const lot = await getTraceableLot(snapshot, id);
    const rows = await queries.listLotBuyers(snapshot, lot, query);
    return createPage(rows, query.limit, row => [parseQty(row.qty), row.id]);
  });
}
