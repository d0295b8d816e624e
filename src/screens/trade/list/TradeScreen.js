import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Amount } from '../../../components/Amount';
import { IconAvatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton, Screen } from '../../../components/layout/Screen';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { TabHeader } from '../../../components/layout/TabHeader';
import { ListToolbar } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import {
  NoResultsState,
  SearchField,
  SearchToggle,
} from '../../../components/lists/SearchField';
import { useDebouncedSearch } from '../../../components/lists/useDebouncedSearch';
import { OrderList } from '../../../components/orders/OrderList';
import { useTradeActionItems } from '../../../components/orders/useTradeActionItems';
import { Tabs } from '../../../components/Tabs';
import { useCanWrite } from '../../../store/session';
import { getOrderForm } from '../orderForms';
import { OrderFilters } from './OrderFilters';
import { useUncollectedItem } from './useUncollectedItem';

// In a shorter window, the floating button would cover the full-size empty state.
const MIN_HEIGHT_FOR_FULL_EMPTY_STATE = 740;

function ActionItemCard({
  item: { icon, tone, title, caption, cents, onPress },
}) {
  return (
    <RowCard>
      <ListRow
        leading={<IconAvatar icon={icon} tone={tone} />}
        title={title}
        caption={caption}
        onPress={onPress}
      >
        <Amount cents={cents} />
      </ListRow>
    </RowCard>
  );
}

/** The filters are route params, so that other screens can open a filtered list. */
export function TradeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const {
    direction = 'sale',
    status,
    counterpartyId,
    startDate,
    endDate,
  } = route.params ?? {};
  const [searchText, setSearchText] = useState(null);
  const search = useDebouncedSearch(searchText);
  const filter = useMemo(
    () => ({
      direction,
      status,
      counterpartyId,
      search,
      startDate,
      endDate,
    }),
    [direction, status, counterpartyId, search, startDate, endDate],
  );

  const { height } = useWindowDimensions();
  const hasFloatingButton = useCanWrite() && searchText === null;
  const orderForm = getOrderForm(direction);
  const incomingItem = useTradeActionItems().find(
    ({ id }) => id === 'order_to_confirm',
  );
  const uncollectedItem = useUncollectedItem();
  const actionItem =
    direction === 'sale' ? !counterpartyId && uncollectedItem : incomingItem;

  function clearFilters() {
    setSearchText(null);
    navigation.replaceParams({ direction });
  }

  const emptyState =
    status || counterpartyId || startDate || search ? (
      <NoResultsState
        action={{
          label: t('common.clearFilters'),
          variant: 'secondary',
          onPress: clearFilters,
        }}
      />
    ) : (
      <EmptyState
        illustration="receipt"
        title={t(`orders.emptyTitles.${direction}`)}
        message={t(`orders.emptyMessages.${direction}`)}
        isCompact={height < MIN_HEIGHT_FOR_FULL_EMPTY_STATE}
      />
    );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Trade')}>
        <SearchToggle searchText={searchText} onChange={setSearchText} />
      </TabHeader>
      <Tabs
        options={ORDER_DIRECTIONS.map(value => ({
          value,
          label: t(`orders.directions.${value}`),
        }))}
        value={direction}
        onChange={value =>
          navigation.setParams({ direction: value, counterpartyId: undefined })
        }
      />
      <SyncBanner />
      <ListToolbar>
        {searchText !== null && (
          <SearchField
            label={t('orders.search')}
            value={searchText}
            onChange={setSearchText}
            autoFocus
          />
        )}
        <OrderFilters
          direction={direction}
          status={status}
          counterpartyId={counterpartyId}
          period={startDate && { startDate, endDate }}
          onChange={navigation.setParams}
        />
      </ListToolbar>
      <OrderList
        header={actionItem && <ActionItemCard item={actionItem} />}
        filter={filter}
        emptyState={emptyState}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && (
        <FloatingButton
          label={orderForm.label}
          icon={Plus}
          onPress={() => navigation.navigate(orderForm.routeName)}
        />
      )}
    </Screen>
  );
}
