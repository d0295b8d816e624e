import { useTranslation } from 'react-i18next';
import { createReportExportRequest } from '../../api/exports';
import { useReportQuery } from '../../api/reports';
import { InitialsAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ChoiceChips } from '../../components/Chips';
import { ExportButton } from '../../components/exports/ExportButton';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { QueryView } from '../../components/QueryView';
import { Caption, FittedText } from '../../components/Text';
import { colors } from '../../theme';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatQty, formatUnit } from '../../utils/formatNumbers';
import { Change } from './Change';
import { createPriceMeasure } from './measures';
import { listUniqueRows } from './RankedList';
import { EmptyReport, ReportLayout, useReportPeriod } from './ReportLayout';
import { Trend, TrendCard } from './TrendCard';

/** Theme colours for the suppliers that the chart draws, which are those with the most purchases. */
const SERIES_COLORS = ['info', 'warning', 'success', 'primary', 'error'];

function listSeries(suppliers) {
  return [...suppliers]
    .sort((left, right) => right.amountCents - left.amountCents)
    .slice(0, SERIES_COLORS.length)
    .map(({ key, buckets }, index) => ({
      key,
      colorName: SERIES_COLORS[index],
      color: colors[SERIES_COLORS[index]],
      values: buckets.map(bucket => bucket.unitPriceCents),
    }));
}

function SupplierRow({ supplier, unit, series, isCheapest, onPress }) {
  const { t } = useTranslation();
  const name = formatCounterpartyName(supplier.subject);
  const measure = createPriceMeasure(unit);
  return (
    <ListRow
      leading={
        <InitialsAvatar
          name={name}
          {...(series && {
            color: 'textInverse',
            background: series.colorName,
          })}
        />
      }
      title={name}
      caption={formatQty(supplier.qty, unit)}
      badge={
        isCheapest && <Badge label={t('reports.cheapest')} tone="success" />
      }
      onPress={() => onPress(name)}
    >
      <FittedText variant="name">
        {measure.formatValue(supplier.unitPriceCents)}
      </FittedText>
      <Change
        value={supplier.unitPriceCents}
        previousValue={supplier.previousUnitPriceCents}
        measure={measure}
      />
    </ListRow>
  );
}

export function PriceHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const params = { ...route.params, ...useReportPeriod() };
  const query = useReportQuery('prices', params);

  function renderContent(report) {
    const { unit, units } = report;
    const suppliers = listUniqueRows(report);
    const seriesList = listSeries(suppliers);
    const isCheapest = ({ unitPriceCents }) =>
      unitPriceCents === suppliers[0].unitPriceCents &&
      unitPriceCents < suppliers.at(-1).unitPriceCents;
    return (
      <CardList
        header={
          <>
            <TrendCard title={t('reports.measures.price')}>
              <Trend
                report={report}
                measure={createPriceMeasure(unit, report.totals.unitPriceCents)}
                seriesList={report.buckets.length > 1 && seriesList}
                onOpenPeriod={period =>
                  navigation.push('PriceHistory', { ...params, ...period })
                }
              />
              <Caption>{t('reports.definitions.prices')}</Caption>
            </TrendCard>
            {units.some(value => value !== unit) && (
              <ChoiceChips
                label={t('reports.priceUnit')}
                options={units.map(value => ({
                  value,
                  label: t('reports.perUnit', { unit: formatUnit(value) }),
                }))}
                value={unit}
                onChange={value => navigation.setParams({ unit: value })}
                isStretched
              />
            )}
          </>
        }
        sections={[{ title: t('reports.cheapestFirst'), items: suppliers }]}
        renderItem={supplier => (
          <SupplierRow
            supplier={supplier}
            unit={unit}
            series={seriesList.find(({ key }) => key === supplier.key)}
            isCheapest={isCheapest(supplier)}
            onPress={title =>
              navigation.push('ReportRecords', {
                ...params,
                report: 'prices',
                unit,
                rowKey: supplier.key,
                title,
                subtitle: report.productName,
              })
            }
          />
        )}
        pagedQuery={query}
        emptyState={<EmptyReport report="purchases" />}
      />
    );
  }

  return (
    <ReportLayout
      title={t('reports.titles.prices')}
      subtitle={query.data?.productName}
      action={
        <ExportButton request={createReportExportRequest('prices', params)} />
      }
    >
      <QueryView query={query}>{renderContent}</QueryView>
    </ReportLayout>
  );
}
