import { calculateBusinessDate } from '@dawnstall/domain/dates';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import {
  useCollectionChannelsQuery,
  useCollectionRequestsQuery,
} from '../../api/collections';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { createDaySections } from '../../components/lists/createDaySections';
import { ListRow } from '../../components/lists/ListRow';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { QueryView } from '../../components/QueryView';
import { useBusiness, useToday } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';
import { ChannelRow, isChannelAvailable } from './ChannelRow';
import { getOutcome } from './outcomes';

function CollectionRow({ collection, onPress }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { amountCents, direction, status } = collection;
  const outcome = getOutcome(collection);
  return (
    <ListRow
      leading={<PaymentMethodAvatar method={collection.channel} />}
      title={formatCounterpartyName(collection.counterparty)}
      caption={joinCaption(
        collection.orderNumber,
        formatInstant(collection.createdAt, business, 'time'),
      )}
      onPress={onPress}
    >
      <Amount
        cents={direction === 'sale' ? amountCents : -amountCents}
        color={status === 'failed' ? 'textSecondary' : 'text'}
      />
      <Badge
        label={t(`collections.outcomes.${outcome.name}`, {
          context: direction,
        })}
        tone={outcome.tone}
      />
    </ListRow>
  );
}

export function CollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const channels = useCollectionChannelsQuery().data?.items;
  const isAvailable = channels?.some(isChannelAvailable) ?? true;
  const query = useCollectionRequestsQuery();

  function createSections(pages) {
    const collections = pages.flatMap(page => page.items);
    return createDaySections(collections, today, ({ createdAt }) =>
      calculateBusinessDate(createdAt, business),
    );
  }

  return (
    <Screen>
      <StackHeader title={t('collections.title')} />
      <SyncBanner />
      <QueryView query={query}>
        {({ pages }) => (
          <CardList
            header={
              channels && (
                <RowCard>
                  {channels.map(option => (
                    <ChannelRow key={option.channel} option={option} />
                  ))}
                </RowCard>
              )
            }
            sections={createSections(pages)}
            renderItem={collection => (
              <CollectionRow
                collection={collection}
                onPress={() =>
                  navigation.navigate('CollectionDetail', {
                    collectionId: collection.id,
                  })
                }
              />
            )}
            emptyState={
              isAvailable ? (
                <EmptyState
                  isCompact
                  illustration="receipt"
                  title={t('collections.emptyTitle')}
                  message={t('collections.emptyMessage')}
                />
              ) : (
                <EmptyState
                  isCompact
                  illustration="locked"
                  title={t('collections.blockers.unavailable.title')}
                  message={t('collections.blockers.unavailable.message')}
                />
              )
            }
            pagedQuery={query}
          />
        )}
      </QueryView>
      {isAvailable && (
        <Footer>
          <Button
            label={t('collections.pickOrder')}
            icon={QrCodeIcon}
            onPress={() => navigation.navigate('CollectableOrders')}
          />
        </Footer>
      )}
    </Screen>
  );
}
