import { getBusinessDate } from '../../business-time.js';
import { createPage } from '../../http/pagination.js';
import { getCurrentBusiness } from '../businesses/service.js';
import { listDebtors } from './ageing-queries.js';

function createAgeing({ counterpartyId, balanceCents, olderCents, ...debtor }) {
  // Walk-in customers have no terms: their unpaid sales are listed to collect instead.
  const isOverdue =
    !debtor.isWalkIn && debtor.overdueDays > 0 && debtor.overdueCents > 0;
  return {
    counterpartyId,
    bucketCents: [balanceCents, ...olderCents].map(
      (cents, index) => cents - (olderCents[index] ?? 0),
    ),
    overdueCents: isOverdue ? debtor.overdueCents : 0,
    overdueDays: isOverdue ? debtor.overdueDays : 0,
    oldestUnpaidDate: debtor.oldestUnpaidDate,
  };
}

export async function listAgeing(context, query) {
  const today = getBusinessDate(
    await getCurrentBusiness(context),
    context.clock.getInstant(),
  );
  const rows = await listDebtors(context, { ...query, today });
  return createPage(rows.map(createAgeing), query.limit, ageing => [
    ageing.counterpartyId,
  ]);
}
