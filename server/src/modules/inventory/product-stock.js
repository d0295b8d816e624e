import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { readSnapshot } from '../../db/transactions.js';
import { createPage } from '../../http/pagination.js';
import { getProduct, getProductsById } from '../products/service.js';
import { listProductLots } from '../stock/service.js';
import * as queries from './movement-queries.js';

export async function listOpenLots(context, productId, query) {
  await getProductsById(context, [productId]);
  return listProductLots(context, productId, query);
}

/** The cursor carries the running balance, so a later page needs no sum over newer movements. */
export function listMovements(context, productId, { limit, cursor }) {
  return readSnapshot(context, async snapshot => {
    const { onHand } = await getProduct(snapshot, productId);
    const rows = await queries.listMovements(snapshot, productId, {
      limit,
      beforeId: cursor?.[0],
    });
    let balanceMilli = cursor?.[1] ?? parseQty(onHand);
    const movements = [];
    for (const row of rows) {
      movements.push({ ...row, balanceQty: serializeQty(balanceMilli) });
      balanceMilli -= parseQty(row.qty);
    }
    return createPage(movements, limit, ({ id, qty, balanceQty }) => [
      id,
      parseQty(balanceQty) - parseQty(qty),
    ]);
  });
}
