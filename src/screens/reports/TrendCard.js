import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card, CardBody } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { LineChart } from '../../components/charts/LineChart';
import { isSamePeriod } from '../../components/periods/periods';
import { Column, Row } from '../../components/Stack';
import { CardHeading, Tabs } from '../../components/Tabs';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isUnsynced, useQueueItems } from '../../store/offlineQueue';
import { useToday } from '../../store/session';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatAmount } from '../../utils/formatNumbers';
import { Change } from './Change';
import { formatPreviousPeriod, listChartColumns } from './chartColumns';

function Headline({ report, measure }) {
  const { t } = useTranslation();
  const today = useToday();
  const hasUnsynced = useQueueItems(isUnsynced).length > 0;
  const value = report.totals[measure.field];
  const previousValue = report.previousTotals[measure.field];
  const figureProps = {
    variant: 'figure',
    color: value < 0 ? 'error' : 'primary',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };
  return (
    <Column gap="xxs">
      <Row isSpread canWrap gap="xs">
        {measure.formatValue === formatAmount ? (
          <Amount cents={value} hasSmallCents {...figureProps} />
        ) : (
          <Text {...figureProps}>{measure.formatValue(value)}</Text>
        )}
        <Change
          value={value}
          previousValue={previousValue || null}
          measure={measure}
          isBadge
        />
      </Row>
      {previousValue !== null && (
        <Caption>
          {t('reports.previousValue', {
            period: formatPreviousPeriod(report, today),
            value: measure.formatValue(previousValue),
          })}
        </Caption>
      )}
      {hasUnsynced && (
        <Caption color="warning">{t('reports.omitsUnsynced')}</Caption>
      )}
    </Column>
  );
}

function ColumnLink({ label, valueText, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="xs" style={styles.link}>
        <Row gap={null} isFlexible isSpread canWrap>
          <Caption>{label}</Caption>
          <Text variant="label" color="primary">
            {valueText}
          </Text>
        </Row>
        {onPress && (
          <ChevronRight size={sizes.iconSmall} color={colors.textSecondary} />
        )}
      </Row>
    </Touchable>
  );
}

/**
 * A report's `measure` against the period before, above its bars or the lines of `seriesList`.
 * `onOpenPeriod` receives the period of the selected column.
 */
export function Trend({ report, measure, seriesList, onOpenPeriod }) {
  const [selectedKey, setSelectedKey] = useState();
  const columns = listChartColumns(report, measure.field, useToday());
  const latestColumn = columns.filter(column => column.value).at(-1);
  if (!latestColumn) {
    return <Headline report={report} measure={measure} />;
  }
  const selected =
    columns.find(({ key }) => key === selectedKey) ?? latestColumn;
  const chartProps = {
    axis: measure,
    selectedKey: selected.key,
    onSelect: setSelectedKey,
  };
  return (
    <>
      <Headline report={report} measure={measure} />
      {seriesList ? (
        <LineChart columns={columns} seriesList={seriesList} {...chartProps} />
      ) : (
        <BarChart bars={columns} {...chartProps} />
      )}
      <ColumnLink
        label={selected.label}
        valueText={measure.formatValue(selected.value)}
        onPress={
          isSamePeriod(selected.period, report.period)
            ? undefined
            : () => onOpenPeriod(selected.period)
        }
      />
    </>
  );
}

/** A card with an optional `title`, and a tab for each measure when `names` has several. */
export function TrendCard({ title, names = [], value, onChange, children }) {
  const { t } = useTranslation();
  const options = names.map(name => ({
    value: name,
    label: t(`reports.measures.${name}`),
  }));
  return (
    <Card isPadded={false}>
      {Boolean(title) && <CardHeading title={title} />}
      {options.length > 1 && (
        <Tabs options={options} value={value} onChange={onChange} isInCard />
      )}
      <CardBody>{children}</CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.target,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
