// Each debtor's ageing is a query of its own, so only the rows on the screen are read and refreshed.
import { MAX_AGEING_IDS } from '@dawnstall/domain/credit';
import { sumBy } from '@dawnstall/domain/decimal';
import { useQueries } from '@tanstack/react-query';
import { delay, pull, sum, unzip } from 'es-toolkit';
import { useSessionStore } from '../store/session';
import { apiClient } from './client';
import { createBusinessConfig, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The queries that start within this period share a request. */
const BATCH_DELAY_MS = 20;

const openBatches = [];

async function sendBatch(batch) {
  await delay(BATCH_DELAY_MS);
  pull(openBatches, [batch]);
  return apiClient.get(
    '/ageing',
    createBusinessConfig(batch.businessId, {
      side: batch.side,
      counterpartyIds: batch.ids.join(','),
      limit: MAX_AGEING_IDS,
    }),
  );
}

function openBatch(businessId, side) {
  const batch = { businessId, side, ids: [] };
  batch.pagePromise = sendBatch(batch);
  openBatches.push(batch);
  return batch;
}

async function fetchAgeing({ queryKey: [businessId, , { side, id }] }) {
  const batch =
    openBatches.find(
      candidate =>
        candidate.businessId === businessId &&
        candidate.side === side &&
        candidate.ids.length < MAX_AGEING_IDS,
    ) ?? openBatch(businessId, side);
  batch.ids.push(id);
  const { items } = await batch.pagePromise;
  return items.find(ageing => ageing.counterpartyId === id) ?? null;
}

/** Returns an ageing for each debtor among `counterparties`, which is undefined until it loads. */
function useAgeings(counterparties, side) {
  const businessId = useSessionStore(state => state.businessId);
  const queries = counterparties
    .filter(counterparty => counterparty[`${side}Cents`] > 0)
    .map(({ id }) => ({
      queryKey: [businessId, '/ageing', { side, id }],
      queryFn: fetchAgeing,
      notifyOnChangeProps: ['data'],
    }));
  return useQueries({ queries }).map(query => query.data);
}

/**
 * Without a `side`, it takes the side of the net balance.
 * @returns {Schemas['Ageing'] | null | undefined}
 */
export function useAgeing(counterparty, side) {
  const netSide = counterparty.balanceCents < 0 ? 'payable' : 'receivable';
  return useAgeings([counterparty], side ?? netSide)[0];
}

/**
 * Sums the debts of `side`, or only those of `matches` when a search has given some. More than
 * `MAX_AGEING_IDS` matches have no totals.
 * @returns {Schemas['AgeingTotals'] | undefined}
 */
export function useAgeingTotals(side, matches) {
  const totalsQuery = useResourceQuery('/ageing/totals', { params: { side } });
  const canSumMatches = matches?.length <= MAX_AGEING_IDS;
  const results = useAgeings(canSumMatches ? matches : [], side);
  if (!matches) {
    return totalsQuery.data;
  }
  if (!canSumMatches || results.includes(undefined)) {
    return undefined;
  }
  const ageings = results.filter(Boolean);
  return {
    bucketCents: unzip(ageings.map(ageing => ageing.bucketCents)).map(sum),
    overdueCents: sumBy(ageings, ageing => ageing.overdueCents),
    overdueCount: ageings.filter(ageing => ageing.overdueCents > 0).length,
  };
}
