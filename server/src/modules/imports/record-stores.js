import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { parseQty } from '@dawnstall/domain/quantity';
import { createRecordMetadata } from '../../business-time.js';
import { insertCounterparties } from '../counterparties/service.js';
import { insertProducts } from '../products/service.js';
import { postReceipt } from '../stock/receipts.js';
import { postFirstOpeningBalances } from '../trades/opening-balances.js';
import { listCounterpartyNames, listProductNames } from './queries.js';

async function createProducts(transaction, products, importId) {
  await insertProducts(transaction, products);
  await postReceipt(
    transaction,
    { id: importId, ...createRecordMetadata(transaction) },
    products
      .filter(product => parseQty(product.qty) > 0)
      .map(({ id, lineIndex, qty, costCents, origin }) => ({
        productId: id,
        lineIndex,
        qty,
        costCents,
        origin,
      })),
  );
}

async function createCounterparties(transaction, counterparties) {
  await insertCounterparties(transaction, counterparties);
  await postFirstOpeningBalances(
    transaction,
    counterparties.flatMap(counterparty =>
      Object.values(LEDGER_SIDES).map(side => ({
        counterpartyId: counterparty.id,
        side,
        amountCents: counterparty[`${side}Cents`],
      })),
    ),
  );
}

export const RECORD_STORES = {
  products: { listRecords: listProductNames, createRecords: createProducts },
  counterparties: {
    listRecords: listCounterpartyNames,
    createRecords: createCounterparties,
  },
};
