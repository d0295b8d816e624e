import { isEqual, uniqBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chips';
import { Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatAmount, trimDecimal } from '../../../utils/formatNumbers';
import {
  calculateRoundingCents,
  calculateUndiscountedCents,
} from './orderDraft';

const ROUNDING_STEPS_CENTS = [100, 500, 1000];

/** Lists the steps that give a discount, without those that repeat a smaller step's total. */
export function listRoundingOptions(draft) {
  const undiscountedCents = calculateUndiscountedCents(draft);
  const selectedCents =
    draft.roundingStepCents && calculateRoundingCents(draft);
  const options = ROUNDING_STEPS_CENTS.map(stepCents => {
    const discountCents = calculateRoundingCents(draft, stepCents);
    return {
      stepCents,
      discountCents,
      totalText: trimDecimal(formatAmount(undiscountedCents - discountCents)),
      isSelected: discountCents === selectedCents,
    };
  });
  return uniqBy(options, option => option.discountCents).filter(
    option => option.discountCents > 0,
  );
}

function RoundingChipsContent({ options, updateDraft }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" canWrap style={styles.row}>
      <Caption style={styles.label}>{t('sale.roundOff')}</Caption>
      {/* Keyed by index, so that a new total updates the chips' views instead of replacing them. */}
      {options.map(({ stepCents, totalText, isSelected }, index) => (
        <Chip
          key={index}
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('sale.roundOffTo', { amount: totalText })}
          label={totalText}
          isSelected={isSelected}
          onPress={() =>
            updateDraft({
              discountText: '',
              roundingStepCents: isSelected ? undefined : stepCents,
            })
          }
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

export const RoundingChips = memo(RoundingChipsContent, isEqual);

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  label: { paddingRight: spacing.xs },
  chip: { paddingHorizontal: spacing.sm },
});
