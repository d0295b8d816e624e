// Creates drafts from existing orders.
import { sumBy } from '@dawnstall/domain/decimal';
import { calculateLineCents } from '@dawnstall/domain/orders';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertUnitPrice, listCompatibleUnits } from '@dawnstall/domain/units';
import { omit, partition, pick } from 'es-toolkit';
import { formatAmountInput } from '../../../utils/formatNumbers';
import { adjustDeposits } from './draftDeposits';
import { createEmptyDraft } from './orderDraft';

/** Returns an unpaid draft with a new id and the content of `order`. */
export function createDraftFromOrder(order) {
  return {
    ...createEmptyDraft(),
    counterparty: { id: order.counterpartyId, ...order.counterparty },
    // The server takes a sale's origins from the lots that it draws.
    lines: order.lines.map(line =>
      order.direction === 'sale' ? omit(line, ['origin']) : line,
    ),
    deposits: order.deposits,
    discountText: formatAmountInput(order.discountCents),
    paymentMode: 'credit',
    occurredAt: order.occurredAt,
  };
}

export function createReplacementDraft(order) {
  return {
    ...createDraftFromOrder(order),
    replacedOrder: pick(order, ['counterpartyId', 'payments', 'dueCents']),
    startTracking: false,
  };
}

/** Merges the weighings into one, which the first typed digit replaces. */
function copyLine(line, product) {
  const hasPrice =
    product?.defaultPriceCents > 0 &&
    listCompatibleUnits(product.unit).includes(line.unit);
  const unitPriceCents = hasPrice
    ? convertUnitPrice(product.defaultPriceCents, product.unit, line.unit)
    : line.unitPriceCents;
  return {
    ...line,
    grossWeights: line.grossWeights?.length
      ? [serializeQty(sumBy(line.grossWeights, parseQty))]
      : undefined,
    unitPriceCents,
    lineCents: calculateLineCents({ ...line, unitPriceCents }),
  };
}

/** Repeats the goods and deposits of `order`. A sale takes the current prices of `products`. */
export function createRepeatDraft(order, products) {
  const { counterparty, lines, deposits } = createDraftFromOrder(order);
  const pricedProducts = order.direction === 'sale' ? products : [];
  return {
    ...createEmptyDraft(),
    counterparty,
    lines: lines.map(line =>
      copyLine(
        line,
        pricedProducts.find(({ id }) => id === line.productId),
      ),
    ),
    deposits,
  };
}

/** Removes the lines whose consigned lot is not among `openLots`, with their crate deposits. */
export function removeClosedLotLines(draft, { products, openLots }) {
  const [closedLines, lines] = partition(
    draft.lines,
    ({ consignedLotId }) =>
      Boolean(consignedLotId) &&
      !openLots.some(({ id }) => id === consignedLotId),
  );
  let { deposits } = draft;
  for (const previousLine of closedLines) {
    const crateTypeId = products.find(
      ({ id }) => id === previousLine.productId,
    )?.crateTypeId;
    deposits = adjustDeposits(
      { deposits },
      crateTypeId && { id: crateTypeId },
      { previousLine },
    );
  }
  return { ...draft, lines, deposits };
}

/** A line from the server names only its consigned lot, so its consignor comes from `lots`. */
export function addConsignorNames(order, lots) {
  const lines = order.lines.map(line => ({
    consignorName: lots.find(({ id }) => id === line.consignedLotId)
      ?.consignorName,
    ...line,
  }));
  return { ...order, lines };
}
