import { useSummaryQuery } from '../../api/summary';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { QueryView } from '../../components/QueryView';
import { GettingStarted } from './GettingStarted';
import { RecentOrdersCard } from './RecentOrdersCard';
import { SalesChartCard } from './SalesChartCard';
import { Shortcuts } from './Shortcuts';
import { SummaryCard } from './SummaryCard';

function renderSummary(summary) {
  return summary.hasOrders ? (
    <>
      <SummaryCard summary={summary} />
      <SalesChartCard summary={summary} />
      <RecentOrdersCard />
    </>
  ) : (
    <GettingStarted />
  );
}

export function HomeScreen() {
  return (
    <Screen>
      <TabHeader />
      <ScreenContent canRefresh>
        <Shortcuts />
        <SyncBanner isRounded />
        <QueryView query={useSummaryQuery()} isInline>
          {renderSummary}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}
