import { isIncomingOrder, isReceivedOrder } from '@dawnstall/domain/orders';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { Amount } from '../../../components/Amount';
import { Card, CardBody, RowCard } from '../../../components/Card';
import { CrateAvatar } from '../../../components/crates/CrateAvatar';
import { KeyFigure } from '../../../components/KeyFigure';
import { DetailRow, ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
import { OrderStatusBadge } from '../../../components/orders/OrderStatusBadge';
import { PaymentProgress } from '../../../components/orders/PaymentProgress';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatAmount } from '../../../utils/formatNumbers';
import { ConsignedLineRow } from './ConsignedLineRow';

function getCancellationContext(order) {
  if (order.replacedByOrderId) {
    return 'replaced';
  }
  return isReceivedOrder(order) || order.needsStockRemoval
    ? 'received'
    : order.direction;
}

export function TotalCard({ order }) {
  const { t } = useTranslation();
  const business = useBusiness();
  // An incoming order is no debt yet, so it shows only what the seller has deducted.
  const hasProgress =
    !isIncomingOrder(order) || order.dueCents < order.totalCents;
  return (
    <Card>
      <KeyFigure
        label={formatInstant(order.occurredAt, business)}
        badge={<OrderStatusBadge order={order} />}
        cents={order.totalCents}
        color={order.cancelledAt ? 'textSecondary' : 'primary'}
      />
      {order.cancelledAt ? (
        <Notice
          tone="neutral"
          message={t('orderDetail.cancelledAt', {
            context: getCancellationContext(order),
            time: formatInstant(order.cancelledAt, business),
          })}
        />
      ) : (
        hasProgress && <PaymentProgress order={order} />
      )}
      {order.link && order.link.sellerNumber !== order.number && (
        <DetailRow
          label={t('linkedTrades.sellerNumber')}
          value={order.link.sellerNumber}
        />
      )}
    </Card>
  );
}

export function LinesCard({ order }) {
  const { t } = useTranslation();
  const products = useProductsQuery().data;
  return (
    <RowCard>
      {order.lines.map(line => {
        const category = products?.find(
          ({ id }) => id === line.productId,
        )?.category;
        return line.consignedLotId ? (
          <ConsignedLineRow
            key={line.id}
            order={order}
            line={line}
            category={category}
          />
        ) : (
          <OrderLineRow key={line.id} line={line} category={category} />
        );
      })}
      {order.discountCents > 0 && (
        <CardBody>
          <DetailRow
            label={t('orders.subtotal')}
            value={formatAmount(order.subtotalCents)}
          />
          <DetailRow
            label={t('orders.discount')}
            value={formatAmount(-order.discountCents)}
          />
        </CardBody>
      )}
      {order.deposits?.map((deposit, index) => (
        <ListRow
          key={index}
          leading={<CrateAvatar />}
          title={deposit.crateTypeName}
          caption={t('orderDetail.deposit', {
            crateCount: deposit.count,
            amount: formatAmount(deposit.unitPriceCents),
          })}
        >
          <Amount cents={deposit.lineCents} />
        </ListRow>
      ))}
    </RowCard>
  );
}
