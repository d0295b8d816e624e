import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useConsignmentsQuery } from '../../../api/consignments';
import { Amount } from '../../../components/Amount';
import { IconAvatar } from '../../../components/Avatar';
import { useConsignmentActionItems } from '../../../components/consignments/useConsignmentActionItems';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton, Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Tabs } from '../../../components/Tabs';
import { useBusiness, useCanWrite } from '../../../store/session';
import { ConsignmentRow } from './ConsignmentRow';

const FILTERS_BY_TAB = {
  open: { status: 'open' },
  closed: { status: 'closed' },
  settled: { status: 'settled' },
  sent: { role: 'consignor' },
};

function renderItem(item) {
  return item.lots ? (
    <ConsignmentRow consignment={item} />
  ) : (
    <ListRow
      leading={<IconAvatar icon={item.icon} tone={item.tone} />}
      title={item.title}
      caption={item.caption}
      onPress={item.onPress}
    >
      <Amount cents={item.cents} />
    </ListRow>
  );
}

function ConsignmentList({ tab, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTrade = useCanWrite();
  // A consignment that changed after its settlement keeps the status `settled`.
  const changedItems = useConsignmentActionItems().filter(
    ({ id, kind }) =>
      tab === 'closed' &&
      kind === 'consignment_to_settle' &&
      !query.hasNextPage &&
      !query.data.some(consignment => consignment.id === id),
  );
  const receiveAction = canTrade &&
    tab === 'open' && {
      label: t('consignments.receive'),
      icon: Plus,
      onPress: () => navigation.navigate('ConsignmentForm'),
    };
  return (
    <>
      <CardList
        sections={[
          ...query.data.map(consignment => ({ items: [consignment] })),
          { title: t('consignments.statuses.changed'), items: changedItems },
        ]}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            illustration="truck"
            title={t(`consignments.emptyTitles.${tab}`)}
            message={t(`consignments.emptyMessages.${tab}`)}
            action={receiveAction}
          />
        }
        pagedQuery={query}
        hasFloatingButton={Boolean(receiveAction)}
      />
      {receiveAction && query.data.length > 0 && (
        <FloatingButton {...receiveAction} />
      )}
    </>
  );
}

/** The `tab` param selects the tab. A supplier starts on the consignments that it sent. */
export function ConsignmentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role } = useBusiness();
  const tab = route.params?.tab ?? (role === 'supplier' ? 'sent' : 'open');
  const query = useConsignmentsQuery(FILTERS_BY_TAB[tab]);
  return (
    <Screen>
      <StackHeader title={t('consignments.title')} />
      <Tabs
        options={Object.keys(FILTERS_BY_TAB).map(value => ({
          value,
          label: t(`consignments.tabs.${value}`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <SyncBanner />
      <QueryView query={query}>
        {() => <ConsignmentList key={tab} tab={tab} query={query} />}
      </QueryView>
    </Screen>
  );
}
