import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { usePrintJobStore } from '../../store/printJobs';
import { IconButton } from '../Button';
import { showToast } from '../overlays/Toast';
import { useAsyncAction } from '../useAsyncAction';
import { useReceiptOutput } from './useReceiptOutput';

/** The print and share buttons of an order's header. `order` may still be queued. */
export function ReceiptActions({ order }) {
  const { t } = useTranslation();
  const { printReceipt, shareReceipt } = useReceiptOutput();
  const isPrinting = usePrintJobStore(({ orderIds }) =>
    orderIds.includes(order.id),
  );
  // One action serves both buttons, because a phone converts one document at a time.
  const output = useAsyncAction(outputReceipt => outputReceipt(order));

  async function printAndConfirm() {
    if (await printReceipt(order)) {
      showToast(t('printer.receiptSent'));
    }
  }

  return (
    <>
      <IconButton
        label={t('receipts.print')}
        icon={Printer}
        isBusy={isPrinting}
        isDisabled={output.isRunning || isPrinting}
        onPress={() => output.run(printAndConfirm)}
      />
      <IconButton
        label={t('receipts.share')}
        icon={Share2}
        isDisabled={output.isRunning}
        onPress={() => output.run(shareReceipt)}
      />
    </>
  );
}
