import { sumBy } from '@dawnstall/domain/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { DonutChart } from '../../../components/charts/DonutChart';
import { formatFinanceCategory } from '../../../components/finance/categories';
import { useScaledWidth } from '../../../components/fontScale';
import { Column, Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme';
import {
  formatAmount,
  formatCompactAmount,
  trimDecimal,
} from '../../../utils/formatNumbers';

const SLICE_COLORS = [
  colors.info,
  colors.success,
  colors.orange,
  colors.fieldBorder,
  colors.accent,
  colors.primary,
  colors.error,
];
const COLLAPSED_ROW_COUNT = 4;
// In a narrower window, a legend row puts its amount under its name.
const MIN_INLINE_WINDOW_WIDTH = 384;
// The most characters that fit inside the ring, by text variant.
const MAX_CENTER_LENGTHS = { title: 8, label: 10 };

function formatCenterAmount(amountCents) {
  const text =
    amountCents % 100 === 0
      ? trimDecimal(formatAmount(amountCents))
      : formatAmount(amountCents);
  return text.length > MAX_CENTER_LENGTHS.label
    ? `¥${formatCompactAmount(amountCents)}`
    : text;
}

function LegendRow({ slice }) {
  const scaledWidth = useScaledWidth();
  const Layout = scaledWidth < MIN_INLINE_WINDOW_WIDTH ? Column : Row;
  const isExpander = slice.isSelected === undefined;
  return (
    <Touchable
      aria-label={`${slice.label} ${formatAmount(slice.value)}`}
      role={isExpander ? 'button' : 'checkbox'}
      aria-checked={slice.isSelected}
      onPress={slice.onPress}
    >
      <Row style={[styles.legendRow, slice.isSelected && styles.selected]}>
        <View style={[styles.dot, { backgroundColor: slice.color }]} />
        <Layout isFlexible style={styles.legendText}>
          <Text
            variant="label"
            weight="regular"
            color={isExpander ? 'info' : 'textSecondary'}
            numberOfLines={2}
          >
            {slice.label}
          </Text>
          <Amount
            cents={slice.value}
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
          />
        </Layout>
      </Row>
    </Touchable>
  );
}

/** The `totals` of one `kind`, largest first. Pressing a category selects it, or clears the selection. */
export function CategoryTotalsCard({
  kind,
  totals,
  selectedCategory,
  onSelect,
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const slices = totals.map((total, index) => {
    const isSelected = total.category === selectedCategory;
    return {
      key: total.category,
      label: formatFinanceCategory(total),
      value: total.totalCents,
      color: SLICE_COLORS[index] ?? colors.chartMuted,
      isSelected,
      isMuted: Boolean(selectedCategory) && !isSelected,
      onPress: () => onSelect(isSelected ? undefined : total.category),
    };
  });
  const minorSlices = slices.slice(COLLAPSED_ROW_COUNT - 1);
  const isCollapsed =
    !isExpanded &&
    minorSlices.length > 1 &&
    !minorSlices.some(slice => slice.isSelected);
  const visibleSlices = isCollapsed
    ? [
        ...slices.slice(0, COLLAPSED_ROW_COUNT - 1),
        {
          ...minorSlices[0],
          label: t('finance.moreCategories', { count: minorSlices.length }),
          value: sumBy(minorSlices, slice => slice.value),
          isSelected: undefined,
          onPress: () => setIsExpanded(true),
        },
      ]
    : slices;
  const title = t(`finance.filters.${kind}`);
  const totalCents = sumBy(slices, slice => slice.value);
  const centerText = formatCenterAmount(totalCents);
  return (
    <Card isPadded={false}>
      <Row gap="xs" style={styles.content}>
        <DonutChart
          slices={visibleSlices}
          label={`${title} ${formatAmount(totalCents)}`}
        >
          <Caption allowFontScaling={false}>{title}</Caption>
          <Text
            variant={
              centerText.length <= MAX_CENTER_LENGTHS.title ? 'title' : 'label'
            }
            weight="bold"
            allowFontScaling={false}
          >
            {centerText}
          </Text>
        </DonutChart>
        <Column isFlexible>
          {visibleSlices.map(slice => (
            <LegendRow key={slice.key} slice={slice} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
  legendRow: {
    minHeight: sizes.target,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.tint },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  legendText: { justifyContent: 'space-between' },
});
