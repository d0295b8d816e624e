import { isEqual, keyBy, pick } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { createPage } from '../../http/pagination.js';
import { listMembersByUserIds } from '../businesses/queries.js';
import { listRecordRevisions } from '../hash-chain/queries.js';
import { readSignedPayload } from '../hash-chain/signed-payload.js';
import { getOrderWithLines } from '../orders/service.js';

/** Lists the payments that differ between two states, which tells what any action did to them. */
function listChangedPayments(record, previousRecord) {
  const previousPayments = keyBy(
    previousRecord?.payments ?? [],
    payment => payment.id,
  );
  return record.payments
    .filter(payment => !isEqual(payment, previousPayments[payment.id]))
    .map(({ id, method, amountCents, allocatedCents }) => ({
      id,
      method,
      amountCents:
        Math.abs(
          allocatedCents - (previousPayments[id]?.allocatedCents ?? 0),
        ) || amountCents,
    }));
}

/** Credit notes are append-only, so the new ones follow those of `previousRecord`. */
function listAddedCredits({ creditNotes = [] }, previousRecord) {
  return creditNotes
    .slice(previousRecord?.creditNotes?.length ?? 0)
    .flatMap(creditNote => creditNote.lines)
    .map(line => pick(line, ['kind', 'amountCents']));
}

function createChange(payload, { previousPayload, membersByUserId }) {
  const member = membersByUserId[payload.userId];
  // An unsigned predecessor (null) gives nothing to compare with, so no differences are listed.
  const previousRecord =
    previousPayload === null ? payload.record : previousPayload?.record;
  return {
    action: payload.action,
    recordedAt: payload.recordedAt,
    userId: payload.userId ?? null,
    member: member ? pick(member, ['name', 'permission']) : null,
    totalCents: payload.record.totalCents,
    payments: listChangedPayments(payload.record, previousRecord),
    credits: listAddedCredits(payload.record, previousRecord),
  };
}

/** Lists an order's revisions, newest first. Only signed payloads are reported. */
export function listOrderHistory(context, orderId, { limit, cursor }) {
  return readSnapshot(context, async snapshot => {
    const { kind } = await getOrderWithLines(snapshot, orderId);
    const revisions = await listRecordRevisions(snapshot, {
      recordType: kind,
      recordId: orderId,
      endSequenceNumber: cursor?.[0],
      limit: limit + 1,
    });
    const payloads = revisions.map(revision =>
      readSignedPayload(snapshot, revision),
    );
    const members = await listMembersByUserIds(
      snapshot,
      payloads.map(payload => payload?.userId),
    );
    const membersByUserId = keyBy(members, member => member.userId);
    const entries = revisions.map(({ sequenceNumber, hash }, index) => ({
      sequenceNumber,
      hash,
      change:
        payloads[index] &&
        createChange(payloads[index], {
          previousPayload: payloads[index + 1],
          membersByUserId,
        }),
    }));
    return createPage(entries, limit, entry => [entry.sequenceNumber]);
  });
}
