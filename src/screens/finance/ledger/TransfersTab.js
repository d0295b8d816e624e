import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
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
        emptyTitle={t('finance.emptyTransfersTitle')}
        emptyMessage={t('finance.emptyTransfersMessage')}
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
