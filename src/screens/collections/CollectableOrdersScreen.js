import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/orders';
import { Amount } from '../../components/Amount';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { createDaySections } from '../../components/lists/createDaySections';
import { ListRow } from '../../components/lists/ListRow';
import {
  NoResultsState,
  SearchToolbar,
} from '../../components/lists/SearchField';
import { useDebouncedSearch } from '../../components/lists/useDebouncedSearch';
import { QueryView } from '../../components/QueryView';
import { Tabs } from '../../components/Tabs';
import { Caption } from '../../components/Text';
import { useToday } from '../../store/session';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatLineSummary } from '../../utils/formatOrders';

/** Only a purchase that came from a linked seller has `confirmedAt`. */
function isCollectable({ direction, confirmedAt, queueItem }) {
  return !queueItem && (direction === 'sale' || Boolean(confirmedAt));
}

export function CollectableOrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [direction, setDirection] = useState('sale');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useOrdersQuery(
    useMemo(
      () => ({ direction, status: 'unpaid', search }),
      [direction, search],
    ),
  );

  const renderOrder = order => (
    <ListRow
      title={formatCounterpartyName(order.counterparty)}
      caption={formatLineSummary(order)}
      onPress={() => navigation.replace('NewCollection', { orderId: order.id })}
    >
      <Amount cents={order.dueCents} variant="title" />
      <Caption>{order.number}</Caption>
    </ListRow>
  );
  const emptyState = search ? (
    <NoResultsState />
  ) : (
    <EmptyState
      illustration="synced"
      title={t('collections.noOrdersTitle', { context: direction })}
      message={t('collections.noOrdersMessage', { context: direction })}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('collections.pickOrder')} />
      <Tabs
        options={ORDER_DIRECTIONS.map(value => ({
          value,
          label: t(`collections.directions.${value}`),
        }))}
        value={direction}
        onChange={setDirection}
      />
      <SyncBanner />
      <SearchToolbar
        label={t('collections.searchOrders')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={query}>
        {({ orders }) => (
          <CardList
            key={direction}
            sections={createDaySections(orders.filter(isCollectable), today)}
            renderItem={renderOrder}
            emptyState={emptyState}
            pagedQuery={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
