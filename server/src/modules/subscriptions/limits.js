import { TZDate } from '@date-fns/tz';
import {
  FREE_MEMBER_LIMIT,
  FREE_MONTHLY_ORDER_LIMIT,
  getPlanTier,
} from '@dawnstall/domain/plans';
import { ApiError } from '../../errors.js';
import { countIssuedOrders, countMembers } from './queries.js';

/** Returns the calendar month of `now` in the business's time zone. The day cutoff does not apply. */
function getCalendarMonth({ business: { timeZone }, now }) {
  const localTime = new TZDate(now, timeZone);
  const [year, monthIndex] = [localTime.getFullYear(), localTime.getMonth()];
  const startMs = new TZDate(year, monthIndex, 1, timeZone).getTime();
  return {
    startInstant: new Date(startMs).toISOString(),
    nextStartDate: new Date(Date.UTC(year, monthIndex + 1))
      .toISOString()
      .slice(0, 10),
  };
}

function countMonthlyOrders(context) {
  return countIssuedOrders(context, getCalendarMonth(context).startInstant);
}

export async function getUsage(context) {
  const [memberCount, orderCount] = await Promise.all([
    countMembers(context),
    countMonthlyOrders(context),
  ]);
  const orderResetDate = getCalendarMonth(context).nextStartDate;
  return { memberCount, orderCount, orderResetDate };
}

async function assertBelowLimit(transaction, { countUsage, limit, code }) {
  const { business, now } = transaction;
  if (
    getPlanTier(business, now) === 'free' &&
    (await countUsage(transaction)) >= limit
  ) {
    throw new ApiError(
      402,
      code,
      `business (${business.id}) has reached the free plan's limit (${limit})`,
      { limit },
    );
  }
}

/** Refuses one more member beyond the free limit. Needs the business lock. */
export function assertBelowMemberLimit(transaction) {
  return assertBelowLimit(transaction, {
    countUsage: countMembers,
    limit: FREE_MEMBER_LIMIT,
    code: 'member_limit_reached',
  });
}

/** Refuses one more order beyond the free limit. Needs the business lock. */
export function assertBelowOrderLimit(transaction) {
  return assertBelowLimit(transaction, {
    countUsage: countMonthlyOrders,
    limit: FREE_MONTHLY_ORDER_LIMIT,
    code: 'order_limit_reached',
  });
}
