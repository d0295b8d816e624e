import { DAY_MS } from '@dawnstall/domain/dates';
import { pickBy, without } from 'es-toolkit';
import { create } from 'zustand';
import { readValue, writeValue } from './deviceStorage';
import { useSessionStore } from './session';

const STORAGE_KEY = 'printTimes';
const RETENTION_MS = DAY_MS;

/** `orderIds` are the orders whose receipts are being sent to the printer. */
export const usePrintJobStore = create(() => ({ orderIds: [] }));

export async function runPrintJob(orderId, operation) {
  usePrintJobStore.setState(({ orderIds }) => ({
    orderIds: [...orderIds, orderId],
  }));
  try {
    await operation();
  } finally {
    usePrintJobStore.setState(({ orderIds }) => ({
      orderIds: without(orderIds, orderId),
    }));
  }
}

function isRetained(timeMs) {
  return Date.now() - timeMs < RETENTION_MS;
}

async function readPrintTimesByOrderId() {
  return pickBy((await readValue(STORAGE_KEY)) ?? {}, isRetained);
}

export async function recordPrint(orderId) {
  await writeValue(STORAGE_KEY, {
    ...(await readPrintTimesByOrderId()),
    [orderId]: Date.now(),
  });
}

/**
 * Tells whether a paper receipt of `order` may exist already. The phone knows only its own prints
 * within RETENTION_MS, so an older order or another member's counts as printed.
 */
export async function mayHaveBeenPrinted(order) {
  const createdAt = order.createdAt ?? order.queueItem.createdAt;
  return (
    order.createdBy !== useSessionStore.getState().user?.id ||
    !isRetained(Date.parse(createdAt)) ||
    order.id in (await readPrintTimesByOrderId())
  );
}
