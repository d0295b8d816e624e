import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import {
  assertLossWithinLot,
  calculateLossCents,
  DEFAULT_LOSS_STAGE,
} from '@dawnstall/domain/losses';
import {
  parseQty,
  parseTypedQty,
  serializeQty,
} from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { createProductReference } from '../../../components/consignments/consignedProducts';
import {
  createFieldSchema,
  createTextSchema,
  packageCountSchema,
  requirePositive,
  selectionSchema,
} from '../../../components/forms/schemas';
import { trimDecimal } from '../../../utils/formatNumbers';

export function createEmptyLossValues({ productId = null, today }) {
  return {
    productId,
    qty: '',
    packageCount: '',
    reason: 'spoilage',
    stage: DEFAULT_LOSS_STAGE,
    lot: null,
    images: [],
    note: '',
    date: today,
  };
}

export function createQueuedLossValues({ body, labels, images, businessDate }) {
  return {
    ...pick(body, ['reason', 'stage']),
    productId: body.consignedLotId ?? body.productId,
    packageCount: String(body.packageCount ?? ''),
    qty: trimDecimal(body.qty),
    lot: labels.lot,
    images,
    note: body.note ?? '',
    date: businessDate,
  };
}

/** Returns the typed loss's `qty` and `valueCents`. Throws when the product or lot has less. */
export function parseLossQty(qtyText, product, lot) {
  const qtyMilli = requirePositive(parseTypedQty(qtyText, product.unit));
  if (product.consignedLot) {
    const { remainingQty, unit } = product.consignedLot;
    assertLossWithinLot(
      convertQty(qtyMilli, product.unit, unit),
      parseQty(remainingQty),
    );
    return { qty: serializeQty(qtyMilli) };
  }
  const valueCents = calculateLossCents(qtyMilli, {
    onHandMilli: parseQty(product.onHand),
    valueCents: product.valueCents ?? 0,
  });
  if (lot) {
    assertLossWithinLot(qtyMilli, parseQty(lot.remainingQty));
  }
  return {
    qty: serializeQty(qtyMilli),
    valueCents: product.valueCents === undefined ? undefined : valueCents,
  };
}

export function createLossSchema(product, lot) {
  return z.looseObject({
    productId: z.preprocess(() => product?.id, selectionSchema),
    qty: createFieldSchema(
      text => product && parseLossQty(text, product, lot).qty,
    ),
    packageCount: packageCountSchema,
    note: createTextSchema({
      maxLength: MAX_NOTE_LENGTH,
      emptyValue: undefined,
    }),
  });
}

/** Builds the argument of `submitRecord` from the parsed form values. */
export function buildLossRequest(values, { id, product, occurredAt }) {
  const { lot, images } = values;
  const { productId, consignedLotId, consignorName } =
    createProductReference(product);
  return {
    type: 'loss',
    body: {
      id,
      productId,
      consignedLotId,
      ...pick(values, ['qty', 'packageCount', 'reason', 'stage', 'note']),
      lotId: lot?.id,
      occurredAt,
    },
    labels: {
      productName: product.name,
      consignorName,
      category: product.category,
      unit: product.unit,
      valueCents: parseLossQty(values.qty, product).valueCents,
      lot: lot && pick(lot, ['id', 'receivedAt', 'remainingQty']),
    },
    dependencyIds: [productId],
    images,
  };
}
