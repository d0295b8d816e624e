import { addDays } from '@dawnstall/domain/dates';
import { getBusinessDate } from '../../business-time.js';
import { readSnapshot } from '../../db/transactions.js';
import { getCurrentBusiness } from '../businesses/service.js';
import { listDailySales, sumBalances } from './queries.js';

const SUMMARY_DAY_COUNT = 30;

export function getSummary(context) {
  return readSnapshot(context, async snapshot => {
    const endDate = getBusinessDate(
      await getCurrentBusiness(snapshot),
      context.clock.getInstant(),
    );
    const startDate = addDays(endDate, 1 - SUMMARY_DAY_COUNT);
    const [dailySales, balances] = await Promise.all([
      listDailySales(snapshot, { startDate, endDate }),
      sumBalances(snapshot),
    ]);
    return { businessDate: endDate, ...balances, dailySales };
  });
}
