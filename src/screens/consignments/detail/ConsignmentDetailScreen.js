import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsignmentQuery } from '../../../api/consignments';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { QueryView } from '../../../components/QueryView';
import { Tabs } from '../../../components/Tabs';
import { formatPlate } from '../../../components/vehicles/formatPlate';
import { ConsignmentFooter } from './ConsignmentFooter';
import { ConsignmentMenu } from './ConsignmentMenu';
import { MovementsTab } from './MovementsTab';
import { OverviewTab } from './OverviewTab';

const COMPONENTS_BY_TAB = { overview: OverviewTab, movements: MovementsTab };

function ConsignmentDetail({ consignment }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('overview');
  const TabContent = COMPONENTS_BY_TAB[tab];
  return (
    <>
      <CounterpartyBar
        name={consignment.counterpartyName}
        note={consignment.plate && formatPlate(consignment.plate)}
      />
      <Tabs
        options={Object.keys(COMPONENTS_BY_TAB).map(value => ({
          value,
          label: t(`consignments.detailTabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      <SyncBanner />
      <TabContent consignment={consignment} />
      <ConsignmentFooter consignment={consignment} />
    </>
  );
}

export function ConsignmentDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useConsignmentQuery(route.params.consignmentId);
  return (
    <Screen>
      <StackHeader
        title={t('consignments.detailTitle', {
          number: query.data?.number ?? '',
        })}
      >
        {query.data && <ConsignmentMenu consignment={query.data} />}
      </StackHeader>
      <QueryView query={query}>
        {consignment => <ConsignmentDetail consignment={consignment} />}
      </QueryView>
    </Screen>
  );
}
