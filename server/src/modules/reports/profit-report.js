import { PROFIT_LINES, PROFIT_SECTIONS } from '@dawnstall/domain/reports';
import { sumBy } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { readPeriods, summarizePeriods } from './aggregation.js';
import { sumProfitPostings } from './profit-queries.js';

function sumLines(rows, lines, sign = 1) {
  return sumBy(rows, row =>
    lines.includes(row.line) ? sign * row.amountCents : 0,
  );
}

/**
 * No off-inventory sale can be matched to a purchase, so both are outside profit. The estimate sets
 * one against the other, and needs a purchase: without one it would show those sales as pure profit.
 */
function sumProfit(rows) {
  const amountCents = sumLines(rows, PROFIT_LINES);
  const soldCents = sumLines(rows, ['off_inventory_sales'], -1);
  const purchasedCents = sumLines(rows, ['off_inventory_purchases'], -1);
  return {
    amountCents,
    netSalesCents: sumLines(rows, PROFIT_SECTIONS.netSales),
    unknownCostCents: soldCents + sumLines(rows, ['oversold_sales'], -1),
    estimatedProfitCents:
      purchasedCents > 0 ? amountCents + soldCents - purchasedCents : null,
  };
}

export function getProfitReport(context, query) {
  return readSnapshot(context, async snapshot => {
    const periods = await readPeriods(snapshot, query, scope =>
      sumProfitPostings(snapshot, scope),
    );
    return {
      ...summarizePeriods(periods, sumProfit),
      items: [...PROFIT_LINES, 'off_inventory_purchases'].map(key => ({
        key,
        amountCents: sumLines(periods.rows, [key]),
        previousAmountCents: sumLines(periods.previousRows, [key]),
      })),
    };
  });
}
