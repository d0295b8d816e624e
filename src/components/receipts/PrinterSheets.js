import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { IconAvatar } from '../Avatar';
import { Button } from '../Button';
import { ButtonRow } from '../layout/Screen';
import { openOverlay } from '../overlays/overlayStore';
import { Sheet } from '../overlays/Sheet';
import { hideToast } from '../overlays/Toast';
import { Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';
import { describePrinterFault } from './printerFaults';

/** Closes with the user's choice: `settings` or `pdf`. */
export function PrinterSetupSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('receipts.print')}
      leading={<IconAvatar icon={Printer} tone="info" />}
      onDismiss={onClose}
      footer={
        <>
          <Button
            label={t('printer.setUp')}
            onPress={() => onClose('settings')}
          />
          <Button
            label={t('printer.usePdf')}
            variant="secondary"
            onPress={() => onClose('pdf')}
          />
        </>
      }
    >
      <Text>{t('printer.setUpMessage')}</Text>
    </Sheet>
  );
}

function PrinterFaultSheet({
  initialError,
  operation,
  caption,
  alternatives = [],
  onClose,
}) {
  const [error, setError] = useState(initialError);
  const retry = useAsyncAction(
    async prepare => {
      await prepare?.();
      await operation();
      onClose('succeeded');
    },
    { onError: setError },
  );
  const fault = describePrinterFault(error, useServices(), retry.run);
  return (
    <Sheet
      title={fault.title}
      caption={caption}
      leading={<IconAvatar icon={fault.icon} tone="warning" />}
      onDismiss={onClose}
      footer={
        <>
          {fault.actions.map(action => (
            <Button key={action.label} isBusy={retry.isRunning} {...action} />
          ))}
          {alternatives.length > 0 && (
            <ButtonRow>
              {alternatives.map(({ value, label }) => (
                <Button
                  key={value}
                  label={label}
                  variant="secondary"
                  isDisabled={retry.isRunning}
                  onPress={() => onClose(value)}
                />
              ))}
            </ButtonRow>
          )}
        </>
      }
    >
      <Text role="alert">{fault.message}</Text>
    </Sheet>
  );
}

/**
 * Runs a printer `operation`. On a fault, a sheet explains it and offers a retry and `alternatives`
 * (`{ value, label }`). Resolves to `succeeded`, an alternative's `value`, or undefined on dismissal.
 */
export async function runWithFaultSheet(operation, sheetProps) {
  try {
    await operation();
    return 'succeeded';
  } catch (initialError) {
    hideToast();
    return openOverlay(PrinterFaultSheet, {
      ...sheetProps,
      initialError,
      operation,
    });
  }
}
