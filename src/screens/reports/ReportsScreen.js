import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Coins from 'lucide-react-native/icons/coins';
import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportQuery } from '../../api/reports';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { ScreenContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { QueryView } from '../../components/QueryView';
import { Caption } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';
import { BudgetsCard } from './budgets/BudgetsCard';
import { Change } from './Change';
import { REPORT_MEASURES } from './measures';
import { ReportLayout, useReportPeriod } from './ReportLayout';
import { Trend, TrendCard } from './TrendCard';

const SELLER_REPORTS = ['profit', 'sales', 'losses', 'expenses', 'purchases'];
const BUYER_REPORTS = ['purchases', 'expenses', 'losses', 'profit', 'sales'];
const CHART_TAB_COUNT = 3;

const REPORT_AVATARS = {
  profit: { icon: Coins, tone: 'success' },
  sales: { icon: ReceiptText, tone: 'info' },
  losses: { icon: PackageX, tone: 'error' },
  expenses: { icon: Wallet, tone: 'warning' },
  purchases: { icon: Truck, tone: 'info' },
  prices: { icon: ChartLine, tone: 'success' },
};

function ReportLink({ report, routeName = 'Report', children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const period = useReportPeriod();
  return (
    <ListRow
      leading={<IconAvatar {...REPORT_AVATARS[report]} />}
      title={t(`reports.titles.${report}`)}
      caption={t(`reports.hints.${report}`)}
      onPress={() => navigation.push(routeName, { report, ...period })}
      hasChevron={!children}
    >
      {children}
    </ListRow>
  );
}

function ReportTotalLink({ report }) {
  const { data } = useReportQuery(report, useReportPeriod());
  return (
    <ReportLink report={report}>
      {data && (
        <>
          <Amount cents={data.totals.amountCents} />
          <Change
            value={data.totals.amountCents}
            previousValue={data.previousTotals.amountCents || null}
            measure={REPORT_MEASURES[report][0]}
          />
        </>
      )}
    </ReportLink>
  );
}

function ChartCard({ reports }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [report, setReport] = useState(reports[0]);
  return (
    <TrendCard names={reports} value={report} onChange={setReport}>
      <QueryView query={useReportQuery(report, useReportPeriod())} isInline>
        {summary => (
          <>
            <Trend
              report={summary}
              measure={REPORT_MEASURES[report][0]}
              onOpenPeriod={period =>
                navigation.push('Report', { report, ...period })
              }
            />
            {report === 'profit' && summary.totals.unknownCostCents > 0 && (
              <Caption color="warning">
                {t('reports.omitsUnknownCost', {
                  amount: formatAmount(summary.totals.unknownCostCents),
                })}
              </Caption>
            )}
          </>
        )}
      </QueryView>
    </TrendCard>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const reports =
    useBusiness().role === 'buyer' ? BUYER_REPORTS : SELLER_REPORTS;
  return (
    <ReportLayout title={t('reports.title')}>
      <QueryView query={useReportQuery(reports[0], useReportPeriod())}>
        {() => (
          <ScreenContent canRefresh>
            <ChartCard reports={reports.slice(0, CHART_TAB_COUNT)} />
            <RowCard>
              {reports.map(report => [
                <ReportTotalLink key={report} report={report} />,
                report === 'purchases' && (
                  <ReportLink
                    key="prices"
                    report="prices"
                    routeName="PriceProducts"
                  />
                ),
              ])}
            </RowCard>
            <BudgetsCard />
          </ScreenContent>
        )}
      </QueryView>
    </ReportLayout>
  );
}
