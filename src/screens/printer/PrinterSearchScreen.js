import { partition } from 'es-toolkit';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { Illustration } from '../../assets/Illustration';
import { IconAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/overlays/Dialog';
import { describePrinterFault } from '../../components/receipts/printerFaults';
import { runWithFaultSheet } from '../../components/receipts/PrinterSheets';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { updateSettings } from '../../store/settings';
import { colors, sizes } from '../../theme';
import { PrinterDrawing } from './PrinterDrawing';
import { StatusMessage } from './StatusMessage';
import { usePrinterScan } from './usePrinterScan';

function DeviceSection({ title, devices, connectingId, onSelect }) {
  const { t } = useTranslation();
  if (devices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <RowCard>
        {devices.map(({ id, name, isPrinter }) => (
          <ListRow
            key={id}
            leading={
              isPrinter ? (
                <IconAvatar icon={Printer} tone="info" />
              ) : (
                <IconAvatar icon={Bluetooth} />
              )
            }
            title={name}
            caption={id === connectingId && t('printer.search.connecting')}
            hasChevron={id !== connectingId}
            isDisabled={Boolean(connectingId) && id !== connectingId}
            onPress={() => onSelect({ id, name })}
          >
            {id === connectingId && (
              <ActivityIndicator color={colors.primary} aria-hidden />
            )}
          </ListRow>
        ))}
      </RowCard>
    </>
  );
}

function ScanResults({ scan, ...sectionProps }) {
  const { t } = useTranslation();
  if (scan.devices.length === 0) {
    return scan.isScanning ? (
      <StatusMessage
        title={t('printer.search.scanningTitle')}
        message={t('printer.search.scanningMessage')}
      >
        <PrinterDrawing size={sizes.illustration} />
      </StatusMessage>
    ) : (
      <StatusMessage
        title={t('printer.search.emptyTitle')}
        message={t('printer.search.emptyMessage', { context: Platform.OS })}
      >
        <Illustration name="search" />
      </StatusMessage>
    );
  }
  const [printers, otherDevices] = partition(
    scan.devices,
    device => device.isPrinter,
  );
  return (
    <>
      <Notice message={t('printer.search.hint')} />
      <DeviceSection
        title={t('printer.search.printers')}
        devices={printers}
        {...sectionProps}
      />
      <DeviceSection
        title={t('printer.search.otherDevices')}
        devices={otherDevices}
        {...sectionProps}
      />
    </>
  );
}

export function PrinterSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const scan = usePrinterScan();
  const [selectedId, setSelectedId] = useState(null);
  const selection = useAsyncAction(
    async printer => {
      scan.stopScan();
      setSelectedId(printer.id);
      const outcome = await runWithFaultSheet(
        () => services.printer.checkConnection(printer.id),
        { caption: printer.name },
      );
      if (outcome === 'succeeded' && navigation.isFocused()) {
        await updateSettings({ printer });
        navigation.goBack();
      }
    },
    { onError: showError },
  );
  const fault =
    scan.error && describePrinterFault(scan.error, services, scan.restartScan);
  const actions = fault?.actions ?? [
    {
      label: scan.isScanning
        ? t('printer.search.scanning')
        : t('printer.search.restart'),
      variant: scan.devices.length > 0 ? 'secondary' : 'primary',
      isBusy: scan.isScanning,
      isDisabled: selection.isRunning,
      onPress: scan.restartScan,
    },
  ];

  return (
    <Screen>
      <StackHeader title={t('printer.find')} />
      <ScreenContent>
        {fault ? (
          <StatusMessage title={fault.title} message={fault.message}>
            <IconAvatar
              icon={fault.icon}
              tone="warning"
              size={sizes.illustrationSmall}
            />
          </StatusMessage>
        ) : (
          <ScanResults
            scan={scan}
            connectingId={selection.isRunning ? selectedId : null}
            onSelect={selection.run}
          />
        )}
      </ScreenContent>
      {actions.length > 0 && (
        <Footer>
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </Footer>
      )}
    </Screen>
  );
}
