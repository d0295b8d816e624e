import { isLotInUse } from '@dawnstall/domain/consignments';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { showError } from '../../../components/overlays/Dialog';
import { showActionMenu } from '../../../components/overlays/OptionSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useCanWrite } from '../../../store/session';
import { confirmAndSendCommand } from './consignmentCommands';

function useMenuActions(consignment) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTrade = useCanWrite();
  const canManage = useCanWrite('manageRecords');
  const { id: consignmentId, role, status, lots } = consignment;
  const request = useAsyncAction(
    async command => {
      const isSent = await confirmAndSendCommand(consignment, command);
      if (isSent && command === 'void') {
        navigation.goBack();
      }
      // A block also hides the consignee's settlements, which may be open beneath this screen.
      if (isSent && command === 'block') {
        navigation.popToTop();
      }
    },
    { onError: showError },
  );
  const createCommandAction = (command, icon, tone) => ({
    label: t(`consignments.commands.${command}.label`),
    icon,
    tone,
    onPress: () => request.run(command),
  });

  if (role === 'consignor') {
    return canManage ? [createCommandAction('block', Ban, 'error')] : [];
  }
  const canChange = canManage && (status === 'open' || status === 'closed');
  const isUnused = !lots.some(isLotInUse);
  return compact([
    canTrade &&
      status === 'open' && {
        label: t('losses.record'),
        icon: PackageX,
        onPress: () =>
          navigation.navigate('LossForm', {
            productId: lots.length === 1 ? lots[0].id : undefined,
          }),
      },
    canChange && {
      label: t('consignments.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ConsignmentForm', { consignmentId }),
    },
    canChange && status === 'closed' && createCommandAction('reopen', Undo2),
    canChange &&
      isUnused &&
      status === 'open' &&
      createCommandAction('close', PackageCheck),
    canChange && isUnused && createCommandAction('void', Trash, 'error'),
  ]);
}

export function ConsignmentMenu({ consignment }) {
  const { t } = useTranslation();
  const actions = useMenuActions(consignment);
  return (
    actions.length > 0 && (
      <IconButton
        label={t('orderDetail.moreActions')}
        icon={EllipsisVertical}
        onPress={() => showActionMenu({ title: consignment.number, actions })}
      />
    )
  );
}
