import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTradeActionItemsQuery } from '../../../api/linkedTrades';
import { Amount } from '../../../components/Amount';
import { IconAvatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Footer, Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import {
  AccountActions,
  ReportActions,
  RowActions,
} from '../../../components/orders/RowActions';
import { TRADE_ACTION_AVATARS } from '../../../components/orders/useTradeActionItems';
import { showError } from '../../../components/overlays/Dialog';
import { PaymentMethodAvatar } from '../../../components/PaymentMethodAvatar';
import { QueryView } from '../../../components/QueryView';
import { Caption } from '../../../components/Text';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useBusiness, useCanWrite } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { confirmAllOrders, removeStock } from './linkedOrderActions';

function ActionItemRow({ kind, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const canTrade = useCanWrite();
  const { id, method, orderNumber } = item;
  return (
    <>
      <ListRow
        leading={
          method ? (
            <PaymentMethodAvatar method={method} />
          ) : (
            <IconAvatar {...TRADE_ACTION_AVATARS[kind]} />
          )
        }
        title={item.counterpartyName}
        caption={joinCaption(
          orderNumber ?? t(`payments.methods.${method}`),
          item.reason,
        )}
        onPress={
          orderNumber
            ? () => navigation.navigate('OrderDetail', { orderId: id })
            : undefined
        }
      >
        <Amount cents={item.amountCents} />
        <Caption>
          {formatInstant(item.occurredAt, business, 'monthDayTime')}
        </Caption>
      </ListRow>
      {kind === 'payment_to_accept' && <ReportActions payment={item} />}
      {kind === 'payment_without_account' && <AccountActions payment={item} />}
      {canTrade && kind === 'stock_to_remove' && (
        <RowActions
          actions={[
            {
              label: t('linkedTrades.removeStock'),
              onPress: () => removeStock(id),
            },
          ]}
        />
      )}
    </>
  );
}

function ConfirmAllFooter({ items }) {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(() => confirmAllOrders(items), {
    onError: showError,
  });
  return (
    <Footer>
      <Button
        label={t('linkedTrades.confirmAll')}
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
    </Footer>
  );
}

/** Lists the action items of the `kind` param. */
export function TradeActionItemsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const canTrade = useCanWrite();
  const query = useTradeActionItemsQuery();
  const group = query.data?.groups.find(candidate => candidate.kind === kind);
  const section = group && {
    title: t(`linkedTrades.actionItems.${kind}`, { count: group.itemCount }),
    accessory: <Amount cents={group.totalCents} variant="label" />,
    items: group.items,
  };
  return (
    <Screen>
      <StackHeader title={t(`linkedTrades.actionTitles.${kind}`)} />
      <SyncBanner />
      <QueryView query={query}>
        {() => (
          <CardList
            header={
              group && (
                <Notice message={t(`linkedTrades.actionHints.${kind}`)} />
              )
            }
            sections={section ? [section] : []}
            renderItem={item => <ActionItemRow kind={kind} item={item} />}
            emptyState={
              <EmptyState
                illustration="synced"
                title={t('linkedTrades.emptyTitle')}
                message={t('linkedTrades.emptyMessage')}
                action={{
                  label: t('common.back'),
                  variant: 'secondary',
                  onPress: navigation.goBack,
                }}
              />
            }
          />
        )}
      </QueryView>
      {canTrade && group && kind === 'order_to_confirm' && (
        <ConfirmAllFooter items={group.items} />
      )}
    </Screen>
  );
}
