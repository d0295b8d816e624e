// Moves the consigned lots that a sale's lines name. A sale without one runs no query here.
import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { prorateCents } from '@dawnstall/domain/money';
import { parseQty } from '@dawnstall/domain/quantity';
import {
  getConsignedLot,
  postConsignedMovements,
} from '../consigned-stock/service.js';

/** Resolves to the consigned lot of each of the order's lines, by index, or to null for none. */
export function listConsignedLots(transaction, { direction, lines }) {
  return Promise.all(
    lines.map(async line => {
      if (!line.consignedLotId) {
        return null;
      }
      if (direction !== 'sale') {
        throw new RuleError(
          'consigned_lot_mismatch',
          `direction (${direction}) takes no consignedLotId`,
        );
      }
      return getConsignedLot(transaction, line);
    }),
  );
}

/** A cancellation takes the sale's business date, because reports omit a cancelled sale there. */
export function moveConsignedLines(
  transaction,
  { id, lines, occurredAt, cancelledAt, businessDate },
  lots,
) {
  const movements = lines.flatMap((line, lineIndex) =>
    lots[lineIndex]
      ? {
          lot: lots[lineIndex],
          kind: cancelledAt ? 'sale_cancellation' : 'sale',
          sourceId: id,
          lineIndex,
          qty: line.qty,
          unit: line.unit,
          packageCount: line.packageCount || null,
          amountCents: line.lineCents - line.discountCents,
          occurredAt: cancelledAt ?? occurredAt,
          businessDate,
        }
      : [],
  );
  postConsignedMovements(transaction, movements);
}

/** Rounding the running total makes the returns of a whole line give back all its packages. */
function countReturnedPackages(sale, line, credit) {
  if (credit.kind !== 'return_to_stock' || !line.packageCount) {
    return null;
  }
  const returns = sale.creditNotes
    .flatMap(creditNote => creditNote.lines)
    .filter(({ kind, lineId }) => kind === credit.kind && lineId === line.id);
  const countPackages = returnCount =>
    prorateCents(
      line.packageCount,
      sumBy(returns.slice(0, returnCount), ({ qty }) => parseQty(qty)),
      parseQty(line.qty),
    );
  const returnIndex = returns.indexOf(credit);
  return countPackages(returnIndex + 1) - countPackages(returnIndex);
}

/** Applies the sale's newest credit note. A waiver names no line, so the stall bears it. */
export async function creditConsignedLines(transaction, sale) {
  const lots = await listConsignedLots(transaction, sale);
  const { lines: credits, occurredAt, businessDate } = sale.creditNotes.at(-1);
  const movements = credits.flatMap(credit => {
    const lineIndex = sale.lines.findIndex(({ id }) => id === credit.lineId);
    const line = sale.lines[lineIndex];
    return lots[lineIndex]
      ? {
          lot: lots[lineIndex],
          kind: credit.kind,
          sourceId: sale.id,
          lineIndex,
          qty: credit.qty ?? '0',
          unit: line.unit,
          packageCount: countReturnedPackages(sale, line, credit),
          amountCents: credit.amountCents,
          occurredAt,
          businessDate,
        }
      : [];
  });
  postConsignedMovements(transaction, movements);
}
