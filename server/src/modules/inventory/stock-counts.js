import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { DEFAULT_LOSS_STAGE } from '@dawnstall/domain/losses';
import { assertAmountInRange } from '@dawnstall/domain/money';
import { parseTypedQty, serializeQty } from '@dawnstall/domain/quantity';
import { omit } from 'es-toolkit';
import { redactFinanceFields } from '../../authorization.js';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { getProductsById } from '../products/service.js';
import { calculateOnHandMilli } from '../stock/position.js';
import {
  calculateLatestCostCents,
  loadPositions,
  receiveLots,
  savePositions,
} from '../stock/service.js';
import * as queries from './count-queries.js';
import { postLoss } from './losses.js';

function serializeRow(context, row) {
  return redactFinanceFields(context, omit(row, ['sequenceNumber']), [
    'differenceCents',
  ]);
}

export async function getStockCount(context, id) {
  const row = requireRecord(
    await queries.findStockCountById(context, id),
    'stockCount',
    id,
  );
  const lines = await queries.listStockCountLines(context, id);
  return {
    ...serializeRow(context, row),
    lines: lines.map(line => serializeRow(context, line)),
  };
}

export async function listStockCounts(context, query) {
  const rows = await queries.listStockCounts(context, query);
  const page = createPage(rows, query.limit, row => [row.sequenceNumber]);
  return { ...page, items: page.items.map(row => serializeRow(context, row)) };
}

function compareWithStock({ countedQty, expectedQty }, product, position) {
  const onHandMilli = calculateOnHandMilli(position);
  const onHand = serializeQty(onHandMilli);
  const details = { productId: product.id, name: product.name };
  if (product.offInventory) {
    throw new RuleError(
      'count_off_inventory',
      `product (${product.id}) is off-inventory`,
      details,
    );
  }
  if (expectedQty !== undefined && expectedQty !== onHand) {
    throw new RuleError(
      'stock_changed',
      `expectedQty (${expectedQty}) of product (${product.id}) differs from onHand (${onHand})`,
      details,
    );
  }
  return {
    productId: product.id,
    unit: product.unit,
    expectedQty: onHand,
    countedQty,
    differenceMilli: parseTypedQty(countedQty, product.unit) - onHandMilli,
  };
}

async function postShrinkage(transaction, stockCount, line, position) {
  const lossId = randomUUID();
  const lossCents = await postLoss(transaction, position, {
    ...stockCount,
    id: lossId,
    stockCountId: stockCount.id,
    productId: line.productId,
    qty: serializeQty(-line.differenceMilli),
    reason: 'shrinkage',
    stage: DEFAULT_LOSS_STAGE,
  });
  return { ...line, lossId, differenceCents: -lossCents };
}

async function postGain(transaction, stockCount, line) {
  const { productId, lineIndex, differenceMilli } = line;
  const costCents = await calculateLatestCostCents(
    transaction,
    productId,
    differenceMilli,
  );
  assertAmountInRange('costCents', costCents);
  const lot = {
    ...stockCount,
    id: randomUUID(),
    kind: 'count_gain',
    sourceId: stockCount.id,
    lineIndex,
    productId,
    qty: serializeQty(differenceMilli),
    costCents,
  };
  await receiveLots(transaction, [lot]);
  return { ...line, lotId: lot.id, differenceCents: costCents };
}

function postDifference(transaction, stockCount, line, position) {
  if (line.differenceMilli === 0) {
    return { ...line, differenceCents: 0 };
  }
  return line.differenceMilli < 0
    ? postShrinkage(transaction, stockCount, line, position)
    : postGain(transaction, stockCount, line);
}

async function postStockCount(transaction, input) {
  const productIds = input.lines.map(line => line.productId);
  const productsById = await getProductsById(transaction, productIds);
  const positions = await loadPositions(transaction, productIds);
  const lines = input.lines.map((line, lineIndex) => ({
    ...compareWithStock(
      line,
      productsById.get(line.productId),
      positions.get(line.productId),
    ),
    lineIndex,
  }));
  const stockCount = { id: input.id, ...createRecordMetadata(transaction) };
  await queries.insertStockCount(transaction, stockCount);
  // Each line has a product of its own, so the lines do not affect each other.
  const postedLines = await Promise.all(
    lines.map(line =>
      postDifference(
        transaction,
        stockCount,
        line,
        positions.get(line.productId),
      ),
    ),
  );
  savePositions(transaction, positions);
  await queries.insertStockCountLines(transaction, input.id, postedLines);
  return getStockCount(transaction, input.id);
}

/** Sets each product's `onHand` to its counted quantity, by a shrinkage loss or a gain. */
export function createStockCount(context, input) {
  return createIdempotently(context, {
    operation: 'createStockCount',
    // expectedQty is a precondition: after a lost response, the retry sees the counted stock.
    content: {
      ...input,
      lines: input.lines.map(line => omit(line, ['expectedQty'])),
    },
    create: transaction => postStockCount(transaction, input),
    load: getStockCount,
  });
}
