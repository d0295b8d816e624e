import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../../assets/BrandMark';
import { Divider } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { useBusiness } from '../../../store/session';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import {
  formatDocumentTexts,
  getBalanceState,
  listCrateRows,
  listTotalRows,
} from '../formatStatement';
import { ItemisedTable, SubtotalTable } from './ImageTables';
import { ImageCaption, ImageText } from './ImageText';

const AWNING_STRIPE_COUNT = 15;

function Awning() {
  return (
    <Row gap={null}>
      {range(AWNING_STRIPE_COUNT).map(index => (
        <View
          key={index}
          style={[styles.stripe, index % 2 === 1 && styles.lightStripe]}
        />
      ))}
    </Row>
  );
}

function renderRow({ label, value }, index) {
  return (
    <Row key={index} isSpread>
      <ImageText color="textSecondary">{label}</ImageText>
      <ImageText weight="medium" isFixedWidth>
        {value}
      </ImageText>
    </Row>
  );
}

function Summary({ statement, texts }) {
  const { t } = useTranslation();
  const tone = getBalanceState(statement) === 'due' ? 'warning' : 'success';
  return (
    <Column gap="md" style={styles.summary}>
      <Column gap="xxs">
        <ImageText variant="heading" color="primary" align="center">
          {statement.counterpartyName}
        </ImageText>
        <ImageCaption align="center">{texts.period}</ImageCaption>
      </Column>
      <Column
        style={[styles.closing, { backgroundColor: tones[tone].background }]}
      >
        <ImageText variant="label" color={tone}>
          {texts.closingLabel}
        </ImageText>
        <ImageText
          variant="figure"
          color={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {texts.closingAmount}
        </ImageText>
        {texts.closingInCapitals && (
          <ImageCaption color={tone} align="center">
            {texts.closingInCapitals}
          </ImageCaption>
        )}
      </Column>
      <Column gap="sm">
        {listTotalRows(statement).map(renderRow)}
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
          {listCrateRows(statement).map(renderRow)}
        </Column>
      )}
    </Column>
  );
}

/** The view that is captured. The amount is near the top, which is what a chat's thumbnail shows. */
export function StatementImage({ ref, statement, isItemised }) {
  const { t } = useTranslation();
  const texts = formatDocumentTexts(statement, useBusiness());
  const Table = isItemised ? ItemisedTable : SubtotalTable;
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Row gap="md" style={styles.header}>
        <Column gap="xxs" isFlexible>
          <ImageText variant="title" color="textInverse">
            {statement.issuer.name}
          </ImageText>
          <ImageCaption color="controlBorder">
            {texts.issuerLocation}
          </ImageCaption>
        </Column>
        <ImageText variant="title" color="accent">
          {t('statements.title')}
        </ImageText>
      </Row>
      <View style={styles.paper}>
        <Awning />
        <Column gap="md" style={styles.content}>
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
        </Column>
      </View>
      <Row style={styles.footer}>
        <BrandMark size={sizes.iconLarge} />
        <ImageCaption color="controlBorder">{texts.generatedNote}</ImageCaption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.md, backgroundColor: colors.primary },
  header: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    alignItems: 'flex-start',
  },
  paper: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  stripe: {
    flex: 1,
    height: spacing.lg + spacing.xxs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.secondary,
  },
  lightStripe: { backgroundColor: colors.chartMuted },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  summary: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  closing: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  crates: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  footer: { justifyContent: 'center', paddingVertical: spacing.md },
});
