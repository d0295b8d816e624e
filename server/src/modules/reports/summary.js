import { addDays } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import { redactFinanceFields } from '../../authorization.js';
import { getBusinessDate } from '../../business-time.js';
import { readSnapshot } from '../../db/transactions.js';
import { getCurrentBusiness } from '../businesses/service.js';
import { listDayTotals, listOverdueCustomers, sumBalances } from './queries.js';

const SUMMARY_DAY_COUNT = 30;
const OVERDUE_AGE_DAYS = 30;
const MAX_OVERDUE_CUSTOMERS = 4;

export function getSummary(context) {
  const dayCount = hasCapability(context.permission, 'viewFinance')
    ? SUMMARY_DAY_COUNT
    : 1;
  return readSnapshot(context, async snapshot => {
    const endDate = getBusinessDate(
      await getCurrentBusiness(snapshot),
      context.clock.getInstant(),
    );
    const startDate = addDays(endDate, 1 - dayCount);
    const [days, balances, overdueCustomers] = await Promise.all([
      listDayTotals(snapshot, { startDate, endDate }),
      sumBalances(snapshot),
      listOverdueCustomers(snapshot, {
        maxDate: addDays(endDate, -OVERDUE_AGE_DAYS),
        limit: MAX_OVERDUE_CUSTOMERS,
      }),
    ]);
    return {
      businessDate: endDate,
      ...redactFinanceFields(context, balances, [
        'receivableCents',
        'payableCents',
      ]),
      days: days.map(day =>
        redactFinanceFields(context, day, ['expenseCents', 'lossCents']),
      ),
      overdueCustomers,
    };
  });
}
