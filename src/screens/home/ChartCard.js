import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card, CardBody } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { useScaledWidth } from '../../components/fontScale';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { Tabs } from '../../components/Tabs';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';
import { formatDate, formatRelativeDate } from '../../utils/formatDates';
import { useRoleLayout } from './roleLayouts';
import {
  DAY_COUNTS,
  hasSales,
  sumSeries,
  useOpenRecords,
  WEEK_DAY_COUNT,
} from './series';

const AXIS_LABEL_INTERVAL_DAYS = 9;
/** The window width, at the default font scale, at which three tabs fit beside the period control. */
const MIN_INLINE_CONTROL_WIDTH = 375;

function TotalLink({ label, series, days }) {
  const openRecords = useOpenRecords();
  return (
    <Touchable onPress={() => openRecords(series, days)} style={styles.link}>
      <Caption>{label}</Caption>
      <Amount cents={sumSeries(series, days)} variant="label" />
      <ChevronRight
        size={sizes.iconSmall}
        color={colors.textSecondary}
        style={styles.chevron}
      />
    </Touchable>
  );
}

export function ChartCard({ summary, dayCount, onDayCountChange }) {
  const { t } = useTranslation();
  const { direction } = useRoleLayout();
  const openRecords = useOpenRecords();
  const scaledWidth = useScaledWidth();
  const [selectedSeries, setSelectedSeries] = useState(null);
  const [selectedDate, setSelectedDate] = useState(null);

  const seriesNames = [direction, 'expense', 'loss'];
  if (direction === 'purchase' && hasSales(summary)) {
    seriesNames.push('sale');
  }
  const series = seriesNames.includes(selectedSeries)
    ? selectedSeries
    : direction;
  const days = summary.days.slice(-dayCount);
  const selectedDay =
    days.find(day => day.businessDate === selectedDate) ?? days.at(-1);

  function formatDay(date, formatName) {
    return date === summary.businessDate
      ? t('common.today')
      : formatDate(date, formatName);
  }

  function formatAxisLabel(date, ageDays) {
    if (dayCount === WEEK_DAY_COUNT) {
      return formatDay(date, 'weekday');
    }
    return ageDays % AXIS_LABEL_INTERVAL_DAYS === 0
      ? formatDay(date, 'monthDay')
      : null;
  }

  function selectOrOpenDay(date) {
    if (date === selectedDay.businessDate) {
      openRecords(series, [selectedDay]);
    } else {
      setSelectedDate(date);
    }
  }

  const isControlInline =
    seriesNames.length <= 3 && scaledWidth >= MIN_INLINE_CONTROL_WIDTH;
  const periodControl = (
    <SegmentedControl
      label={t('home.chartPeriod')}
      options={DAY_COUNTS.map(value => ({
        value,
        label: t('home.dayCount', { dayCount: value }),
      }))}
      value={dayCount}
      onChange={onDayCountChange}
    />
  );

  return (
    <Card isPadded={false}>
      <Tabs
        options={seriesNames.map(value => ({
          value,
          label: t(`home.series.${value}`),
        }))}
        value={series}
        onChange={setSelectedSeries}
        accessory={isControlInline && periodControl}
        isInCard
      />
      <CardBody>
        <Row isSpread canWrap gap={null} style={styles.totals}>
          <TotalLink
            label={t('home.periodTotal')}
            series={series}
            days={days}
          />
          <TotalLink
            label={formatDay(selectedDay.businessDate, 'monthDay')}
            series={series}
            days={[selectedDay]}
          />
        </Row>
        <BarChart
          bars={days.map((day, index) => ({
            key: day.businessDate,
            label: formatRelativeDate(day.businessDate, summary.businessDate),
            axisLabel: formatAxisLabel(day.businessDate, dayCount - 1 - index),
            value: sumSeries(series, [day]),
          }))}
          selectedKey={selectedDay.businessDate}
          onSelect={selectOrOpenDay}
        />
        {!isControlInline && <View style={styles.footer}>{periodControl}</View>}
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the card's padding.
  totals: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  footer: { alignItems: 'center' },
  chevron: { marginHorizontal: -spacing.xs },
});
