import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/Card';
import {
  ImageFrame,
  ImageHeadline,
  renderImageRow,
} from '../../../components/sharing/ImageFrame';
import { ImageCaption, ImageText } from '../../../components/sharing/ImageText';
import { Column, Row } from '../../../components/Stack';
import { useBusiness } from '../../../store/session';
import { colors, radii, spacing } from '../../../theme';
import {
  formatDocumentTexts,
  getBalanceState,
  listCrateRows,
  listTotalRows,
} from '../formatStatement';
import { ItemisedTable, SubtotalTable } from './ImageTables';

function Summary({ statement, texts }) {
  const { t } = useTranslation();
  const tone = getBalanceState(statement) === 'due' ? 'warning' : 'success';
  return (
    <Column gap="md" style={styles.summary}>
      <ImageHeadline
        name={statement.counterpartyName}
        caption={texts.period}
        tone={tone}
        label={texts.closingLabel}
        amount={texts.closingAmount}
        amountInCapitals={texts.closingInCapitals}
      />
      <Column gap="sm">
        {listTotalRows(statement).map(renderImageRow)}
        <Divider />
        <Row isSpread>
          <ImageText weight="bold" color="primary">
            {t('statements.closingBalance')}
          </ImageText>
          <ImageText weight="bold" color="primary" isFixedWidth>
            {texts.closingBalance}
          </ImageText>
        </Row>
      </Column>
      {statement.crates.length > 0 && (
        <Column gap="xs" style={styles.crates}>
          <ImageText variant="label" weight="bold" color="primary">
            {t('statements.cratesOut')}
          </ImageText>
          {listCrateRows(statement).map(renderImageRow)}
        </Column>
      )}
    </Column>
  );
}

export function StatementImage({ ref, statement, isItemised }) {
  const { t } = useTranslation();
  const texts = formatDocumentTexts(statement, useBusiness());
  const Table = isItemised ? ItemisedTable : SubtotalTable;
  return (
    <ImageFrame
      ref={ref}
      title={t('statements.title')}
      issuerName={statement.issuer.name}
      issuerLocation={texts.issuerLocation}
      footnote={texts.generatedNote}
    >
      <Summary statement={statement} texts={texts} />
      {statement.entryCount > 0 && <Table statement={statement} />}
      <Divider />
      <Column gap="xs">
        {texts.notes.map(note => (
          <ImageCaption key={note} align="center">
            {note}
          </ImageCaption>
        ))}
      </Column>
    </ImageFrame>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  crates: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
});
