import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { apiClient } from './client';

/** Returns the address of a sale's public page. It needs no request, so it works offline. */
export function getReceiptUrl(businessId, orderId) {
  return apiClient.getUri({
    url: `/r/${createReceiptToken({ businessId, orderId })}`,
  });
}
