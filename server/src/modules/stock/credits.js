// The stock movements of credit notes.
import { prorateCents } from '@dawnstall/domain/money';
import { partition } from 'es-toolkit';
import { addMovement } from './position.js';
import { listNetMovements } from './queries.js';
import { insertLotCredit } from './receipt-queries.js';
import { removeLotQty } from './receipts.js';
import { loadPositions, returnDraws, savePositions } from './service.js';

export { listLotCredits } from './receipt-queries.js';

/**
 * Undoes `qtyMilli` of what the line of `source` drew: its open shortage first, then its lots from
 * the last one drawn, each at the cost at which it was drawn.
 */
export async function returnLineQty(transaction, source, qtyMilli) {
  const draws = await listNetMovements(transaction, source.sourceId);
  const [shortages, lotDraws] = partition(
    draws.filter(draw => draw.lineIndex === source.lineIndex),
    draw => draw.lotId === null,
  );
  const returnedDraws = [];
  let remainingMilli = qtyMilli;
  for (const draw of [...shortages, ...lotDraws.toReversed()]) {
    const returnedMilli = Math.min(remainingMilli, -draw.qtyMilli);
    if (returnedMilli > 0) {
      returnedDraws.push({
        ...draw,
        qtyMilli: -returnedMilli,
        valueCents: -prorateCents(
          -draw.valueCents,
          returnedMilli,
          -draw.qtyMilli,
        ),
      });
      remainingMilli -= returnedMilli;
    }
  }
  await returnDraws(transaction, source, returnedDraws);
}

/** Lowers the lot's value by the share of an allowance on `keptMilli` that is still in the lot. */
function revalueLot(position, source, { lot, amountCents, keptMilli }) {
  const openLot = position.lots.find(({ id }) => id === lot.id);
  if (!openLot) {
    return;
  }
  const { qtyMilli, valueCents } = openLot;
  const shareCents = prorateCents(
    amountCents,
    qtyMilli,
    Math.max(keptMilli, qtyMilli),
  );
  addMovement(
    position,
    { ...source, kind: 'revaluation' },
    {
      lotId: lot.id,
      qtyMilli: 0,
      valueCents: -Math.min(shareCents, valueCents),
    },
  );
}

/**
 * Applies a supplier's credit of `amountCents` to `lot`: a return of `returnedMilli`, or else an
 * allowance. The difference between the credit and the value removed is a cost adjustment.
 */
export async function creditLot(transaction, source, credit) {
  const { lot, amountCents, returnedMilli } = credit;
  const positions = await loadPositions(transaction, [lot.productId]);
  const position = positions.get(lot.productId);
  if (returnedMilli > 0) {
    removeLotQty(
      position,
      { ...source, kind: 'purchase_return' },
      lot.id,
      returnedMilli,
    );
  } else {
    revalueLot(position, source, credit);
  }
  savePositions(transaction, positions);
  insertLotCredit(transaction, { ...source, lotId: lot.id, amountCents });
}
