// Consigned goods have no cost, so their losses have no value.
import { assertLossWithinLot } from '@dawnstall/domain/losses';
import { parseQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { compact, pick } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import {
  getConsignedLot,
  postConsignedMovements,
} from '../consigned-stock/service.js';
import { attachUploads } from '../uploads/service.js';
import { insertLoss } from './loss-queries.js';

function postLossMovement(transaction, loss, { lot, kind }) {
  postConsignedMovements(transaction, [
    {
      ...pick(loss, [
        'qty',
        'unit',
        'packageCount',
        'occurredAt',
        'businessDate',
      ]),
      lot,
      kind,
      sourceId: loss.id,
      lineIndex: 0,
      amountCents: 0,
    },
  ]);
}

/** Stores `loss`, which has its metadata and `unit`. A closed lot takes any loss that syncs late. */
export async function postConsignedLoss(transaction, loss) {
  const lot = await getConsignedLot(transaction, loss);
  if (!lot.isClosed) {
    assertLossWithinLot(
      parseQty(loss.qty),
      convertQty(parseQty(lot.balanceQty), lot.unit, loss.unit),
    );
  }
  await insertLoss(transaction, { ...loss, lotId: null, valueCents: 0 });
  postLossMovement(transaction, loss, { lot, kind: 'loss' });
  await attachUploads(transaction, compact([loss.photoUrl]), {
    recordType: 'consignment',
    recordId: lot.consignmentId,
    capability: 'trade',
  });
}

export async function reverseConsignedLoss(transaction, loss) {
  postLossMovement(
    transaction,
    { ...loss, ...createRecordMetadata(transaction) },
    { lot: await getConsignedLot(transaction, loss), kind: 'loss_void' },
  );
}
