import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { PeriodPicker } from '../../components/periods/PeriodPicker';
import { createCalendarPeriod } from '../../components/periods/periods';
import { Tabs } from '../../components/Tabs';
import { useToday } from '../../store/session';
import { AccountsTab } from './accounts/AccountsTab';
import { LedgerTab } from './ledger/LedgerTab';
import { TransfersTab } from './ledger/TransfersTab';

const TABS = ['ledger', 'transfers', 'accounts'];

/**
 * `tab`, `startDate`, `endDate`, and the Ledger's `kind` and `category` are route params, so that
 * other screens can open the records behind a figure.
 */
export function FinanceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentMonth = createCalendarPeriod(useToday(), 'month');
  const {
    tab = 'ledger',
    startDate = currentMonth.startDate,
    endDate = currentMonth.endDate,
    kind,
    category,
  } = route.params ?? {};
  const period = { startDate, endDate };
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Finance')}>
        {tab !== 'accounts' && (
          <PeriodPicker period={period} onChange={navigation.setParams} />
        )}
        <IconButton
          label={t('reports.title')}
          icon={ChartColumn}
          onPress={() => navigation.navigate('Reports', period)}
        />
      </TabHeader>
      <Tabs
        options={TABS.map(value => ({
          value,
          label: t(`finance.tabs.${value}`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <SyncBanner />
      {tab === 'ledger' && (
        <LedgerTab
          period={period}
          kind={kind}
          category={category}
          onFilterChange={navigation.setParams}
        />
      )}
      {tab === 'transfers' && <TransfersTab period={period} />}
      {tab === 'accounts' && <AccountsTab />}
    </Screen>
  );
}
