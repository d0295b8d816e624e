import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { useNavigation } from '@react-navigation/native';
import { union } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  useCounterpartiesQuery,
  useCounterpartyEntriesQuery,
} from '../../api/counterparties';
import { Button, IconButton } from '../../components/Button';
import { CounterpartyCrates } from '../../components/crates/CounterpartyCrates';
import { EmptyState } from '../../components/EmptyState';
import { ButtonRow, Footer, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { createDaySections } from '../../components/lists/createDaySections';
import { pickOption } from '../../components/overlays/OptionSheet';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { useBusiness, useCanWrite, useToday } from '../../store/session';
import { BalanceCard } from './BalanceCard';
import { EntryRow } from './EntryRow';
import { LinkCard } from './LinkCard';

const ORDER_FORMS_BY_SIDE = {
  receivable: { labelKey: 'sale.title', routeName: 'NewSale' },
  payable: { labelKey: 'purchases.title', routeName: 'ReceiveStock' },
};

const renderEntry = entry => <EntryRow entry={entry} />;

function History({ counterparty, query }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <CardList
      header={
        <Column gap="md">
          <BalanceCard counterparty={counterparty} />
          <CounterpartyCrates counterpartyId={counterparty.id} />
          {Boolean(counterparty.linkedBusinessId) && (
            <LinkCard counterparty={counterparty} />
          )}
        </Column>
      }
      sections={createDaySections(query.data ?? [], today)}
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

/** Returns the sides that have a balance, or both when neither has. The latest entry's is first. */
function useActiveSides(counterparty, latestEntry) {
  const roleSide = useBusiness().role === 'buyer' ? 'payable' : 'receivable';
  const sides = union(
    [latestEntry?.side ?? roleSide],
    Object.values(LEDGER_SIDES),
  );
  const activeSides = sides.filter(side => counterparty[`${side}Cents`] !== 0);
  return activeSides.length > 0 ? activeSides : sides;
}

function Actions({ counterparty, latestEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: counterpartyId, archived, isWalkIn } = counterparty;
  const canAddOrder = useCanWrite() && !archived;
  const sides = useActiveSides(counterparty, latestEntry);
  const { labelKey, routeName } = ORDER_FORMS_BY_SIDE[sides[0]];
  const options = sides.map(value => ({
    value,
    label: t(`repayments.sides.${value}.title`),
    caption: t(`repayments.sides.${value}.hint`),
  }));

  async function openRepayment() {
    const option =
      options.length > 1
        ? await pickOption({ title: t('repayments.pickSide'), options })
        : options[0];
    if (option) {
      navigation.navigate('Repayment', { counterpartyId, side: option.value });
    }
  }

  if (isWalkIn && !canAddOrder) {
    return null;
  }
  return (
    <Footer>
      <ButtonRow>
        {canAddOrder && (
          <Button
            label={t(labelKey)}
            variant={isWalkIn ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate(routeName, { counterpartyId })}
          />
        )}
        {!isWalkIn && (
          <Button label={options[0].label} onPress={openRepayment} />
        )}
      </ButtonRow>
    </Footer>
  );
}

/** Observes the entries once, because a query with two observers refreshes all its pages. */
function CounterpartyDetail({ counterparty }) {
  const query = useCounterpartyEntriesQuery(counterparty.id);
  return (
    <>
      <History counterparty={counterparty} query={query} />
      <Actions counterparty={counterparty} latestEntry={query.data?.[0]} />
    </>
  );
}

export function CounterpartyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { counterpartyId } = route.params;
  const canEdit = useCanWrite();
  const query = useCounterpartiesQuery();
  const counterparty = query.data?.find(({ id }) => id === counterpartyId);
  return (
    <Screen>
      <StackHeader title={t('counterparties.detailTitle')}>
        {canEdit && counterparty && !counterparty.isWalkIn && (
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
            <CounterpartyDetail counterparty={counterparty} />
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
