import { t } from 'i18next';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import { Platform } from 'react-native';

const FAULT_ICONS = {
  bluetooth_off: BluetoothOff,
  bluetooth_denied: Lock,
  bluetooth_unsupported: BluetoothOff,
  printer_unreachable: Printer,
  printer_unsupported: Printer,
  printer_lost: Printer,
};

function listFaultActions(code, { printer, permissions }, retryOperation) {
  const retryAction = {
    label: t('printer.retry'),
    onPress: () => retryOperation(),
  };
  if (code === 'bluetooth_off' && printer.canEnableBluetooth) {
    return [
      {
        label: t('printer.enableBluetooth'),
        onPress: () => retryOperation(printer.enableBluetooth),
      },
    ];
  }
  if (code === 'bluetooth_denied') {
    return [
      { label: t('printer.openSettings'), onPress: permissions.openSettings },
      { ...retryAction, variant: 'secondary' },
    ];
  }
  return code.endsWith('_unsupported') ? [] : [retryAction];
}

/**
 * Returns the `icon`, `title`, `message` and button `actions` for an `error` of the printer service.
 * `retryOperation(prepare)` must await the optional `prepare`, then repeat what failed.
 */
export function describePrinterFault(error, services, retryOperation) {
  const code = error.code in FAULT_ICONS ? error.code : 'unknown';
  return {
    icon: FAULT_ICONS[code] ?? Printer,
    title: t(`printer.faults.${code}.title`),
    message: t(`printer.faults.${code}.message`, { context: Platform.OS }),
    actions: listFaultActions(code, services, retryOperation),
  };
}
