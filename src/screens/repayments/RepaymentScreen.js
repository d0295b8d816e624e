import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useOpenItemsQuery } from '../../api/repayments';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryView } from '../../components/QueryView';
import { formatCounterpartyName } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { CounterpartyPicker, useRouteSide } from './CounterpartyPicker';
import { RepaymentForm } from './RepaymentForm';

function CounterpartyRepayment({ counterparty, side }) {
  const { t } = useTranslation();
  const balanceCents = counterparty[`${side}Cents`];
  const noteKey =
    balanceCents > 0
      ? `repayments.sides.${side}.balance`
      : 'repayments.prepaidBalance';
  return (
    <>
      <CounterpartyBar
        name={formatCounterpartyName(counterparty)}
        note={
          balanceCents === 0
            ? t('repayments.nothingOwed')
            : t(noteKey, { amount: formatAmount(Math.abs(balanceCents)) })
        }
      />
      <QueryView query={useOpenItemsQuery(counterparty.id, side)}>
        {openItems => (
          <RepaymentForm
            counterparty={counterparty}
            side={side}
            openItems={openItems}
          />
        )}
      </QueryView>
    </>
  );
}

/** Without a `counterpartyId` param, it first asks who is paying or being paid. */
export function RepaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const side = useRouteSide();
  const counterparty = useCounterpartiesQuery().data?.find(
    ({ id }) => id === route.params?.counterpartyId,
  );

  // Each walk-in sale has a different buyer, so it is collected on its own.
  function openCounterparty({ id: counterpartyId, isWalkIn }) {
    if (isWalkIn) {
      navigation.popTo('Tabs', {
        screen: 'Trade',
        params: { direction: 'sale', status: 'unpaid', counterpartyId },
      });
    } else {
      navigation.push('Repayment', { counterpartyId, side });
    }
  }

  return (
    <Screen>
      <StackHeader title={t(`repayments.sides.${side}.title`)} />
      {counterparty ? (
        <CounterpartyRepayment counterparty={counterparty} side={side} />
      ) : (
        <CounterpartyPicker
          hasWalkIn={side === 'receivable'}
          emptyState={
            <EmptyState
              illustration="receipt"
              title={t(`counterparties.sides.${side}.emptyTitle`)}
              message={t(`counterparties.sides.${side}.emptyMessage`)}
            />
          }
          onSelect={openCounterparty}
        />
      )}
    </Screen>
  );
}
