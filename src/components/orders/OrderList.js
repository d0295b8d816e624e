import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../api/orders';
import { useToday } from '../../store/session';
import { joinCaption } from '../../utils/formatNames';
import { Amount } from '../Amount';
import { CardList } from '../lists/CardList';
import { createDaySections } from '../lists/createDaySections';
import { QueryView } from '../QueryView';
import { OrderRow } from './OrderRow';

const renderOrder = order => <OrderRow order={order} />;

/** The paged orders that match `filter`, grouped by day. `listProps` go to `CardList`. */
export function OrderList({ filter, ...listProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useOrdersQuery(filter);

  function createSections({ orders, totalsByDate }) {
    return createDaySections(orders, today).map(({ date, title, items }) => {
      const totals = totalsByDate[date];
      return {
        title: joinCaption(
          title,
          totals && t('orders.count', { count: totals.orderCount }),
        ),
        accessory: totals && (
          <Amount cents={totals.totalCents} variant="label" />
        ),
        items,
      };
    });
  }

  // The key returns the list to the top when the filter changes.
  return (
    <QueryView query={query}>
      {data => (
        <CardList
          key={JSON.stringify(filter)}
          sections={createSections(data)}
          renderItem={renderOrder}
          pagedQuery={query}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
