import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/orders';
import { TextButton } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { OrderRow } from '../../components/orders/OrderRow';
import { QueryView } from '../../components/QueryView';
import { CardHeading } from '../../components/Tabs';

const RECENT_ORDERS_FILTER = { limit: 5 };

export function RecentOrdersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView query={useOrdersQuery(RECENT_ORDERS_FILTER)} isInline>
      {({ orders }) => (
        <Card isPadded={false}>
          <CardHeading
            title={t('home.recentTrades')}
            accessory={
              <TextButton
                label={t('common.seeAll')}
                onPress={() => navigation.navigate('Trade', {})}
              />
            }
          />
          {orders.slice(0, RECENT_ORDERS_FILTER.limit).map((order, index) => (
            <Fragment key={order.id}>
              {index > 0 && <Divider isInset />}
              <OrderRow order={order} />
            </Fragment>
          ))}
        </Card>
      )}
    </QueryView>
  );
}
