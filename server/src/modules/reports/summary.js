import { addDays } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import { redactFinanceFields } from '../../authorization.js';
import { getBusinessDate } from '../../business-time.js';
import { readSnapshot } from '../../db/transactions.js';
import { getCurrentBusiness } from '../businesses/service.js';
import { listOverdueDebtors } from '../repayments/ageing-queries.js';
import { listDayTotals, sumBalances, sumUnpaidWalkInSales } from './queries.js';

const SUMMARY_DAY_COUNT = 30;
const MAX_OVERDUE_COUNTERPARTIES = 4;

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
    const overdueQuery = { today: endDate, limit: MAX_OVERDUE_COUNTERPARTIES };
    const [
      days,
      balances,
      overdueCustomers,
      overdueSuppliers,
      unpaidWalkInSales,
    ] = await Promise.all([
      listDayTotals(snapshot, { startDate, endDate }),
      sumBalances(snapshot),
      listOverdueDebtors(snapshot, { ...overdueQuery, side: 'receivable' }),
      listOverdueDebtors(snapshot, { ...overdueQuery, side: 'payable' }),
      sumUnpaidWalkInSales(snapshot),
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
      overdueSuppliers,
      unpaidWalkInSales,
    };
  });
}
