import { useTranslation } from 'react-i18next';
import { AddButton } from '../AddButton';
import { LedgerList } from './LedgerList';

export function TransfersTab({ period }) {
  const { t } = useTranslation();
  return (
    <>
      <LedgerList
        period={period}
        kind="transfer"
        emptyTitle={t('finance.emptyTransfersTitle')}
        emptyMessage={t('finance.emptyTransfersMessage')}
      />
      <AddButton
        label={t('finance.newTransfer')}
        routeName="FinanceEntryForm"
        params={{ kind: 'transfer' }}
      />
    </>
  );
}
