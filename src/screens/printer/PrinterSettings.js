import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { Card, RowCard } from '../../components/Card';
import { RadioRow } from '../../components/forms/RadioCardField';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { COLUMN_COUNTS_BY_PAPER_WIDTH } from '../../components/receipts/paper/textLayout';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { colors, sizes } from '../../theme';
import { PrinterDrawing } from './PrinterDrawing';

const PAPER_WIDTHS_MM = Object.keys(COLUMN_COUNTS_BY_PAPER_WIDTH).map(Number);

function saveSettings(changes) {
  return updateSettings(changes).catch(showError);
}

export function PrinterSettings({ printer, onSearch }) {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  async function confirmAndRemovePrinter() {
    const isConfirmed = await confirmAction({
      title: t('printer.forgetTitle', { name: printer.name }),
      message: t('printer.forgetMessage'),
      confirmLabel: t('printer.forgetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveSettings({ printer: null });
    }
  }

  return (
    <>
      <Card>
        <Row gap="lg">
          <PrinterDrawing size={sizes.row} />
          <Column gap="xxs" isFlexible>
            <Text variant="title" color="primary">
              {printer.name}
            </Text>
            <Caption>{t('printer.connectionHint')}</Caption>
          </Column>
        </Row>
      </Card>
      <Card>
        <Row gap="lg">
          <Column gap="xxs" isFlexible>
            <Text variant="name">{t('printer.printOnSave')}</Text>
            <Caption>{t('printer.printOnSaveHint')}</Caption>
          </Column>
          <Switch
            aria-label={t('printer.printOnSave')}
            value={settings.shouldPrintOnSave}
            onValueChange={shouldPrintOnSave =>
              saveSettings({ shouldPrintOnSave })
            }
            trackColor={{ false: colors.chartMuted, true: colors.success }}
            thumbColor={colors.card}
          />
        </Row>
      </Card>
      <SectionHeading title={t('printer.paperWidth')} />
      <RowCard role="radiogroup" aria-label={t('printer.paperWidth')}>
        {PAPER_WIDTHS_MM.map(paperWidthMm => (
          <RadioRow
            key={paperWidthMm}
            title={t('printer.widthLabel', { paperWidthMm })}
            caption={t(`printer.widthHints.mm${paperWidthMm}`)}
            isChecked={paperWidthMm === settings.paperWidthMm}
            onPress={() => saveSettings({ paperWidthMm })}
          />
        ))}
      </RowCard>
      <RowCard>
        <ListRow
          leading={<IconAvatar icon={Search} tone="info" />}
          title={t('printer.change')}
          hasChevron
          onPress={onSearch}
        />
        <ListRow
          leading={<IconAvatar icon={Trash} tone="error" />}
          title={t('printer.forget')}
          onPress={confirmAndRemovePrinter}
        />
      </RowCard>
    </>
  );
}
