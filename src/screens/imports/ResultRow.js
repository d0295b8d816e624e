import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { spacing } from '../../theme';
import {
  formatCellError,
  formatCellLocation,
  formatRowLines,
} from './formatRows';

const STATUS_TONES = {
  error: 'error',
  new: 'success',
  existing: 'info',
  skipped: 'neutral',
};

export function ResultRow({ kind, row }) {
  const { t } = useTranslation();
  const { rowNumber, status, text, errors } = row;
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row>
        <Caption weight="medium" color="neutral">
          {t('imports.row', { rowNumber })}
        </Caption>
        <Column isFlexible>
          <Text
            variant={status === 'skipped' ? 'body' : 'name'}
            numberOfLines={2}
          >
            {text}
          </Text>
        </Column>
        <Badge
          label={t(`imports.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </Row>
      {errors
        ? errors.map(error => (
            <Column key={error.field} gap="xxs">
              <Caption color="text" weight="medium">
                {formatCellLocation(error)}
              </Caption>
              <Caption color="error">{formatCellError(error)}</Caption>
            </Column>
          ))
        : formatRowLines(kind, row).map((line, index) => (
            <Caption key={index}>{line}</Caption>
          ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
