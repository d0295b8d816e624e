// The products and advances that a confirmed settlement posts in the consignor's business.
import { randomUUID } from 'node:crypto';
import { differenceBy } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { postAccountEntry } from '../ledger/entries.js';
import {
  findMatchingProduct,
  upsertProductLink,
} from '../links/product-queries.js';
import { createProduct, getProduct } from '../products/service.js';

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
