import { REPORT_DIMENSIONS } from '@dawnstall/domain/reports';
import { useTranslation } from 'react-i18next';
import { createReportExportRequest } from '../../api/exports';
import { useReportQuery } from '../../api/reports';
import { ExportButton } from '../../components/exports/ExportButton';
import { QueryView } from '../../components/QueryView';
import { REPORT_MEASURES } from './measures';
import { ProfitStatement } from './ProfitStatement';
import { DimensionChips, RankedList } from './RankedList';
import { ReportFigures } from './ReportFigures';
import { ReportLayout, useReportPeriod } from './ReportLayout';
import { Trend, TrendCard } from './TrendCard';

export function ReportScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const {
    report,
    groupBy = REPORT_DIMENSIONS[report]?.[0],
    measureName = report,
  } = params;
  const period = useReportPeriod();
  const measures = REPORT_MEASURES[report];
  const measure = measures.find(({ name }) => name === measureName);

  function renderContent(summary) {
    const trendCard = (
      <TrendCard
        names={measures.map(({ name }) => name)}
        value={measureName}
        onChange={name => navigation.setParams({ measureName: name })}
      >
        <Trend
          report={summary}
          measure={measure}
          onOpenPeriod={dates =>
            navigation.push('Report', { ...params, ...dates })
          }
        />
        <ReportFigures measureName={measureName} totals={summary.totals} />
      </TrendCard>
    );
    return report === 'profit' ? (
      <ProfitStatement profit={summary} header={trendCard} />
    ) : (
      <RankedList
        report={report}
        groupBy={groupBy}
        isByMargin={measureName === 'margin'}
        header={
          <>
            {trendCard}
            {summary.rowCount > 0 && (
              <DimensionChips
                report={report}
                value={groupBy}
                onChange={value => navigation.setParams({ groupBy: value })}
              />
            )}
          </>
        }
      />
    );
  }

  return (
    <ReportLayout
      title={t(`reports.titles.${report}`)}
      action={
        <ExportButton
          request={createReportExportRequest(report, { ...period, groupBy })}
        />
      }
    >
      <QueryView query={useReportQuery(report, period)}>
        {renderContent}
      </QueryView>
    </ReportLayout>
  );
}
