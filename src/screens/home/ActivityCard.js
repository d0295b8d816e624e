import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/orders';
import { IconAvatar } from '../../components/Avatar';
import { TextButton } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { OrderRow } from '../../components/orders/OrderRow';
import { QueryView } from '../../components/QueryView';
import { Tabs } from '../../components/Tabs';
import { ActionItemList } from './ActionItemList';
import { useRoleLayout } from './roleLayouts';

const RECENT_ORDERS_FILTER = { limit: 5 };

function RecentOrders({ orders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { direction } = useRoleLayout();
  if (orders.length === 0) {
    return (
      <ListRow
        leading={<IconAvatar icon={ReceiptText} />}
        title={t('home.emptyTitle')}
        caption={t('home.recentTradesHint')}
      />
    );
  }
  const recentOrders = orders.slice(0, RECENT_ORDERS_FILTER.limit);
  const shouldMarkPurchase =
    direction === 'sale' ||
    recentOrders.some(order => order.direction === 'sale');
  return (
    <>
      {recentOrders.map(order => (
        <Fragment key={order.id}>
          <OrderRow order={order} shouldMarkPurchase={shouldMarkPurchase} />
          <Divider isInset />
        </Fragment>
      ))}
      <TextButton
        label={t('common.seeAll')}
        onPress={() => navigation.navigate('Trade', { direction })}
      />
    </>
  );
}

function ActionItems({ items }) {
  const { t } = useTranslation();
  return items.length > 0 ? (
    <ActionItemList items={items} />
  ) : (
    <ListRow
      leading={<IconAvatar icon={Check} tone="success" />}
      title={t('home.actionItems.emptyTitle')}
      caption={t('home.actionItems.emptyMessage')}
    />
  );
}

/** Until the user picks a tab, it shows the action items if there are any, and recent orders otherwise. */
export function ActivityCard({ actionItems }) {
  const { t } = useTranslation();
  const ordersQuery = useOrdersQuery(RECENT_ORDERS_FILTER);
  const [selectedTab, setSelectedTab] = useState(null);
  const itemCount = actionItems.length;
  const tab = selectedTab ?? (itemCount > 0 ? 'actionItems' : 'orders');
  return (
    <Card isPadded={false}>
      <Tabs
        options={[
          {
            value: 'actionItems',
            label:
              itemCount > 0
                ? t('home.actionItems.titleWithCount', { itemCount })
                : t('home.actionItems.title'),
          },
          { value: 'orders', label: t('home.recentTrades') },
        ]}
        value={tab}
        onChange={setSelectedTab}
        isInCard
      />
      {tab === 'actionItems' ? (
        <ActionItems items={actionItems} />
      ) : (
        <QueryView query={ordersQuery} isInline>
          {({ orders }) => <RecentOrders orders={orders} />}
        </QueryView>
      )}
    </Card>
  );
}
