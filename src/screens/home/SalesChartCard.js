import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { Card, CardBody } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { CardHeading } from '../../components/Tabs';
import { Caption } from '../../components/Text';
import { formatDate, formatRelativeDate } from '../../utils/formatDates';

const WEEK_DAY_COUNT = 7;
const DAY_COUNTS = [WEEK_DAY_COUNT, 30];

export function SalesChartCard({ summary }) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const [selectedDate, setSelectedDate] = useState(null);

  function formatAxisLabel(date, ageDays) {
    if (ageDays === 0) {
      return t('common.today');
    }
    if (dayCount === WEEK_DAY_COUNT) {
      return formatDate(date, 'weekday');
    }
    return ageDays % WEEK_DAY_COUNT === 0 ? formatDate(date, 'monthDay') : null;
  }

  const bars = summary.dailySales
    .slice(-dayCount)
    .map(({ businessDate, totalCents }, index) => ({
      key: businessDate,
      label: formatRelativeDate(businessDate, summary.businessDate),
      axisLabel: formatAxisLabel(businessDate, dayCount - 1 - index),
      cents: totalCents,
    }));
  const selectedBar = bars.find(bar => bar.key === selectedDate) ?? bars.at(-1);
  const options = DAY_COUNTS.map(value => ({
    value,
    label: t('home.dayCount', { dayCount: value }),
  }));

  return (
    <Card isPadded={false}>
      <CardHeading
        title={t('orders.directions.sale')}
        accessory={
          <SegmentedControl
            label={t('home.chartPeriod')}
            options={options}
            value={dayCount}
            onChange={setDayCount}
          />
        }
      />
      <CardBody>
        <Row isSpread>
          <Caption>{selectedBar.label}</Caption>
          <Amount cents={selectedBar.cents} variant="label" />
        </Row>
        <BarChart
          bars={bars}
          selectedKey={selectedBar.key}
          onSelect={setSelectedDate}
        />
      </CardBody>
    </Card>
  );
}
