import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  useCounterpartiesQuery,
  useCounterpartyEntriesQuery,
} from '../../api/counterparties';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ButtonRow, Footer, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { showMessage } from '../../components/overlays/Dialog';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { useToday } from '../../store/session';
import { formatRelativeDate } from '../../utils/formatDates';
import { formatPhone } from '../../utils/formatNames';
import { BalanceCard } from './BalanceCard';
import { EntryRow } from './EntryRow';
import { LinkCard } from './LinkCard';

const renderEntry = entry => <EntryRow entry={entry} />;

function History({ counterparty }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCounterpartyEntriesQuery(counterparty.id);
  const entriesByDate = groupBy(query.data ?? [], entry => entry.businessDate);
  return (
    <CardList
      header={
        <Column gap="md">
          <BalanceCard counterparty={counterparty} />
          {Boolean(counterparty.linkedBusinessId) && (
            <LinkCard counterparty={counterparty} />
          )}
        </Column>
      }
      sections={Object.entries(entriesByDate).map(([date, items]) => ({
        title: formatRelativeDate(date, today),
        items,
      }))}
      renderItem={renderEntry}
      pagedQuery={query}
      emptyState={
        <QueryView query={query} isInline>
          {() => (
            <EmptyState
              illustration="receipt"
              title={t('counterparties.noHistoryTitle')}
              message={t('counterparties.noHistoryMessage')}
              isCompact
            />
          )}
        </QueryView>
      }
    />
  );
}

function Actions({ counterparty: { id, phone, archived } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function callCounterparty() {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showMessage({
        title: t('counterparties.callFailedTitle'),
        message: t('counterparties.callFailedMessage', {
          phone: formatPhone(phone),
        }),
      }),
    );
  }

  return archived && !phone ? null : (
    <Footer>
      <ButtonRow>
        {Boolean(phone) && (
          <Button
            label={t('counterparties.call')}
            icon={Phone}
            variant="secondary"
            onPress={callCounterparty}
          />
        )}
        {!archived && (
          <Button
            label={t('sale.title')}
            icon={Plus}
            onPress={() =>
              navigation.navigate('NewSale', { counterpartyId: id })
            }
          />
        )}
      </ButtonRow>
    </Footer>
  );
}

export function CounterpartyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { counterpartyId } = route.params;
  const query = useCounterpartiesQuery();
  const counterparty = query.data?.find(({ id }) => id === counterpartyId);
  return (
    <Screen>
      <StackHeader title={t('counterparties.detailTitle')}>
        {counterparty && !counterparty.isWalkIn && (
          <IconButton
            label={t('counterparties.edit')}
            icon={Pencil}
            onPress={() =>
              navigation.navigate('CounterpartyForm', {
                recordId: counterpartyId,
              })
            }
          />
        )}
      </StackHeader>
      <SyncBanner />
      <QueryView query={query}>
        {() =>
          counterparty ? (
            <>
              <History counterparty={counterparty} />
              <Actions counterparty={counterparty} />
            </>
          ) : (
            <EmptyState
              illustration="search"
              title={t('common.noResultsTitle')}
              message={t('errors.not_found')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
