import { apiClient } from './client';
import { assignPaymentAccount } from './payments';
import { refreshAfterWrite } from './queryClient';
import { useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['OpenItems'] }} */
export function useOpenItemsQuery(counterpartyId, side) {
  return useResourceQuery(`/counterparties/${counterpartyId}/open-items`, {
    params: { side },
  });
}

/** @returns {Promise<Schemas['OpenItems']>} */
export function fetchOpenItems(counterpartyId, side) {
  return apiClient.get(`/counterparties/${counterpartyId}/open-items`, {
    params: { side },
  });
}

function postToCounterparty(counterpartyId, resource, input) {
  return refreshAfterWrite(
    apiClient.post(`/counterparties/${counterpartyId}/${resource}`, input),
  );
}

/** @param {Schemas['OpeningBalanceInput']} input */
export function setOpeningBalance(counterpartyId, input) {
  return postToCounterparty(counterpartyId, 'opening-balance', input);
}

/**
 * @param {Schemas['RepaymentInput']} input
 * @returns {Promise<Schemas['Repayment']>}
 */
export async function createRepayment(counterpartyId, input) {
  const repayment = await postToCounterparty(
    counterpartyId,
    'repayments',
    input,
  );
  if (repayment.payment?.accountId === null) {
    await assignPaymentAccount(repayment.payment.id);
  }
  return repayment;
}

/** @param {Schemas['RefundInput']} input */
export function createRefund(counterpartyId, input) {
  return postToCounterparty(counterpartyId, 'refunds', input);
}

/** @returns {{ data?: Schemas['PaymentDetail'] }} */
export function usePaymentQuery(id) {
  return useResourceQuery(`/payments/${id}`);
}

export function reversePayment(id, reason) {
  return refreshAfterWrite(
    apiClient.post(`/payments/${id}/reverse`, { reason }),
  );
}
