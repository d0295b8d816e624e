import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrateTypesQuery } from '../../api/crates';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { QueryView } from '../../components/QueryView';
import { Tabs } from '../../components/Tabs';
import { CrateBalancesTab } from './CrateBalancesTab';
import { CrateHistoryTab } from './CrateHistoryTab';
import { CratesIntroduction } from './CratesIntroduction';
import { CrateTypesTab } from './CrateTypesTab';

const TAB_COMPONENTS = {
  balances: CrateBalancesTab,
  history: CrateHistoryTab,
  types: CrateTypesTab,
};

function CrateTabs({ crateTypes }) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState('balances');
  const TabComponent = TAB_COMPONENTS[tabName];
  return (
    <>
      <Tabs
        options={Object.keys(TAB_COMPONENTS).map(value => ({
          value,
          label: t(`crates.tabs.${value}`),
        }))}
        value={tabName}
        onChange={setTabName}
      />
      <SyncBanner />
      <TabComponent crateTypes={crateTypes} />
    </>
  );
}

export function CratesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('crates.title')} />
      <QueryView query={useCrateTypesQuery()}>
        {crateTypes =>
          crateTypes.length > 0 ? (
            <CrateTabs crateTypes={crateTypes} />
          ) : (
            <CratesIntroduction />
          )
        }
      </QueryView>
    </Screen>
  );
}
