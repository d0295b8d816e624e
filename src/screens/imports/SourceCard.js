import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { FilterChip } from '../../components/Chips';
import { pickOption } from '../../components/overlays/OptionSheet';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';

const MAX_HEADER_CHOICES = 15;

/** The chosen file, with the choice of its sheet and header row. */
export function SourceCard({ form }) {
  const { t } = useTranslation();
  const { name, preview } = form.draft;
  const { sheetNames, sheetIndex, headerRowNumber, rows } = preview;

  async function chooseSheet() {
    const option = await pickOption({
      title: t('imports.sheetPrompt'),
      value: sheetIndex,
      options: sheetNames.map((label, value) => ({ label, value })),
    });
    if (option) {
      await form.changeOptions({
        sheetIndex: option.value,
        headerRowNumber: undefined,
        fields: undefined,
      });
    }
  }

  async function chooseHeaderRow() {
    const option = await pickOption({
      title: t('imports.headerPrompt'),
      value: headerRowNumber,
      options: [
        { value: 0, label: t('imports.noHeader') },
        ...rows
          .filter(row => row.text)
          .slice(0, MAX_HEADER_CHOICES)
          .map(({ rowNumber, text }) => ({
            value: rowNumber,
            label: t('imports.row', { rowNumber }),
            caption: text,
          })),
      ],
    });
    if (option) {
      await form.changeOptions({ headerRowNumber: option.value });
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={FileSpreadsheet} tone="success" />
        <Column isFlexible gap="xxs">
          <Text variant="name" numberOfLines={2}>
            {name ?? t('imports.steps.file')}
          </Text>
          <Caption>{t('imports.rowCount', { count: rows.length })}</Caption>
        </Column>
      </Row>
      <Row canWrap>
        {sheetNames.length > 1 && (
          <FilterChip
            label={t('imports.sheet', { name: sheetNames[sheetIndex] })}
            onPress={chooseSheet}
          />
        )}
        <FilterChip
          label={
            headerRowNumber > 0
              ? t('imports.headerRow', { rowNumber: headerRowNumber })
              : t('imports.noHeader')
          }
          onPress={chooseHeaderRow}
        />
      </Row>
    </Card>
  );
}
