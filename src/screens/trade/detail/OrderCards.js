import { isIncomingOrder, isReceivedOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { Amount } from '../../../components/Amount';
import { Card, CardBody, RowCard } from '../../../components/Card';
import { CrateAvatar } from '../../../components/crates/CrateAvatar';
import { KeyFigure } from '../../../components/KeyFigure';
import {
  DetailRow,
  ListRow,
  SectionHeading,
} from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
import { OrderStatusBadge } from '../../../components/orders/OrderStatusBadge';
import { PaymentRow } from '../../../components/orders/PaymentRow';
import { ProgressPanel } from '../../../components/ProgressPanel';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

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
  const isPaid = order.dueCents <= 0;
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
        <ProgressPanel
          label={joinCaption(
            t('orderDetail.amountPaid', {
              context: order.direction,
              amount: formatAmount(order.paidCents),
            }),
            order.creditedCents > 0 &&
              t('orderDetail.amountCredited', {
                amount: formatAmount(order.creditedCents),
              }),
          )}
          valueLabel={
            isPaid
              ? t('orderDetail.nothingDue')
              : t('orders.amountDue', { amount: formatAmount(order.dueCents) })
          }
          fraction={
            isPaid ? 1 : (order.totalCents - order.dueCents) / order.totalCents
          }
          tone={isPaid ? 'success' : 'warning'}
        />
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
      {order.lines.map(line => (
        <OrderLineRow
          key={line.id}
          line={line}
          category={products?.find(({ id }) => id === line.productId)?.category}
        />
      ))}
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

export function PaymentsCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { direction, payments, paymentAttempts = [] } = order;
  const allPayments = sortBy([...payments, ...paymentAttempts], ['occurredAt']);
  // Only a payment in this business's ledger on the server has a detail screen.
  const canOpenPayments = !order.queueItem && !isIncomingOrder(order);
  const openPayment = ({ id }) =>
    navigation.navigate('PaymentDetail', { paymentId: id });
  return (
    allPayments.length > 0 && (
      <>
        <SectionHeading title={t('payments.title', { context: direction })} />
        <RowCard>
          {allPayments.map(payment => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              cents={payment.reservedCents ?? payment.allocatedCents}
              isReadOnly={isIncomingOrder(order)}
              onPress={canOpenPayments ? () => openPayment(payment) : undefined}
            />
          ))}
        </RowCard>
      </>
    )
  );
}
