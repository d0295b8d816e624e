import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Avatar } from './Avatar';
import { RowCard } from './Card';
import { Column, Row } from './Stack';

const ROW_COUNT = 5;

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <RowCard accessible role="progressbar" aria-label={t('common.loading')}>
      {range(ROW_COUNT).map(index => (
        <Row key={index} gap="md" style={styles.row}>
          <Avatar backgroundColor={colors.tint} />
          <Column gap="sm" isFlexible>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.caption]} />
          </Column>
          <View style={[styles.line, styles.amount]} />
        </Row>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingHorizontal: spacing.lg },
  line: {
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  title: { width: '70%' },
  caption: { width: '45%' },
  amount: { width: '20%' },
});
