import { v4 as createUuid } from 'uuid';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { getLineProduct, replaceLine } from '../editor/LineEditor';
import { LineKeypadSheet } from '../editor/LineKeypadSheet';
import { createEmptyDraft, NO_SUPPLIER } from '../editor/orderDraft';

/**
 * A line's `unconfirmedField` is the keypad field that the appointment cannot supply: a purchase's
 * price, or one product's part of a mixed load. Editing the line removes it.
 */
export function createAppointmentDraft({
  appointmentId,
  origin,
  lines,
  isOwnStock,
}) {
  const ownStockField = lines.length > 1 ? 'qty' : undefined;
  return {
    ...createEmptyDraft(),
    appointmentId,
    counterparty: isOwnStock ? NO_SUPPLIER : null,
    lines: lines.map(line => ({
      ...line,
      id: createUuid(),
      origin,
      unitPriceCents: 0,
      lineCents: 0,
      unconfirmedField: isOwnStock ? ownStockField : 'price',
    })),
  };
}

/** Opens the keypad of each unconfirmed line in turn, until the user dismisses one. */
export async function confirmLines({ draft, updateDraft }, products) {
  const productsById = new Map(products.map(product => [product.id, product]));
  for (const initialLine of draft.lines.filter(line => line.unconfirmedField)) {
    const line = await openOverlay(LineKeypadSheet, {
      direction: 'purchase',
      counterparty: draft.counterparty,
      product: getLineProduct(productsById, initialLine),
      initialLine,
    });
    if (line === undefined) {
      return;
    }
    updateDraft(current => ({
      lines: replaceLine(current.lines, { previousLine: initialLine, line }),
    }));
  }
}
