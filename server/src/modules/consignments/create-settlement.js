import { hash } from 'node:crypto';
import {
  calculateSettlementChanges,
  distributeCommission,
} from '@dawnstall/domain/consignments';
import { RuleError } from '@dawnstall/domain/errors';
import { assertAmountInRange } from '@dawnstall/domain/money';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { groupBy, pick, sumBy } from 'es-toolkit';
import { serializeCanonicalJson } from '../../canonical-json.js';
import { createIdempotently, readSnapshot } from '../../db/transactions.js';
import { listCharges } from './charge-queries.js';
import {
  calculateFigures,
  hasUnsettledFigures,
  selectSignedCharge,
} from './figures.js';
import { notifyAboutSettlement, postSettlement } from './post-settlement.js';
import { updateStatus } from './queries.js';
import { getSettlement } from './read-settlement.js';
import { createAccessKey } from './settlement-token.js';
import {
  assertStatusNotIn,
  getConsignmentForUpdate,
  getStoredConsignment,
} from './transactions.js';
import { assertSourcesUnaltered } from './verify-sources.js';

/** Lists each lot's cumulative values, with its share of the commission, multiplied by `sign`. */
function listLotValues({ lots, commission }, sign) {
  const commissionShares = distributeCommission(commission, lots);
  return lots.map((lot, index) => ({
    lot,
    qtyMilli: sign * parseQty(lot.soldQty),
    netSalesCents: sign * lot.netSalesCents,
    commissionCents: sign * commissionShares[index],
  }));
}

function calculateLines(figures, settledFigures) {
  const valuesByLot = groupBy(
    [
      ...listLotValues(figures, 1),
      ...(settledFigures ? listLotValues(settledFigures, -1) : []),
    ],
    ({ lot }) => lot.id,
  );
  return Object.values(valuesByLot).map(values => ({
    ...pick(values[0].lot, ['productId', 'unit']),
    qty: serializeQty(sumBy(values, value => value.qtyMilli)),
    netSalesCents: sumBy(values, value => value.netSalesCents),
    commissionCents: sumBy(values, value => value.commissionCents),
  }));
}

/** Returns the record of the consignment's next settlement, which counts what remains as shrinkage. */
async function buildSettlement(context, consignment) {
  assertStatusNotIn(consignment, ['voided']);
  const { settledFigures } = consignment;
  const charges = await listCharges(context, consignment);
  const figures = {
    consignmentNumber: consignment.number,
    receivedDate: consignment.businessDate,
    commission: consignment.commission,
    ...calculateFigures(consignment, true),
    charges: charges.filter(charge => !charge.voidedAt).map(selectSignedCharge),
  };
  return {
    consigneeBusinessId: consignment.businessId,
    consignmentId: consignment.id,
    settlementIndex: consignment.settlements.length,
    figures,
    changes: calculateSettlementChanges(figures.totals, settledFigures?.totals),
    lines: calculateLines(figures, settledFigures),
  };
}

function calculateFiguresHash({ consignorId }, settlement) {
  return hash('sha256', serializeCanonicalJson([consignorId, settlement]));
}

export function previewSettlement(context, consignmentId) {
  return readSnapshot(context, async snapshot => {
    const consignment = await getStoredConsignment(snapshot, consignmentId);
    const settlement = await buildSettlement(snapshot, consignment);
    return {
      ...pick(settlement, ['consignmentId', 'settlementIndex', 'changes']),
      ...settlement.figures,
      plate: consignment.plate,
      counterpartyName: consignment.consignorName,
      figuresHash: calculateFiguresHash(consignment, settlement),
    };
  });
}

async function assertSettleable(transaction, consignment, settlement, input) {
  if (input.figuresHash !== calculateFiguresHash(consignment, settlement)) {
    throw new RuleError(
      'settlement_changed',
      `consignment (${consignment.id}) has changed since figuresHash (${input.figuresHash})`,
    );
  }
  if (!hasUnsettledFigures(consignment, settlement.figures)) {
    throw new RuleError(
      'nothing_to_settle',
      `consignment (${consignment.id}) is unchanged since its last settlement`,
    );
  }
  assertAmountInRange('amountCents', Math.abs(settlement.changes.amountCents));
  await assertSourcesUnaltered(transaction, consignment);
}

async function settleConsignment(transaction, input) {
  const { id, consignmentId } = input;
  const consignment = await getConsignmentForUpdate(transaction, consignmentId);
  const settlement = await buildSettlement(transaction, consignment);
  await assertSettleable(transaction, consignment, settlement, input);
  const { number } = await postSettlement(
    transaction,
    { id, counterpartyId: consignment.consignorId },
    { ...settlement, accessKey: createAccessKey() },
  );
  updateStatus(transaction, consignmentId, {
    status: 'settled',
    closedAt: consignment.closedAt ?? transaction.now,
  });
  if (consignment.recipientBusinessId) {
    await notifyAboutSettlement(
      { ...transaction, businessId: consignment.recipientBusinessId },
      'settlement_received',
      { id, number, amountCents: settlement.changes.amountCents },
      { name: consignment.consigneeName },
    );
  }
  return getSettlement(transaction, id);
}

export function createSettlement(context, consignmentId, input) {
  const content = { ...input, consignmentId };
  return createIdempotently(context, {
    operation: 'createSettlement',
    content,
    create: transaction => settleConsignment(transaction, content),
    load: getSettlement,
  });
}
