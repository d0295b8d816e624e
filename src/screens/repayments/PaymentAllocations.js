import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Flag from 'lucide-react-native/icons/flag';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { useToday } from '../../store/session';
import { formatRelativeDate } from '../../utils/formatDates';

function AllocationRow({ icon, tone, cents, route, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={tone} />}
      onPress={route && (() => navigation.push(...route))}
      {...rowProps}
    >
      <Amount cents={cents} />
    </ListRow>
  );
}

/** Lists where a pending or succeeded payment goes. The rows add up to its amount. */
export function PaymentAllocations({ payment }) {
  const { t } = useTranslation();
  const today = useToday();
  const { openingCents, allocations, refunds, refundedCents } = payment;
  const prepaymentCents =
    payment.amountCents -
    openingCents -
    refundedCents -
    sumBy(allocations, allocation => allocation.amountCents);
  return (
    <>
      <SectionHeading title={t('repayments.allocations')} />
      <RowCard>
        {openingCents > 0 && (
          <AllocationRow
            icon={Flag}
            title={t('repayments.openingBalance')}
            cents={openingCents}
          />
        )}
        {allocations.map(
          ({ orderId, orderNumber, businessDate, amountCents }) => (
            <AllocationRow
              key={orderId}
              icon={ReceiptText}
              tone="info"
              title={orderNumber}
              caption={formatRelativeDate(businessDate, today)}
              cents={amountCents}
              route={['OrderDetail', { orderId }]}
            />
          ),
        )}
        {refunds.map(({ id, businessDate, amountCents }) => (
          <AllocationRow
            key={id}
            icon={Undo2}
            tone="warning"
            title={t('repayments.refund')}
            caption={formatRelativeDate(businessDate, today)}
            cents={-amountCents}
            route={['PaymentDetail', { paymentId: id }]}
          />
        ))}
        {prepaymentCents > 0 && (
          <AllocationRow
            icon={PiggyBank}
            tone="success"
            title={t('repayments.prepayment')}
            caption={t('repayments.prepaymentHint')}
            cents={prepaymentCents}
          />
        )}
      </RowCard>
    </>
  );
}

export function RefundSource({ payment }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('repayments.refundSource')} />
      <RowCard>
        <AllocationRow
          icon={PiggyBank}
          tone="success"
          title={t('repayments.prepayment')}
          cents={-payment.amountCents}
          route={['PaymentDetail', { paymentId: payment.refundedPaymentId }]}
          hasChevron
        />
      </RowCard>
    </>
  );
}
