import { groupBy, zip } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { ImageCaption, ImageText } from '../../../components/sharing/ImageText';
import { Column, Row } from '../../../components/Stack';
import { colors, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/formatDates';
import { EntryDetails } from '../EntryDetails';
import { formatEntryReference, formatEntryTitle } from '../formatEntries';
import {
  createSubtotalTable,
  formatBalance,
  formatSignedAmount,
  isWithinOneYear,
} from '../formatStatement';

function Entry({ entry }) {
  const color = entry.amountCents < 0 ? 'success' : 'text';
  return (
    <Column gap="xxs" style={styles.entry}>
      <Row>
        <Row gap={null} canWrap style={styles.entryHeading}>
          <ImageText weight="bold" color={color}>
            {formatEntryTitle(entry)}
          </ImageText>
          <ImageCaption>{formatEntryReference(entry)}</ImageCaption>
        </Row>
        <ImageText weight="bold" color={color}>
          {formatSignedAmount(entry.amountCents)}
        </ImageText>
      </Row>
      <EntryDetails entry={entry} allowFontScaling={false} />
    </Column>
  );
}

export function ItemisedTable({ statement }) {
  const entriesByDate = groupBy(statement.entries, entry => entry.businessDate);
  const dateFormatName = isWithinOneYear(statement) ? 'weekdayDate' : 'date';
  return Object.entries(entriesByDate).map(([date, entries]) => (
    <Column key={date} gap="sm">
      <Row isSpread style={styles.day}>
        <ImageText variant="label" weight="bold" color="primary">
          {formatDate(date, dateFormatName)}
        </ImageText>
        <ImageCaption color="neutral" weight="medium">
          {formatBalance(entries.at(-1).balanceCents)}
        </ImageCaption>
      </Row>
      {entries.map(entry => (
        <Entry key={entry.id} entry={entry} />
      ))}
    </Column>
  ));
}

/** Laid out by column, so that each column is as wide as its longest amount. */
export function SubtotalTable({ statement }) {
  const { headings, rows } = createSubtotalTable(statement);
  return (
    <Row gap={null} style={styles.table}>
      {zip(headings, ...rows).map((texts, columnIndex) => (
        <Column key={columnIndex} style={styles.column}>
          {texts.map((text, rowIndex) => (
            <View
              key={rowIndex}
              style={[
                styles.cell,
                rowIndex % 2 === 0 && styles.stripe,
                rowIndex === 0 && styles.heading,
              ]}
            >
              <ImageCaption
                color={rowIndex === 0 ? 'primary' : 'text'}
                weight={
                  rowIndex === 0 || columnIndex === headings.length - 1
                    ? 'bold'
                    : 'regular'
                }
                align={columnIndex === 0 ? 'left' : 'right'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {text}
              </ImageCaption>
            </View>
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  entry: { paddingHorizontal: spacing.sm },
  entryHeading: { flex: 1, columnGap: spacing.sm },
  table: { borderRadius: radii.control, overflow: 'hidden' },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: { height: 30, justifyContent: 'center', paddingHorizontal: spacing.xs },
  stripe: { backgroundColor: colors.page },
  heading: { backgroundColor: colors.tint },
});
