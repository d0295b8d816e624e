import { sumBy } from '@dawnstall/domain/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { DonutChart } from '../../../components/charts/DonutChart';
import { formatFinanceCategory } from '../../../components/finance/categories';
import { Row } from '../../../components/Stack';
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
const MIN_LEGEND_WIDTH = 180;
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
  return (
    <Touchable
      aria-label={`${slice.label} ${formatAmount(slice.value)}`}
      aria-selected={slice.isSelected}
      onPress={slice.onPress}
    >
      <Row style={[styles.legendRow, slice.isSelected && styles.selected]}>
        <View style={[styles.dot, { backgroundColor: slice.color }]} />
        <Text
          variant="label"
          weight="regular"
          color="textSecondary"
          numberOfLines={2}
          style={styles.label}
        >
          {slice.label}
        </Text>
        <Amount cents={slice.value} variant="label" />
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
          onPress: () => setIsExpanded(true),
        },
      ]
    : slices;
  const title = t(`finance.filters.${kind}`);
  const totalCents = sumBy(slices, slice => slice.value);
  const centerText = formatCenterAmount(totalCents);
  return (
    <Card isPadded={false}>
      <Row canWrap style={styles.content}>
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
        <View style={styles.legend}>
          {visibleSlices.map(slice => (
            <LegendRow key={slice.key} slice={slice} />
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: spacing.sm },
  legend: { flexGrow: 1, flexBasis: MIN_LEGEND_WIDTH },
  legendRow: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.tint },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flex: 1 },
});
