import {
  findColumnError,
  formatColumnLetters,
  IMPORT_FIELDS,
} from '@dawnstall/domain/imports';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Footer, ScreenContent } from '../../components/layout/Screen';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { pickOption } from '../../components/overlays/OptionSheet';
import { Caption } from '../../components/Text';
import { colors, sizes } from '../../theme';
import { formatError } from '../../utils/formatError';
import { joinCaption } from '../../utils/formatNames';
import { SourceCard } from './SourceCard';

const COST_FIELDS = ['unitCost', 'totalCost'];

function FieldBadge({ column: { field, isAmbiguous } }) {
  const { t } = useTranslation();
  if (field) {
    return <Badge label={t(`imports.fields.${field}`)} tone="success" />;
  }
  return isAmbiguous ? (
    <Badge label={t('imports.chooseField')} tone="warning" />
  ) : (
    <Badge label={t('imports.notImported')} />
  );
}

export function ColumnsStep({ form }) {
  const { t } = useTranslation();
  const { kind, options, preview } = form.draft;
  const columnError = findColumnError(preview.columns);
  const ambiguousColumn = preview.columns.find(column => column.isAmbiguous);

  function formatTitle({ header, index }) {
    return (
      header || t('imports.column', { letters: formatColumnLetters(index) })
    );
  }

  async function chooseField(column) {
    const option = await pickOption({
      title: t('imports.fieldPrompt', { header: formatTitle(column) }),
      value: column.isAmbiguous ? undefined : column.field,
      options: [
        { value: null, label: t('imports.notImported') },
        ...(column.isAmbiguous ? COST_FIELDS : IMPORT_FIELDS[kind]).map(
          field => ({
            value: field,
            label: t(`imports.fields.${field}`),
            caption: t(`imports.fieldHints.${field}`, { defaultValue: '' }),
          }),
        ),
      ],
    });
    if (option) {
      const fields = { ...options.fields };
      for (const { index, tableIndex } of preview.columns) {
        if (
          tableIndex === column.tableIndex &&
          fields[index] === option.value
        ) {
          fields[index] = null;
        }
      }
      await form.changeOptions({
        fields: { ...fields, [column.index]: option.value },
      });
    }
  }

  return (
    <>
      <ScreenContent>
        <SourceCard form={form} />
        <SectionHeading title={t('imports.columnsTitle')} />
        {preview.columns.length === 0 ? (
          <Notice message={t('imports.emptySheet')} />
        ) : (
          <RowCard>
            {preview.columns.map(column => (
              <ListRow
                key={column.index}
                leading={
                  <Avatar
                    size={sizes.avatarSmall}
                    backgroundColor={colors.tint}
                  >
                    <Caption
                      weight="bold"
                      color="primary"
                      allowFontScaling={false}
                    >
                      {formatColumnLetters(column.index)}
                    </Caption>
                  </Avatar>
                }
                title={formatTitle(column)}
                caption={
                  joinCaption(...column.samples) || t('imports.noValues')
                }
                hasChevron
                isDisabled={form.isBusy}
                onPress={() => chooseField(column)}
              >
                <FieldBadge column={column} />
              </ListRow>
            ))}
          </RowCard>
        )}
      </ScreenContent>
      <Footer>
        <ErrorNotice error={form.error} />
        {columnError && (
          <Notice
            tone="warning"
            message={formatError(columnError)}
            action={
              columnError.code === 'import_column_ambiguous' && {
                label: t('imports.chooseField'),
                onPress: () => chooseField(ambiguousColumn),
              }
            }
          />
        )}
        <Button
          label={t('imports.checkRows')}
          isBusy={form.isBusy}
          isDisabled={Boolean(columnError)}
          onPress={() => form.openStep('rows')}
        />
      </Footer>
    </>
  );
}
