import { t } from 'i18next';
import { loadSavedSale } from '../../api/receiptData';
import { useBusiness } from '../../store/session';
import { useSettingsStore } from '../../store/settings';
import { showMessage } from '../overlays/Dialog';
import { useReceiptOutput } from './useReceiptOutput';

/**
 * Returns `printSavedSale(orderId)`, which prints a sale that was just saved, synced or not, if the
 * phone prints on save. It returns at once and never throws, so a fault cannot affect the sale.
 */
export function usePrintOnSave() {
  const business = useBusiness();
  const { printReceipt } = useReceiptOutput();
  return function printSavedSale(orderId) {
    const { printer, shouldPrintOnSave } = useSettingsStore.getState();
    if (printer && shouldPrintOnSave) {
      loadSavedSale(business.id, orderId).then(printReceipt, () =>
        showMessage({
          title: t('printer.faults.unknown.title'),
          message: t('printer.orderUnavailable'),
        }),
      );
    }
  };
}
