import { AGEING_BOUNDS_DAYS } from '@dawnstall/domain/credit';
import { sum } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Column, Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';

const BUCKETS = [
  colors.chartMuted,
  colors.secondary,
  colors.orange,
  colors.error,
].map((backgroundColor, index) => ({
  backgroundColor,
  minDays: index === 0 ? 0 : AGEING_BOUNDS_DAYS[index - 1] + 1,
  maxDays: AGEING_BOUNDS_DAYS[index],
}));

/**
 * A debt split by age, as one bar above the amount of each bucket that has any. `bucketCents` omits
 * the unsynced sales in `totalCents`, which go to the newest bucket.
 */
export function AgeingBar({ bucketCents, totalCents }) {
  const { t } = useTranslation();
  const unsyncedCents = Math.max(totalCents - sum(bucketCents), 0);
  const buckets = BUCKETS.map((bucket, index) => ({
    ...bucket,
    cents: bucketCents[index] + (index === 0 ? unsyncedCents : 0),
  })).filter(({ cents }) => cents > 0);
  return (
    buckets.length > 0 && (
      <Column gap="sm">
        <Row gap="xxs" aria-hidden>
          {buckets.map(({ minDays, cents, backgroundColor }) => (
            <View
              key={minDays}
              style={[styles.swatch, { flexGrow: cents, backgroundColor }]}
            />
          ))}
        </Row>
        <Row gap={null} canWrap style={styles.legend}>
          {buckets.map(({ cents, backgroundColor, ...range }) => (
            <Column
              key={range.minDays}
              style={buckets.length === 3 ? styles.third : styles.half}
            >
              <Row gap="xs">
                <View style={[styles.swatch, { backgroundColor }]} />
                <Caption>
                  {range.maxDays
                    ? t('counterparties.ageRange', range)
                    : t('counterparties.ageFrom', range)}
                </Caption>
              </Row>
              <Amount cents={cents} variant="label" />
            </Column>
          ))}
        </Row>
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  legend: { rowGap: spacing.sm },
  third: { minWidth: '33%', paddingRight: spacing.xs },
  half: { minWidth: '50%', paddingRight: spacing.xs },
});
