import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { showToast } from '../../components/overlays/Toast';
import { runWithFaultSheet } from '../../components/receipts/PrinterSheets';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useBusiness } from '../../store/session';
import { useSettingsStore } from '../../store/settings';
import { colors, sizes } from '../../theme';
import { layOutTestPage } from './layOutTestPage';
import { PrinterDrawing } from './PrinterDrawing';
import { PrinterSettings } from './PrinterSettings';
import { StatusMessage } from './StatusMessage';

const SETUP_STEPS = ['power', 'select', 'test'];

function SetupGuide() {
  const { t } = useTranslation();
  return (
    <>
      <StatusMessage
        title={t('printer.emptyTitle')}
        message={t('printer.emptyMessage')}
      >
        <PrinterDrawing size={sizes.illustration} />
      </StatusMessage>
      <Card>
        {SETUP_STEPS.map((step, index) => (
          <Row key={step} gap="md">
            <Avatar size={sizes.avatarSmall} backgroundColor={colors.tint}>
              <Text weight="bold" color="primary" allowFontScaling={false}>
                {index + 1}
              </Text>
            </Avatar>
            <Text>{t(`printer.steps.${step}`)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function PrinterScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const business = useBusiness();
  const { printer, paperWidthMm } = useSettingsStore();
  const openSearch = () => navigation.navigate('PrinterSearch');
  const testPrint = useAsyncAction(async () => {
    const lines = layOutTestPage({
      businessName: business.name,
      printerName: printer.name,
      paperWidthMm,
    });
    const outcome = await runWithFaultSheet(() =>
      services.printer.printLines(printer.id, lines),
    );
    if (outcome === 'succeeded') {
      showToast(t('printer.testPage.sent'));
    }
  });

  return (
    <Screen>
      <StackHeader title={t('printer.title')} />
      <ScreenContent>
        {printer ? (
          <PrinterSettings printer={printer} onSearch={openSearch} />
        ) : (
          <SetupGuide />
        )}
      </ScreenContent>
      <Footer>
        {printer ? (
          <Button
            label={t('printer.testPage.print')}
            icon={Printer}
            isBusy={testPrint.isRunning}
            onPress={testPrint.run}
          />
        ) : (
          <Button
            label={t('printer.find')}
            icon={Bluetooth}
            onPress={openSearch}
          />
        )}
      </Footer>
    </Screen>
  );
}
