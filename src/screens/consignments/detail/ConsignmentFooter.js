import { isLotInUse } from '@dawnstall/domain/consignments';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../../components/ActionFooter';
import { useCanWrite } from '../../../store/session';
import { confirmAndSendCommand } from './consignmentCommands';

function useMainAction(consignment) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTrade = useCanWrite();
  const canManage = useCanWrite('manageRecords');
  const { id: consignmentId, role, status, needsSettlement } = consignment;
  const settlementId = consignment.settlements?.at(-1)?.id;

  if (role === 'consignee' && canTrade && status === 'open') {
    return canManage && consignment.lots.some(isLotInUse)
      ? {
          label: t('consignments.commands.close.label'),
          onPress: () => confirmAndSendCommand(consignment, 'close'),
        }
      : {
          label: t('sale.title'),
          onPress: () => navigation.navigate('NewSale'),
        };
  }
  if (role === 'consignee' && canManage && needsSettlement) {
    return {
      label: settlementId
        ? t('consignments.settleChanges')
        : t('consignments.settle'),
      onPress: () => navigation.navigate('SettlementForm', { consignmentId }),
    };
  }
  return (
    settlementId && {
      label: t('consignments.viewSettlement'),
      onPress: () => navigation.navigate('SettlementDetail', { settlementId }),
    }
  );
}

export function ConsignmentFooter({ consignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTrade = useCanWrite();
  const {
    id: consignmentId,
    counterpartyName: consignorName,
    role,
    status,
  } = consignment;
  const actions = compact([
    role === 'consignee' &&
      canTrade && {
        label: t('consignments.charges.add'),
        variant: 'secondary',
        onPress: () =>
          navigation.navigate('ConsignmentChargeForm', {
            consignmentId,
            consignorName,
          }),
      },
    useMainAction(consignment),
  ]);
  return (
    status !== 'voided' &&
    actions.length > 0 && <ActionFooter actions={actions} />
  );
}
