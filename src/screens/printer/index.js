import { PrinterScreen } from './PrinterScreen';
import { PrinterSearchScreen } from './PrinterSearchScreen';

export const printerScreens = {
  Printer: PrinterScreen,
  PrinterSearch: PrinterSearchScreen,
};
