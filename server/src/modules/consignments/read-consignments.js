import { sumBy } from '@dawnstall/domain/decimal';
import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { hasCapability } from '@dawnstall/domain/permissions';
import { omit, pick } from 'es-toolkit';
import { redactFinanceFields } from '../../authorization.js';
import { readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { findRecipient } from '../links/counterparty-queries.js';
import { getCertificateUrls } from '../traceability/shipments.js';
import { listCharges } from './charge-queries.js';
import {
  calculateFigures,
  hasUnsettledFigures,
  isReceivedLot,
} from './figures.js';
import { listMovements } from './movement-queries.js';
import * as queries from './queries.js';

const STORED_FIELDS = [
  'id',
  'number',
  'status',
  'plate',
  'commission',
  'occurredAt',
  'businessDate',
  'closedAt',
];
const FINANCE_FIELDS = [
  'commission',
  'totals',
  'unsettledCents',
  'dueCents',
  'settlements',
];

export function serializeSummary(context, consignment, details) {
  const isOwn = consignment.businessId === context.businessId;
  const figures = calculateFigures(consignment);
  const settledCents = consignment.settledFigures?.totals.amountCents ?? 0;
  const summary = {
    ...pick(consignment, STORED_FIELDS),
    ...figures,
    role: isOwn ? 'consignee' : 'consignor',
    counterpartyId: isOwn ? consignment.consignorId : null,
    counterpartyName: isOwn
      ? consignment.consignorName
      : consignment.consigneeName,
    isShared: Boolean(consignment.recipientBusinessId),
    needsSettlement:
      Boolean(consignment.closedAt) &&
      hasUnsettledFigures(consignment, figures),
    unsettledCents: figures.totals.amountCents - settledCents,
    dueCents: sumBy(consignment.settlements, ({ dueCents }) => dueCents),
    ...details,
  };
  return redactFinanceFields(context, summary, FINANCE_FIELDS);
}

/** Returns the business's own consignment `id`, or else the one that a stall shares with it. */
async function getVisibleConsignment(context, id) {
  const consignment =
    (await queries.findConsignment(context, id)) ??
    (await queries.findConsignment(context, id, 'consignor'));
  return requireRecord(consignment, 'consignment', id);
}

export function getConsignment(context, id) {
  const canViewFinance = hasCapability(context.permission, 'viewFinance');
  return readSnapshot(context, async snapshot => {
    const consignment = await getVisibleConsignment(snapshot, id);
    const isOwn = consignment.businessId === context.businessId;
    const [charges, recipient, certificateUrls] = await Promise.all([
      listCharges(snapshot, consignment),
      isOwn && findRecipient(snapshot, consignment.consignorId),
      getCertificateUrls(snapshot, id),
    ]);
    return serializeSummary(context, consignment, {
      ...certificateUrls,
      note: isOwn ? consignment.note : null,
      canShare: Boolean(recipient),
      charges: charges
        .filter(charge => canViewFinance || charge.kind !== 'advance')
        .map(charge => ({
          ...omit(charge, ['accountId']),
          accountName: isOwn ? charge.accountName : null,
        })),
      settlements: consignment.settlements.map(settlement => ({
        ...settlement,
        confirmationStatus: getConfirmationStatus(
          settlement.confirmationStatus,
          consignment,
        ),
      })),
    });
  });
}

/** Nobody can confirm the settlement of a consignment that is not shared, so it awaits nothing. */
export function getConfirmationStatus(status, { recipientBusinessId }) {
  return recipientBusinessId || status === 'confirmed' ? status : null;
}

export async function listConsignments(context, query) {
  const { items, nextCursor } = createPage(
    await queries.listConsignments(context, query),
    query.limit,
    consignment => [consignment.sequenceNumber],
  );
  return {
    items: items.map(consignment => serializeSummary(context, consignment)),
    nextCursor,
  };
}

export async function listOpenLots(context) {
  const consignments = await queries.listConsignments(context, {
    role: 'consignee',
    status: 'open',
    limit: MAX_PAGE_SIZE,
  });
  const items = consignments.toReversed().flatMap(consignment =>
    calculateFigures(consignment)
      .lots.filter(isReceivedLot)
      .map(lot => ({
        ...lot,
        ...pick(consignment, ['consignorName', 'plate', 'businessDate']),
        consignmentId: consignment.id,
        consignmentNumber: consignment.number,
      })),
  );
  return { items };
}

/** A consignor gets nothing that identifies a buyer or an order. */
export function listConsignedMovements(context, id, query) {
  return readSnapshot(context, async snapshot => {
    const consignment = await getVisibleConsignment(snapshot, id);
    const hiddenFields =
      consignment.businessId === context.businessId
        ? []
        : ['sourceId', 'order'];
    const movements = await listMovements(snapshot, consignment, query);
    return createPage(
      movements.map(movement => omit(movement, hiddenFields)),
      query.limit,
      movement => [movement.id],
    );
  });
}
