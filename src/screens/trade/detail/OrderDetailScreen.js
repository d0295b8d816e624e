import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { isIncomingOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { TextButton } from '../../../components/Button';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { useScaledWidth } from '../../../components/fontScale';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { Notice } from '../../../components/Notice';
import { PaymentsCard } from '../../../components/orders/PaymentsCard';
import { VerificationCard } from '../../../components/orders/VerificationCard';
import { QueryView } from '../../../components/QueryView';
import { QueueItemActions } from '../../../components/QueueItemActions';
import { ReceiptActions } from '../../../components/receipts/ReceiptActions';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { LinkNotice } from '../linked/LinkNotice';
import { CreditNoteCards } from './CreditNoteCards';
import { confirmAndCancelOrder } from './orderActions';
import { LinesCard, TotalCard } from './OrderCards';
import { OrderFooter } from './OrderFooter';
import { OrderMenu } from './OrderMenu';
import { OrderProvenance } from './OrderProvenance';
import { ReplacementLinks } from './ReplacementLinks';
import { useCanCancelOrder } from './useCanCancelOrder';

// Below these widths, the header's actions leave room for the number alone.
const MIN_FULL_TITLE_WIDTHS = { incoming: 320, sale: 390, purchase: 430 };

function OrderHeader({ order }) {
  const { t } = useTranslation();
  const scaledWidth = useScaledWidth();
  if (!order) {
    return <StackHeader title={t('orderDetail.title')} />;
  }
  const isIncoming = isIncomingOrder(order);
  const minWidth =
    MIN_FULL_TITLE_WIDTHS[isIncoming ? 'incoming' : order.direction];
  const title =
    order.number && scaledWidth < minWidth
      ? order.number
      : t(`orderDetail.titles.${order.direction}`, {
          number: order.number ?? order.reference,
        });
  return (
    <StackHeader title={title}>
      {!isIncoming && <ReceiptActions order={order} />}
      <OrderMenu order={order} />
    </StackHeader>
  );
}

function useConfirmationNote({
  confirmedAt,
  cancelledAt,
  businessDate,
  link,
  reference,
}) {
  const { t } = useTranslation();
  const business = useBusiness();
  if (confirmedAt && !cancelledAt) {
    const isSameDate =
      calculateBusinessDate(confirmedAt, business) === businessDate;
    return t('orderDetail.confirmedAt', {
      time: formatInstant(
        confirmedAt,
        business,
        isSameDate ? 'time' : 'monthDay',
      ),
    });
  }
  return link && !cancelledAt
    ? t(`linkedTrades.linkStatuses.${link.status}`)
    : t('orders.reference', { reference });
}

function OrderCounterpartyBar({ order }) {
  return (
    <CounterpartyBar
      name={formatCounterpartyName(order.counterparty)}
      note={useConfirmationNote(order)}
    />
  );
}

function PendingActionNotice({ order }) {
  const { t } = useTranslation();
  return order.needsStockRemoval &&
    (!order.cancelledAt || order.replacedByOrderId) ? (
    <Notice
      tone="warning"
      message={t('orderDetail.stockToRemove', {
        context: order.replacedByOrderId && 'replaced',
        name: order.counterparty.name,
      })}
    />
  ) : (
    <LinkNotice order={order} />
  );
}

/** A pending payment needs an answer, so the payments then precede the lines. */
function ItemCards({ order }) {
  const hasPendingPayment = order.reservedCents > 0;
  return (
    <>
      {hasPendingPayment && <PaymentsCard order={order} />}
      <LinesCard order={order} />
      <CreditNoteCards order={order} />
      {!hasPendingPayment && <PaymentsCard order={order} />}
    </>
  );
}

function CancelButton({ order }) {
  const { t } = useTranslation();
  const cancellation = useAsyncAction(() => confirmAndCancelOrder(order));
  return (
    useCanCancelOrder(order) && (
      <TextButton
        label={t('orderDetail.cancel')}
        color="error"
        isDisabled={cancellation.isRunning}
        onPress={cancellation.run}
      />
    )
  );
}

/** Ledger entries name a settlement as they do an order. Returns `query` without such a record. */
function useSettlementRedirect(query) {
  const navigation = useNavigation();
  const settlementId = query.data?.kind === 'settlement' ? query.data.id : null;
  useEffect(() => {
    if (settlementId) {
      navigation.replace('SettlementDetail', { settlementId });
    }
  }, [navigation, settlementId]);
  return settlementId ? { ...query, data: undefined } : query;
}

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useSettlementRedirect(useOrderQuery(route.params.orderId));
  return (
    <Screen>
      <OrderHeader order={query.data} />
      <QueryView query={query}>
        {order => (
          <>
            <OrderCounterpartyBar order={order} />
            <SyncBanner />
            <ScreenContent canRefresh>
              {order.isAltered && <VerificationCard order={order} />}
              {order.queueItem?.error && (
                <QueueItemActions
                  queueItem={order.queueItem}
                  onDiscard={navigation.goBack}
                />
              )}
              <PendingActionNotice order={order} />
              <TotalCard order={order} />
              <ReplacementLinks order={order} />
              <ItemCards order={order} />
              <OrderProvenance order={order} />
              {order.isAltered === false && <VerificationCard order={order} />}
              {order.queueItem?.syncStatus === 'pending' && (
                <Notice tone="neutral" message={t('orderDetail.pendingSync')} />
              )}
              <CancelButton order={order} />
            </ScreenContent>
            <OrderFooter order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
