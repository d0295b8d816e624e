import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useCollectionRequestQuery,
  withdrawCollection,
} from '../../api/collections';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import {
  ButtonRow,
  Footer,
  Screen,
  ScreenContent,
} from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { DetailRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsOnline } from '../../store/connection';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatChannelName } from './ChannelRow';
import { PendingCard, ResultCard } from './StatusCards';

function DetailsCard({ collection }) {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <Card>
      <DetailRow
        label={t('collections.provider')}
        value={formatChannelName(collection)}
      />
      <DetailRow
        label={t('collections.createdAt')}
        value={formatInstant(collection.createdAt, business)}
      />
      {collection.completedAt !== null && (
        <DetailRow
          label={t('collections.completedAt', { context: collection.status })}
          value={formatInstant(collection.completedAt, business)}
        />
      )}
      <Column gap="xxs">
        <Text color="textSecondary">{t('collections.reference')}</Text>
        <Text variant="code" selectable>
          {collection.providerRef}
        </Text>
      </Column>
    </Card>
  );
}

function CollectionFooter({ collection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, orderId, status } = collection;

  async function confirmAndWithdraw() {
    const isConfirmed = await confirmAction({
      title: t('collections.withdrawTitle'),
      message: t('collections.withdrawMessage'),
      confirmLabel: t('collections.withdraw'),
      cancelLabel: t('collections.keepWaiting'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawCollection(id);
    }
  }

  function openOrder() {
    const isOrderBelow =
      navigation.getState().routes.at(-2)?.name === 'OrderDetail';
    navigation.navigate('OrderDetail', { orderId }, { pop: isOrderBelow });
  }

  const withdrawal = useAsyncAction(confirmAndWithdraw, { onError: showError });
  return (
    <Footer>
      {status === 'pending' && !isOnline && (
        <Notice tone="warning" message={t('collections.pendingOffline')} />
      )}
      <ButtonRow>
        {status === 'pending' ? (
          <Button
            label={t('collections.withdraw')}
            variant="secondary"
            isDisabled={withdrawal.isRunning || !isOnline}
            onPress={withdrawal.run}
          />
        ) : (
          <Button
            label={t('collections.viewOrder')}
            variant="secondary"
            onPress={openOrder}
          />
        )}
        {status === 'failed' ? (
          <Button
            label={t('collections.retry')}
            onPress={() => navigation.replace('NewCollection', { orderId })}
          />
        ) : (
          <Button
            label={
              status === 'pending'
                ? t('collections.checkLater')
                : t('common.done')
            }
            onPress={navigation.goBack}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}

export function CollectionDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useCollectionRequestQuery(route.params.collectionId);
  return (
    <Screen>
      <StackHeader
        title={t('collections.requestTitle', {
          context: query.data?.direction,
        })}
      />
      <QueryView query={query}>
        {collection => (
          <>
            <CounterpartyBar
              name={formatCounterpartyName(collection.counterparty)}
              note={collection.orderNumber}
            />
            <ScreenContent canRefresh>
              {collection.status === 'pending' ? (
                <PendingCard
                  collection={collection}
                  fetchedAtMs={query.dataUpdatedAt}
                />
              ) : (
                <ResultCard collection={collection} />
              )}
              <DetailsCard collection={collection} />
            </ScreenContent>
            <CollectionFooter collection={collection} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
