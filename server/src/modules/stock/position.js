// Valuation of one product's stock, without I/O.
import { sumBy } from '@dawnstall/domain/decimal';
import { prorateCents } from '@dawnstall/domain/money';

/**
 * @typedef {object} MovementSource What caused a movement.
 * @property {string} kind
 * @property {string} sourceId
 * @property {number} lineIndex
 * @property {string} occurredAt
 * @property {string} businessDate
 *
 * @typedef {object} Position
 * @property {string} productId
 * @property {{ id: string, origin: ?string, qtyMilli: number, valueCents: number }[]} lots Open lots, oldest first.
 * @property {{ source: MovementSource, qtyMilli: number }[]} shortages Open shortages, oldest first.
 * @property {object[]} movements Movements applied to the position and not yet stored.
 */

export function calculateOnHandMilli({ lots, shortages }) {
  return (
    sumBy(lots, lot => lot.qtyMilli) -
    sumBy(shortages, shortage => shortage.qtyMilli)
  );
}

export function addMovement(
  position,
  source,
  { lotId = null, qtyMilli, valueCents = 0 },
) {
  position.movements.push({
    ...source,
    productId: position.productId,
    lotId,
    qtyMilli,
    valueCents,
  });
}

/** Draws up to `qtyMilli` from `lots`, in order. Returns the lots used and the quantity drawn. */
export function drawFromLots(position, source, qtyMilli, lots = position.lots) {
  const drawnLots = [];
  let drawnMilli = 0;
  for (const lot of lots) {
    const lotDrawMilli = Math.min(lot.qtyMilli, qtyMilli - drawnMilli);
    if (lotDrawMilli > 0) {
      const valueCents = prorateCents(
        lot.valueCents,
        lotDrawMilli,
        lot.qtyMilli,
      );
      lot.qtyMilli -= lotDrawMilli;
      lot.valueCents -= valueCents;
      addMovement(position, source, {
        lotId: lot.id,
        qtyMilli: -lotDrawMilli,
        valueCents: -valueCents,
      });
      drawnLots.push(lot);
      drawnMilli += lotDrawMilli;
    }
  }
  return { drawnLots, drawnMilli };
}

/** Removes `qtyMilli`, opening a shortage for what the lots lack. Returns the lots used. */
export function drawStock(position, source, qtyMilli) {
  const { drawnLots, drawnMilli } = drawFromLots(position, source, qtyMilli);
  const shortageMilli = qtyMilli - drawnMilli;
  if (shortageMilli > 0) {
    position.shortages.push({ source, qtyMilli: shortageMilli });
    addMovement(position, source, { qtyMilli: -shortageMilli });
  }
  return drawnLots;
}

/** Closes shortages from the lots. The cost goes to the record and date that caused each. */
export function coverShortages(position) {
  for (const shortage of position.shortages) {
    const source = { ...shortage.source, kind: 'shortage_cover' };
    const { drawnMilli } = drawFromLots(position, source, shortage.qtyMilli);
    if (drawnMilli > 0) {
      shortage.qtyMilli -= drawnMilli;
      addMovement(position, source, { qtyMilli: drawnMilli });
    }
  }
}
