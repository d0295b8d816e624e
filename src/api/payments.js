import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { useResourceQuery } from './queryHooks';

function requestAccountAssignment(id, accountId) {
  return apiClient.post(`/payments/${id}/account`, { accountId });
}

/** The server gives a reported payment no default account, so this names its method's account. */
export async function postPayment(path, input) {
  const payment = await apiClient.post(path, input);
  return payment.accountId ? payment : requestAccountAssignment(payment.id);
}

export function useReportedPaymentsQuery(counterpartyId) {
  return useResourceQuery(
    `/counterparties/${counterpartyId}/reported-payments`,
  );
}

export function acceptPayment(id) {
  return refreshAfterWrite(apiClient.post(`/payments/${id}/accept`, {}));
}

export function rejectPayment(id, reason) {
  return refreshAfterWrite(
    apiClient.post(`/payments/${id}/reject`, { reason }),
  );
}

export function withdrawPayment(id) {
  return refreshAfterWrite(apiClient.post(`/payments/${id}/withdraw`));
}

/** Without `accountId`, the payment takes its method's account. */
export function assignPaymentAccount(id, accountId) {
  return refreshAfterWrite(requestAccountAssignment(id, accountId));
}
