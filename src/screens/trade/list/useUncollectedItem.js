import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../../api/counterparties';

/** Returns the action item that filters the list to unpaid walk-in sales, while there are any. */
export function useUncollectedItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walkIn = useCounterpartiesQuery().data?.find(
    ({ isWalkIn }) => isWalkIn,
  );
  return (
    walkIn?.receivableCents > 0 && {
      icon: HandCoins,
      tone: 'warning',
      title: t('sale.toCollect'),
      caption: t('sale.toCollectHint'),
      cents: walkIn.receivableCents,
      onPress: () =>
        navigation.replaceParams({
          status: 'unpaid',
          counterpartyId: walkIn.id,
        }),
    }
  );
}
