import { addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import { getBusinessDate, getUtcOffsetMinutes } from '../../business-time.js';
import { requireRecord } from '../../errors.js';
import * as queries from './queries.js';

/** Returns the latest local noon. The business day may end at midnight, in the middle of trading. */
function calculateCutoff(business, now) {
  const utcOffsetMinutes = getUtcOffsetMinutes(business.timeZone, now);
  const nowMs = Date.parse(now);
  const elapsedMs = (nowMs + utcOffsetMinutes * 60_000 - DAY_MS / 2) % DAY_MS;
  const instant = new Date(nowMs - elapsedMs).toISOString();
  return {
    instant,
    businessDate: getBusinessDate(business, instant),
  };
}

export async function getSaleRankings(context) {
  const cutoff = calculateCutoff(
    await queries.findBusiness(context),
    context.clock.getInstant(),
  );
  return {
    ...(await queries.findSaleRankings(context, cutoff)),
    expiresAt: addMilliseconds(cutoff.instant, DAY_MS),
  };
}

export async function listLastPrices(context, query) {
  const { counterpartyId } = query;
  requireRecord(
    await queries.findCounterparty(context, counterpartyId),
    'counterparty',
    counterpartyId,
  );
  return { lastPrices: await queries.listCounterpartyPrices(context, query) };
}
