import { prorateCents } from '@dawnstall/domain/money';
import { MILLI_PER_UNIT, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty, listCompatibleUnits } from '@dawnstall/domain/units';
import { sumBy, uniq } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { getProduct } from '../products/service.js';
import {
  createRankedPage,
  groupByKey,
  readPeriods,
  sumBuckets,
  summarizePeriods,
} from './aggregation.js';
import { sumPricePostings } from './trade-queries.js';

/** Leaves out the rows whose unit does not convert to `unit`. */
function convertRows(rows, unit) {
  return rows
    .filter(row => listCompatibleUnits(row.unit).includes(unit))
    .map(row => ({
      ...row,
      qtyMilli: convertQty(row.qtyMilli, row.unit, unit),
    }));
}

/** The price is the average by quantity, after discounts. */
function sumPurchases(rows) {
  const amountCents = sumBy(rows, row => row.amountCents);
  const qtyMilli = sumBy(rows, row => row.qtyMilli);
  return {
    amountCents,
    qty: serializeQty(qtyMilli),
    unitPriceCents:
      qtyMilli > 0 ? prorateCents(amountCents, MILLI_PER_UNIT, qtyMilli) : null,
  };
}

export function getPriceReport(context, query) {
  const { productId } = query;
  return readSnapshot(context, async snapshot => {
    const product = await getProduct(snapshot, productId);
    const periods = await readPeriods(snapshot, query, scope =>
      sumPricePostings(snapshot, { ...scope, productId }),
    );
    // An off-inventory product can be bought by weight and by the box.
    const units = uniq(
      periods.rows.flatMap(row => listCompatibleUnits(row.unit)),
    );
    const [latestUnit = product.unit] = units;
    const unit =
      query.unit ?? (units.includes(product.unit) ? product.unit : latestUnit);
    const rows = convertRows(periods.rows, unit);
    const previousRows = convertRows(periods.previousRows, unit);
    const rowsByKey = groupByKey(rows);
    const previousRowsByKey = groupByKey(previousRows);
    const page = await createRankedPage(
      snapshot,
      [...rowsByKey].map(([key, supplierRows]) => ({
        key,
        sortValue: -sumPurchases(supplierRows).unitPriceCents,
      })),
      { ...query, groupBy: 'supplier' },
    );
    return {
      productName: product.name,
      unit,
      units,
      ...summarizePeriods({ ...periods, rows, previousRows }, sumPurchases),
      ...page,
      items: page.items.map(({ key, subject }) => ({
        key,
        subject,
        ...sumPurchases(rowsByKey.get(key)),
        previousUnitPriceCents: sumPurchases(previousRowsByKey.get(key) ?? [])
          .unitPriceCents,
        buckets: sumBuckets(periods.period, rowsByKey.get(key), sumPurchases),
      })),
    };
  });
}
