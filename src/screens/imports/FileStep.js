import { IMPORT_KINDS } from '@dawnstall/domain/imports';
import Carrot from 'lucide-react-native/icons/carrot';
import Contact from 'lucide-react-native/icons/contact';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createTemplateRequest } from '../../api/imports';
import { IconAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { useShareDownload } from '../../components/exports/useShareDownload';
import { RadioRow } from '../../components/forms/RadioCardField';
import { Footer, ScreenContent } from '../../components/layout/Screen';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { colors, spacing } from '../../theme';

const KIND_AVATARS = {
  products: { icon: Carrot, tone: 'warning' },
  counterparties: { icon: Contact, tone: 'info' },
};
const EXAMPLE_COLUMNS = ['first', 'second', 'third'];

function ExampleTable({ kind }) {
  const { t } = useTranslation();
  return (
    <Row gap={null}>
      {EXAMPLE_COLUMNS.map(column => (
        <Column key={column} style={styles.column}>
          {t(`imports.kinds.${kind}.example.${column}`)
            .split(';')
            .map((text, index) => (
              <Caption
                key={text}
                numberOfLines={1}
                color={index === 0 ? 'primary' : 'text'}
                weight={index === 0 ? 'bold' : 'regular'}
                style={[styles.cell, index === 0 && styles.headerCell]}
              >
                {text}
              </Caption>
            ))}
        </Column>
      ))}
    </Row>
  );
}

export function FileStep({ form, kind, onChangeKind }) {
  const { t } = useTranslation();
  const download = useShareDownload();
  return (
    <>
      <ScreenContent>
        <RowCard role="radiogroup" aria-label={t('imports.kindPrompt')}>
          {IMPORT_KINDS.map(value => (
            <RadioRow
              key={value}
              isChecked={value === kind}
              isDisabled={form.isBusy}
              leading={<IconAvatar {...KIND_AVATARS[value]} />}
              title={t(`imports.kinds.${value}.title`)}
              caption={t(`imports.kinds.${value}.hint`)}
              onPress={() => onChangeKind(value)}
            />
          ))}
        </RowCard>
        <SectionHeading title={t('imports.exampleTitle')} />
        <Card isPadded={false} style={styles.card}>
          <ExampleTable kind={kind} />
          <ListRow
            leading={<IconAvatar icon={Download} tone="success" />}
            title={t('imports.template')}
            caption={t('imports.templateHint')}
            hasChevron={!download.isRunning}
            onPress={() => download.run(createTemplateRequest(kind))}
          >
            {download.isRunning && (
              <ActivityIndicator
                color={colors.secondary}
                aria-label={t('common.loading')}
              />
            )}
          </ListRow>
        </Card>
        <Caption>{t('imports.limits')}</Caption>
      </ScreenContent>
      <Footer>
        <ErrorNotice error={form.error} />
        <Button
          label={t('imports.chooseFile')}
          icon={FileUp}
          isBusy={form.isBusy}
          onPress={() => form.chooseFile(kind)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  headerCell: { backgroundColor: colors.tint },
});
