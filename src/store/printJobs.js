import { create } from 'zustand';

/** `orderIds` are the orders whose receipts wait for the printer, oldest first. */
export const usePrintJobStore = create(() => ({ orderIds: [] }));

export function enqueuePrintJob(orderId) {
  usePrintJobStore.setState(({ orderIds }) => ({
    orderIds: [...new Set([...orderIds, orderId])],
  }));
}
