import { enqueuePrintJob } from '../../store/printJobs';
import { useSettingsStore } from '../../store/settings';

/**
 * Queues the receipt of a sale that was just saved, synced or not, if the phone prints on save.
 * It returns at once and never throws, so a printer fault cannot affect the sale.
 */
export function printSavedSale(orderId) {
  const { printer, shouldPrintOnSave } = useSettingsStore.getState();
  if (printer && shouldPrintOnSave) {
    enqueuePrintJob(orderId);
  }
}
