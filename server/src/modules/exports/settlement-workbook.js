import { MAX_BASIS_POINTS } from '@dawnstall/domain/limits';
import { pick } from 'es-toolkit';
import { getSettlement } from '../consignments/read-settlement.js';
import { createSheet, createSummarySheet, listSummaryRows } from './sheets.js';

const LOT_FIELDS = [
  'productName',
  'origin',
  'unit',
  'packageCount',
  'qty',
  'soldQty',
  'lostQty',
  'shrinkageQty',
  'averagePriceCents',
  'salesCents',
  'creditCents',
  'netSalesCents',
];
const CHARGE_FIELDS = ['occurredAt', 'chargeKind', 'method', 'amountCents'];

function describeCommission({
  kind,
  basisPoints,
  rateCents,
  unit = 'package',
}) {
  return kind === 'percentage'
    ? { commissionRate: basisPoints / MAX_BASIS_POINTS }
    : { commissionPerUnitCents: rateCents, commissionUnit: unit };
}

function getSummaryFields(settlement, businessName) {
  const { role, counterpartyName, totals, changes } = settlement;
  const isConsignee = role === 'consignee';
  return {
    settlementNumber: settlement.number,
    isAltered: settlement.isAltered || null,
    consigneeName: isConsignee ? businessName : counterpartyName,
    consignorName: isConsignee ? counterpartyName : businessName,
    ...pick(settlement, ['businessDate', 'consignmentNumber', 'plate']),
    ...describeCommission(settlement.commission),
    ...pick(totals, [
      'netSalesCents',
      'commissionCents',
      'feeCents',
      'advanceCents',
    ]),
    settledBeforeCents:
      settlement.settlementIndex > 0
        ? totals.amountCents - changes.amountCents
        : null,
    settlementCents: changes.amountCents,
    dueCents: Math.sign(changes.amountCents) * settlement.dueCents,
    hash: settlement.hash,
  };
}

export async function createSettlementWorkbook(snapshot, { params }, format) {
  const { labels, businessName } = format;
  const settlement = await getSettlement(snapshot, params.id);
  const { counterpartyName, number, lots, charges } = settlement;
  return {
    nameParts: [labels.titles.settlement, counterpartyName, number],
    sheets: [
      createSummarySheet(
        format,
        listSummaryRows(labels, getSummaryFields(settlement, businessName)),
      ),
      createSheet(labels, 'settlementLots', LOT_FIELDS, lots),
      createSheet(
        labels,
        'consignmentCharges',
        CHARGE_FIELDS,
        charges.map(charge => ({ ...charge, chargeKind: charge.kind })),
      ),
    ],
  };
}
