import { getBusinessDate } from '../../business-time.js';
import { createPage } from '../../http/pagination.js';
import { getCurrentBusiness } from '../businesses/service.js';
import { listDebtors, sumDebts } from './ageing-queries.js';

function calculateBucketCents({ balanceCents, olderCents }) {
  return [balanceCents, ...olderCents].map(
    (cents, index) => cents - (olderCents[index] ?? 0),
  );
}

function createAgeing({ counterpartyId, ...debtor }) {
  // Walk-in customers have no terms: their unpaid sales are listed to collect instead.
  const isOverdue =
    !debtor.isWalkIn && debtor.overdueDays > 0 && debtor.overdueCents > 0;
  return {
    counterpartyId,
    bucketCents: calculateBucketCents(debtor),
    overdueCents: isOverdue ? debtor.overdueCents : 0,
    overdueDays: isOverdue ? debtor.overdueDays : 0,
    oldestUnpaidDate: debtor.oldestUnpaidDate,
  };
}

async function getToday(context) {
  return getBusinessDate(
    await getCurrentBusiness(context),
    context.clock.getInstant(),
  );
}

export async function listAgeing(context, query) {
  const today = await getToday(context);
  const rows = await listDebtors(context, { ...query, today });
  return createPage(rows.map(createAgeing), query.limit, ageing => [
    ageing.counterpartyId,
  ]);
}

export async function getAgeingTotals(context, { side }) {
  const totals = await sumDebts(context, {
    side,
    today: await getToday(context),
  });
  return {
    bucketCents: calculateBucketCents(totals),
    overdueCents: totals.overdueCents,
    overdueCount: totals.overdueCount,
  };
}
