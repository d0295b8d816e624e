import { useState } from 'react';
import { useSummaryQuery } from '../../api/summary';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { QueryView } from '../../components/QueryView';
import { useCapability } from '../../store/session';
import { ActivityCard } from './ActivityCard';
import { ChartCard } from './ChartCard';
import { ConsignmentLinks } from './ConsignmentLinks';
import { GettingStarted } from './GettingStarted';
import { LinkCard } from './LinkCard';
import { useRoleLayout } from './roleLayouts';
import { WEEK_DAY_COUNT } from './series';
import { Shortcuts } from './Shortcuts';
import { ClerkFigures, FinanceFigures, SummaryCard } from './SummaryCard';
import { useActionItems } from './useActionItems';

function hasRecords({ hasOrders, days }) {
  return (
    hasOrders || days.some(day => day.expenseCents > 0 || day.lossCents > 0)
  );
}

function FinanceOverview({ summary, actionItems }) {
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const { isActivityFirst, managerLinks } = useRoleLayout();
  const activityCard = <ActivityCard actionItems={actionItems} />;
  return (
    <>
      <SummaryCard summary={summary}>
        <FinanceFigures summary={summary} dayCount={dayCount} />
      </SummaryCard>
      {isActivityFirst && activityCard}
      <ChartCard
        summary={summary}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      />
      {!isActivityFirst && activityCard}
      <LinkCard links={managerLinks} />
    </>
  );
}

function ClerkOverview({ summary, actionItems }) {
  const { clerkLinks } = useRoleLayout();
  return (
    <>
      <SummaryCard summary={summary}>
        <ClerkFigures summary={summary} />
      </SummaryCard>
      <ActivityCard actionItems={actionItems} />
      <LinkCard links={clerkLinks} />
    </>
  );
}

function HomeContent({ summary }) {
  const actionItems = useActionItems(summary);
  // After a promotion, the cached summary lacks the finance fields until it is refetched.
  const hasFinance = useCapability('viewFinance') && 'payableCents' in summary;
  const Overview = hasFinance ? FinanceOverview : ClerkOverview;
  return hasRecords(summary) ? (
    <Overview summary={summary} actionItems={actionItems} />
  ) : (
    <>
      {hasFinance && summary.receivableCents + summary.payableCents > 0 ? (
        <SummaryCard summary={summary}>
          <FinanceFigures summary={summary} dayCount={WEEK_DAY_COUNT} />
        </SummaryCard>
      ) : (
        <ConsignmentLinks summary={summary} />
      )}
      <GettingStarted actionItems={actionItems} />
    </>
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
          {summary => <HomeContent summary={summary} />}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}
