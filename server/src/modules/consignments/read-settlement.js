import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { pick } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { redactPayment } from '../trades/incoming-orders.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { OPPOSITE_SIDES } from '../trades/payment-mirror.js';
import { getConfirmationStatus } from './read-consignments.js';
import { findVisibleSettlement } from './settlement-queries.js';
import { SETTLEMENT_ORDER_FIELDS } from './settlement-schemas.js';
import { createSettlementToken } from './settlement-token.js';
import { getStoredConsignment } from './transactions.js';

export async function getSettlementRow(context, id) {
  return requireRecord(
    await findVisibleSettlement(context, id),
    'settlement',
    id,
  );
}

/** Turns the stall's settlement into the view of a consignor who has not confirmed it. */
function redactForConsignor(settlement) {
  const side = OPPOSITE_SIDES[settlement.side];
  const redactPayments = payments =>
    payments.map(payment => ({ ...redactPayment(payment), side }));
  return {
    ...settlement,
    side,
    counterpartyId: null,
    payments: redactPayments(settlement.payments),
    paymentAttempts: redactPayments(settlement.paymentAttempts),
    verification: { ...settlement.verification, sequenceNumber: null },
  };
}

export function getSettlement(context, id) {
  return readSnapshot(context, async snapshot => {
    const row = await getSettlementRow(snapshot, id);
    const { businessId, consigneeBusinessId, consignmentId } = row;
    const [order, consignment] = await Promise.all([
      getVerifiedOrder({ ...snapshot, businessId }, id),
      getStoredConsignment(
        { ...snapshot, businessId: consigneeBusinessId },
        consignmentId,
      ),
    ]);
    const isOwnRow = businessId === context.businessId;
    const settlement = {
      ...pick(order, SETTLEMENT_ORDER_FIELDS),
      ...pick(order.settlement, ['settlementIndex', 'changes']),
      ...order.settlement.figures,
      consignmentId,
      consigneeNumber:
        consignment.settlements.find(candidate => candidate.id === id)
          ?.number ?? order.number,
      plate: consignment.plate,
      role:
        consigneeBusinessId === context.businessId ? 'consignee' : 'consignor',
      side: LEDGER_SIDES[order.direction],
      counterpartyName: isOwnRow
        ? order.counterparty.name
        : consignment.consigneeName,
      confirmationStatus: getConfirmationStatus(row.status, consignment),
      disputeReason: row.disputeReason,
      token: createSettlementToken(id, order.settlement),
    };
    return isOwnRow ? settlement : redactForConsignor(settlement);
  });
}
