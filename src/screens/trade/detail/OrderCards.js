import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { Amount } from '../../../components/Amount';
import { Card, CardBody, RowCard } from '../../../components/Card';
import { KeyFigure } from '../../../components/KeyFigure';
import {
  DetailRow,
  ListRow,
  SectionHeading,
} from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
import { OrderStatusBadge } from '../../../components/orders/OrderStatusBadge';
import { PaymentMethodAvatar } from '../../../components/PaymentMethodAvatar';
import { ProgressPanel } from '../../../components/ProgressPanel';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatAccountName, joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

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
            context: order.direction,
            time: formatInstant(order.cancelledAt, business),
          })}
        />
      ) : (
        <ProgressPanel
          label={t('orderDetail.amountPaid', {
            context: order.direction,
            amount: formatAmount(order.paidCents),
          })}
          valueLabel={
            isPaid
              ? t('orderDetail.nothingDue')
              : t('orders.amountDue', { amount: formatAmount(order.dueCents) })
          }
          fraction={isPaid ? 1 : order.paidCents / order.totalCents}
          tone={isPaid ? 'success' : 'warning'}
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
    </RowCard>
  );
}

export function PaymentsCard({ order: { direction, payments } }) {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <>
      <SectionHeading title={t('payments.title', { context: direction })} />
      <RowCard>
        {payments.map(
          ({ id, method, occurredAt, accountName, allocatedCents }) => (
            <ListRow
              key={id}
              leading={<PaymentMethodAvatar method={method} />}
              title={t(`payments.methods.${method}`)}
              caption={joinCaption(
                formatInstant(occurredAt, business, 'monthDayTime'),
                formatAccountName(accountName),
              )}
            >
              <Amount cents={allocatedCents} />
            </ListRow>
          ),
        )}
      </RowCard>
    </>
  );
}
