// After a count, an account's balance is the counted cash plus only what has moved since.
import { calculateDifferenceCents } from '@dawnstall/domain/day-closes';
import {
  findFollowingClose,
  insertLateEntry,
  markAccountCounted,
} from './cash-count-queries.js';
import { postAccountEntry } from './queries.js';

export { findFollowingClose };

export async function postCashCount(transaction, dayClose) {
  const amountCents = calculateDifferenceCents(dayClose);
  if (amountCents !== 0) {
    await postAccountEntry(transaction, {
      ...dayClose,
      kind: 'cash_difference',
      sourceId: dayClose.id,
      amountCents,
    });
  }
  await markAccountCounted(
    transaction,
    dayClose.accountId,
    dayClose.occurredAt,
  );
}

/** Posts the reverse of `entry` against the close, if any, whose count already included its cash. */
export async function offsetLateEntry(transaction, entry, timing) {
  const dayClose = await findFollowingClose(
    transaction,
    entry.accountId,
    timing,
  );
  if (!dayClose) {
    return;
  }
  await insertLateEntry(transaction, dayClose.id, entry);
  await postAccountEntry(transaction, {
    accountId: entry.accountId,
    kind: 'cash_offset',
    sourceId: dayClose.id,
    amountCents: -entry.amountCents,
    occurredAt: transaction.now,
    businessDate: dayClose.businessDate,
  });
}
