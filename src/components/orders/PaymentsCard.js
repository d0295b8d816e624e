import { isIncomingOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../Card';
import { SectionHeading } from '../lists/ListRow';
import { PaymentRow } from './PaymentRow';

/** With `isReadOnly`, the payments are in another business's ledger. */
export function PaymentsCard({ order, isReadOnly = isIncomingOrder(order) }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { direction, payments, paymentAttempts = [] } = order;
  const allPayments = sortBy([...payments, ...paymentAttempts], ['occurredAt']);
  // Only a payment in this business's ledger on the server has a detail screen.
  const canOpenPayments = !order.queueItem && !isReadOnly;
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
              isReadOnly={isReadOnly}
              onPress={canOpenPayments ? () => openPayment(payment) : undefined}
            />
          ))}
        </RowCard>
      </>
    )
  );
}
