import { useState } from 'react';
import { useSummaryQuery } from '../../api/summary';
import {
  ReceivedConsignmentsLink,
  SentConsignmentsLink,
} from '../../components/consignments/ConsignmentsLink';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { QueryView } from '../../components/QueryView';
import { useBusiness, useCapability } from '../../store/session';
import { ActivityCard } from './ActivityCard';
import { ChartCard } from './ChartCard';
import { GettingStarted } from './GettingStarted';
import { LinkCard } from './LinkCard';
import { CLERK_LINKS, REPORTS_LINK } from './roleLayouts';
import { WEEK_DAY_COUNT } from './series';
import { Shortcuts } from './Shortcuts';
import { ClerkFigures, FinanceFigures, SummaryCard } from './SummaryCard';
import { useActionItems } from './useActionItems';

function hasRecords({ hasOrders, days }) {
  return (
    hasOrders || days.some(day => day.expenseCents > 0 || day.lossCents > 0)
  );
}

function FinanceOverview({ summary }) {
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  return (
    <>
      <SummaryCard summary={summary}>
        <FinanceFigures summary={summary} dayCount={dayCount} />
      </SummaryCard>
      <ChartCard
        summary={summary}
        dayCount={dayCount}
        onDayCountChange={setDayCount}
      />
      <LinkCard links={[REPORTS_LINK]} />
    </>
  );
}

function ClerkOverview({ summary }) {
  return (
    <>
      <SummaryCard summary={summary}>
        <ClerkFigures summary={summary} />
      </SummaryCard>
      <LinkCard links={CLERK_LINKS} />
    </>
  );
}

/** A business that does not consign sees neither link. */
function ConsignmentLinks({ summary }) {
  const { role } = useBusiness();
  return (
    <>
      <ReceivedConsignmentsLink
        isPinned={summary.days.some(day => day.consignedSaleCents > 0)}
      />
      {role === 'supplier' && <SentConsignmentsLink />}
    </>
  );
}

function HomeContent({ summary }) {
  const actionItems = useActionItems(summary);
  // After a promotion, the cached summary lacks the finance fields until it is refetched.
  const hasFinance = useCapability('viewFinance') && 'payableCents' in summary;
  const Overview = hasFinance ? FinanceOverview : ClerkOverview;
  return hasRecords(summary) ? (
    <>
      <Overview summary={summary} />
      <ActivityCard actionItems={actionItems} />
    </>
  ) : (
    <>
      {hasFinance && summary.receivableCents + summary.payableCents > 0 && (
        <SummaryCard summary={summary}>
          <FinanceFigures summary={summary} dayCount={WEEK_DAY_COUNT} />
        </SummaryCard>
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
          {summary => (
            <>
              <ConsignmentLinks summary={summary} />
              <HomeContent summary={summary} />
            </>
          )}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}
