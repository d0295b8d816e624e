import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useBusiness } from '../../store/session';
import { IconButton } from '../Button';
import { showMessage } from '../overlays/Dialog';
import { useAsyncAction } from '../useAsyncAction';
import { createReceiptDocument } from './createReceiptDocument';

/** The print and share buttons of an order's header. `order` may still be queued. */
export function ReceiptActions({ order }) {
  const { t } = useTranslation();
  const { pdf } = useServices();
  const business = useBusiness();
  // One action serves both buttons, because a phone converts one document at a time.
  const output = useAsyncAction(
    async (outputDocument, title) =>
      outputDocument({
        ...(await createReceiptDocument(order, business)),
        title,
      }),
    {
      onError: () =>
        showMessage({
          tone: 'error',
          title: t('receipts.failedTitle'),
          message: t('receipts.failedMessage'),
        }),
    },
  );
  return (
    <>
      <IconButton
        label={t('receipts.print')}
        icon={Printer}
        isDisabled={output.isRunning}
        onPress={() =>
          output.run(pdf.printDocument, t('receipts.choosePrinter'))
        }
      />
      <IconButton
        label={t('receipts.share')}
        icon={Share2}
        isDisabled={output.isRunning}
        onPress={() => output.run(pdf.shareDocument, t('receipts.share'))}
      />
    </>
  );
}
