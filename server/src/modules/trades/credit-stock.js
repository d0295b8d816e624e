import { GOODS_CREDIT_KINDS } from '@dawnstall/domain/credit-notes';
import { parseQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { createRecordMetadata } from '../../business-time.js';
import { getProduct } from '../products/service.js';
import { startTrackingProducts } from '../products/tracking.js';
import { creditLot, listLotCredits, returnLineQty } from '../stock/credits.js';
import { listReceivedLots } from '../stock/receipts.js';

/** Lists the lines of `creditNote` that have one of `kinds` and name a stocked line of `order`. */
export function listStockedCredits(order, creditNote, kinds) {
  return creditNote.lines.flatMap((credit, creditIndex) => {
    const lineIndex = order.lines.findIndex(({ id }) => id === credit.lineId);
    const line = order.lines[lineIndex];
    return kinds.includes(credit.kind) && !line.offInventory
      ? { ...credit, creditIndex, line, lineIndex }
      : [];
  });
}

async function calculateReturnedMilli(transaction, { qty, line }) {
  const { unit } = await getProduct(transaction, line.productId);
  return convertQty(parseQty(qty ?? '0'), line.unit, unit);
}

/** Goods that come back as waste never re-enter stock, so their cost stays with the sale. */
export async function restockSaleReturns(transaction, sale, creditNote) {
  for (const credit of listStockedCredits(sale, creditNote, [
    'return_to_stock',
  ])) {
    await startTrackingProducts(transaction, [credit.line]);
    await returnLineQty(
      transaction,
      {
        ...createRecordMetadata(transaction),
        kind: 'sale_return',
        sourceId: sale.id,
        lineIndex: credit.lineIndex,
      },
      await calculateReturnedMilli(transaction, credit),
    );
  }
}

/** Applies to the purchase's lots each of its credits that has one of `kinds`, at most once. */
export async function creditPurchaseLots(
  transaction,
  purchase,
  kinds = GOODS_CREDIT_KINDS,
) {
  const lots = await listReceivedLots(transaction, purchase.id);
  const keptMilliByLot = new Map(lots.map(lot => [lot, parseQty(lot.qty)]));
  for (const creditNote of purchase.creditNotes) {
    const appliedCredits = await listLotCredits(transaction, creditNote.id);
    for (const credit of listStockedCredits(
      purchase,
      creditNote,
      GOODS_CREDIT_KINDS,
    )) {
      const { kind, line, creditIndex, amountCents } = credit;
      const lot = lots.find(({ lineIndex }) => lineIndex === credit.lineIndex);
      const returnedMilli = await calculateReturnedMilli(transaction, credit);
      const keptMilli = keptMilliByLot.get(lot) - returnedMilli;
      keptMilliByLot.set(lot, keptMilli);
      if (
        !kinds.includes(kind) ||
        appliedCredits.some(({ lineIndex }) => lineIndex === creditIndex)
      ) {
        continue;
      }
      if (returnedMilli > 0) {
        await startTrackingProducts(transaction, [line]);
      }
      await creditLot(
        transaction,
        {
          ...createRecordMetadata(transaction),
          sourceId: creditNote.id,
          lineIndex: creditIndex,
        },
        { lot, amountCents, returnedMilli, keptMilli },
      );
    }
  }
}
