import { isIncomingOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { showActionMenu } from '../../../components/overlays/OptionSheet';
import { useCapability } from '../../../store/session';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { confirmAndBlockSender } from '../linked/linkedOrderActions';
import { confirmAndCancelOrder } from './orderActions';
import { useCanCancelOrder } from './useCanCancelOrder';

export function OrderMenu({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCancel = useCanCancelOrder(order);
  const canBlock = useCapability('manageRecords') && isIncomingOrder(order);
  const { counterpartyId } = order;
  const actions = [
    counterpartyId && {
      label: t('counterparties.detailTitle'),
      caption: formatCounterpartyName(order.counterparty),
      icon: UserRound,
      tone: 'info',
      onPress: () =>
        navigation.navigate('CounterpartyDetail', { counterpartyId }),
    },
    canCancel && {
      label: t('orderDetail.cancel'),
      icon: Ban,
      tone: 'error',
      onPress: () => confirmAndCancelOrder(order),
    },
    canBlock && {
      label: t('linkedTrades.blockSender'),
      caption: t('linkedTrades.blockHint'),
      icon: UserRoundX,
      tone: 'error',
      onPress: () => confirmAndBlockSender(order, navigation.goBack),
    },
  ].filter(Boolean);
  const title = t('orderDetail.moreActions');
  return (
    actions.length > 0 && (
      <IconButton
        label={title}
        icon={EllipsisVertical}
        onPress={() => showActionMenu({ title, actions })}
      />
    )
  );
}
