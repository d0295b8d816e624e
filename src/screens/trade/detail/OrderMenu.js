import { isIncomingOrder, isReceivedOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { showActionMenu } from '../../../components/overlays/OptionSheet';
import { useCanWrite } from '../../../store/session';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { confirmAndBlockSender } from '../linked/linkedOrderActions';
import { getOrderForm } from '../orderForms';
import { confirmAndCancelOrder, openCorrectionForm } from './orderActions';
import { useCanCancelOrder } from './useCanCancelOrder';

export function OrderMenu({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCancel = useCanCancelOrder(order);
  const canTrade = useCanWrite();
  const canManage = useCanWrite('manageRecords');
  const canBlock = canManage && isIncomingOrder(order);
  const canAmend = canCancel && !order.isAltered;
  const { id, counterpartyId, direction } = order;
  const actions = [
    canAmend &&
      canManage && {
        label: t('creditNotes.title'),
        caption: t('orderDetail.creditHint'),
        icon: Undo2,
        tone: 'warning',
        onPress: () => navigation.navigate('CreditNoteForm', { orderId: id }),
      },
    canAmend && {
      label: t('orderDetail.correct'),
      caption: t('orderDetail.correctHint'),
      icon: Pencil,
      tone: 'info',
      onPress: () =>
        openCorrectionForm(order, navigation, { canCredit: canManage }),
    },
    canTrade &&
      !isReceivedOrder(order) && {
        label: t('orderDetail.copy', { context: direction }),
        caption: t('orderDetail.copyHint'),
        icon: Repeat,
        tone: 'success',
        onPress: () =>
          navigation.navigate(getOrderForm(direction).routeName, {
            copyOrderId: id,
          }),
      },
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
