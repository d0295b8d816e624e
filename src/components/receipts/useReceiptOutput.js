import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { t } from 'i18next';
import { useServices } from '../../services/ServicesContext';
import {
  mayHaveBeenPrinted,
  recordPrint,
  runPrintJob,
} from '../../store/printJobs';
import { useBusiness } from '../../store/session';
import { useSettingsStore } from '../../store/settings';
import { showMessage } from '../overlays/Dialog';
import { openOverlay } from '../overlays/overlayStore';
import { createOrderReceipt } from './createOrderReceipt';
import { createReceiptDocument } from './createReceiptDocument';
import { layOutReceipt } from './paper/layOutReceipt';
import { PrinterSetupSheet, runWithFaultSheet } from './PrinterSheets';

async function sendReceipt(printer, order, business) {
  const settings = useSettingsStore.getState();
  const lines = layOutReceipt(createOrderReceipt(order, business), {
    paperWidthMm: settings.paperWidthMm,
    isReprint: await mayHaveBeenPrinted(order),
  });
  // A full disk must not turn a printed receipt into a failure.
  const markPrinted = () => recordPrint(order.id).catch(noop);
  try {
    await printer.printLines(settings.printer.id, lines);
  } catch (error) {
    if (error.code === 'printer_lost') {
      await markPrinted();
    }
    throw error;
  }
  await markPrinted();
}

/** Resolves to `succeeded`, to the user's choice of `pdf` or `settings`, or to undefined. */
function printWithRetry(printer, order, business) {
  return runWithFaultSheet(
    () => runPrintJob(order.id, () => sendReceipt(printer, order, business)),
    {
      caption: t('printer.orderSaved', {
        number: order.number ?? order.reference,
      }),
      alternatives: [
        { value: 'pdf', label: t('printer.usePdf') },
        { value: 'settings', label: t('printer.settings') },
      ],
    },
  );
}

/** Returns functions that output the receipt of an order, synced or not, and show any failure. */
export function useReceiptOutput() {
  const { pdf, printer } = useServices();
  const navigation = useNavigation();
  const business = useBusiness();

  async function outputPdf(order, outputDocument, title) {
    try {
      const document = await createReceiptDocument(order, business);
      await outputDocument({ ...document, title });
    } catch {
      showMessage({
        tone: 'error',
        title: t('receipts.failedTitle'),
        message: t('receipts.failedMessage'),
      });
    }
  }

  return {
    shareReceipt: order =>
      outputPdf(order, pdf.shareDocument, t('receipts.share')),

    /** Resolves to whether the receipt printer took it. */
    async printReceipt(order) {
      const outcome = useSettingsStore.getState().printer
        ? await printWithRetry(printer, order, business)
        : await openOverlay(PrinterSetupSheet);
      if (outcome === 'settings') {
        navigation.navigate('Printer');
      } else if (outcome === 'pdf') {
        await outputPdf(order, pdf.printDocument, t('receipts.choosePrinter'));
      }
      return outcome === 'succeeded';
    },
  };
}
