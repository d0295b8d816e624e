import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { promptForOpeningBalance } from '../../components/counterparties/OpeningBalanceSheet';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/overlays/Dialog';
import { useAsyncAction } from '../../components/useAsyncAction';
import { CounterpartyPicker, useRouteSide } from './CounterpartyPicker';

export function OpeningBalancesScreen() {
  const { t } = useTranslation();
  const side = useRouteSide();
  const prompt = useAsyncAction(
    counterparty => promptForOpeningBalance(side, counterparty),
    { onError: showError },
  );
  return (
    <Screen>
      <StackHeader title={t('repayments.openingTitle')} />
      <CounterpartyPicker
        header={<Notice message={t(`repayments.sides.${side}.openingIntro`)} />}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('counterparties.emptyTitle')}
            message={t('repayments.openingEmptyMessage')}
          />
        }
        onSelect={prompt.run}
        hasFloatingButton
      />
      <FloatingButton
        label={t(`repayments.sides.${side}.addCounterparty`)}
        icon={Plus}
        onPress={prompt.run}
      />
    </Screen>
  );
}
