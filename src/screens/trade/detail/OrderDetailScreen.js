import { canCancelOrder } from '@dawnstall/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import {
  ButtonRow,
  Footer,
  Screen,
  ScreenContent,
} from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { QueueItemActions } from '../../../components/QueueItemActions';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useBusiness, useSessionStore } from '../../../store/session';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { getOrderForm } from '../orderForms';
import { confirmAndCancelOrder, recordPayment } from './orderActions';
import { LinesCard, PaymentsCard, TotalCard } from './OrderCards';
import { VerificationCard } from './VerificationCard';

function OrderFooter({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orderForm = getOrderForm(order.direction);
  const member = {
    permission: useBusiness().permission,
    userId: useSessionStore(state => state.user?.id),
  };
  const cancellation = useAsyncAction(() => confirmAndCancelOrder(order));
  const isOpen = !order.queueItem && !order.cancelledAt;
  return (
    <Footer>
      <ButtonRow>
        {isOpen && canCancelOrder(member, order) && (
          <Button
            label={t('orderDetail.cancel')}
            variant="secondary"
            isDisabled={cancellation.isRunning}
            onPress={cancellation.run}
          />
        )}
        {isOpen && order.dueCents > 0 ? (
          <Button
            label={t('payments.record', { context: order.direction })}
            onPress={() => recordPayment(order)}
          />
        ) : (
          <Button
            label={orderForm.label}
            onPress={() => navigation.replace(orderForm.routeName)}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.orderId);
  const title = query.data
    ? t(`orderDetail.titles.${query.data.direction}`, {
        number: query.data.number ?? query.data.reference,
      })
    : t('orderDetail.title');
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView query={query}>
        {order => (
          <>
            <CounterpartyBar
              name={formatCounterpartyName(order.counterparty)}
              note={t('orders.reference', { reference: order.reference })}
            />
            <SyncBanner />
            <ScreenContent canRefresh>
              {order.isAltered && <VerificationCard order={order} />}
              {order.queueItem?.error && (
                <QueueItemActions
                  queueItem={order.queueItem}
                  onDiscard={navigation.goBack}
                />
              )}
              <TotalCard order={order} />
              <LinesCard order={order} />
              {order.payments.length > 0 && <PaymentsCard order={order} />}
              {order.isAltered === false && <VerificationCard order={order} />}
              {order.queueItem?.syncStatus === 'pending' && (
                <Notice tone="neutral" message={t('orderDetail.pendingSync')} />
              )}
            </ScreenContent>
            <OrderFooter order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
