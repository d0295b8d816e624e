// What a confirmed settlement posts in the consignor's business, besides its debt.
import { randomUUID } from 'node:crypto';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { differenceBy } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { postLoss } from '../inventory/losses.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { postAccountEntry } from '../ledger/entries.js';
import {
  findMatchingProduct,
  upsertProductLink,
} from '../links/product-queries.js';
import { createProduct, getProduct } from '../products/service.js';
import { calculateOnHandMilli, drawStock } from '../stock/position.js';
import { loadPositions, savePositions } from '../stock/service.js';

/** A consignor who lacks the product never had it in stock, so it is created off-inventory. */
async function resolveProductId(transaction, consigneeTransaction, line) {
  const { businessId: sellerBusinessId } = consigneeTransaction;
  const { name, category } = await getProduct(
    consigneeTransaction,
    line.productId,
  );
  const product =
    (await findMatchingProduct(transaction, sellerBusinessId, {
      ...line,
      productName: name,
    })) ??
    (await createProduct(transaction, {
      id: randomUUID(),
      name,
      category,
      unit: line.unit,
      defaultPriceCents: 0,
      offInventory: true,
    }));
  await upsertProductLink(transaction, {
    sellerBusinessId,
    sellerProductId: line.productId,
    productId: product.id,
  });
  return product.id;
}

/** Returns the stall's settlement `lines` with the consignor's products. */
export async function mapLines(transaction, consigneeTransaction, lines) {
  const mappedLines = [];
  for (const line of lines) {
    mappedLines.push({
      ...line,
      productId: await resolveProductId(
        transaction,
        consigneeTransaction,
        line,
      ),
    });
  }
  return mappedLines;
}

/** The part that the stall did not sell is a loss, as far as the stock covers it. */
async function drawLot(transaction, source, lot, product) {
  const convertToMilli = qty =>
    convertQty(parseQty(qty), lot.unit, product.unit);
  const positions = await loadPositions(transaction, [product.id]);
  const position = positions.get(product.id);
  const receivedMilli = convertToMilli(lot.qty);
  const lossMilli = Math.max(
    0,
    Math.min(
      receivedMilli - convertToMilli(lot.soldQty),
      calculateOnHandMilli(position),
    ),
  );
  const metadata = createRecordMetadata(transaction);
  if (lossMilli > 0) {
    await postLoss(transaction, position, {
      id: randomUUID(),
      productId: product.id,
      qty: serializeQty(lossMilli),
      reason: 'shrinkage',
      stage: 'sale',
      ...metadata,
    });
  }
  drawStock(
    position,
    { ...source, ...metadata, kind: 'sale' },
    receivedMilli - lossMilli,
  );
  savePositions(transaction, positions);
}

/** The first settlement removes the whole truck from stock, so a later one removes nothing. */
export async function drawConsignedStock(transaction, id, settlement) {
  if (settlement.settlementIndex > 0) {
    return;
  }
  for (const [lineIndex, lot] of settlement.figures.lots.entries()) {
    const { productId } = settlement.lines[lineIndex];
    const product = await getProduct(transaction, productId);
    if (!product.offInventory) {
      await drawLot(transaction, { sourceId: id, lineIndex }, lot, product);
    }
  }
}

/**
 * Puts each new advance into the account of its method, and takes a voided one out again. It moves
 * no balance, because the settlement's debt is net of it.
 */
export async function postAdvances(
  transaction,
  id,
  { charges, settledCharges },
) {
  const listAdvances = (included, excluded, sign) =>
    differenceBy(included, excluded, charge => charge.id)
      .filter(charge => charge.kind === 'advance')
      .map(charge => ({ ...charge, amountCents: sign * charge.amountCents }));
  for (const { method, amountCents, occurredAt } of [
    ...listAdvances(charges, settledCharges, 1),
    ...listAdvances(settledCharges, charges, -1),
  ]) {
    const account = await resolvePaymentAccount(transaction, { method });
    postAccountEntry(
      transaction,
      {
        ...createRecordMetadata(transaction),
        kind: 'consignment_advance',
        sourceId: id,
        accountId: account.id,
        amountCents,
      },
      { occurredAt },
    );
  }
}
