import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/layout/Screen';
import { LedgerList } from './LedgerList';

export function TransfersTab({ period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <LedgerList
        period={period}
        kind="transfer"
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t('finance.emptyTransfersTitle')}
            message={t('finance.emptyTransfersMessage')}
            isCompact
          />
        }
      />
      <FloatingButton
        label={t('finance.newTransfer')}
        icon={Plus}
        onPress={() =>
          navigation.navigate('FinanceEntryForm', { kind: 'transfer' })
        }
      />
    </>
  );
}
