import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useSettlementQuery } from '../../../api/consignments';
import { createSettlementExportRequest } from '../../../api/exports';
import { ActionFooter } from '../../../components/ActionFooter';
import { IconAvatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { ExportButton } from '../../../components/exports/ExportButton';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { DetailRow, ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { PaymentProgress } from '../../../components/orders/PaymentProgress';
import { PaymentsCard } from '../../../components/orders/PaymentsCard';
import { VerificationCard } from '../../../components/orders/VerificationCard';
import { QueryView } from '../../../components/QueryView';
import { formatPlate } from '../../../components/vehicles/formatPlate';
import { useCanWrite } from '../../../store/session';
import { formatDate } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { AmountCard } from '../AmountCard';
import { LotCard } from '../LotProgress';
import { ConfirmationBadge } from '../StatusBadges';
import { formatSettlementTitle, listSettlementRows } from './formatSettlement';
import {
  convertSettlementToOrder,
  isAwaitingOwnConfirmation,
  listSettlementActions,
} from './settlementActions';

function ConfirmationNotice({ settlement }) {
  const { t } = useTranslation();
  const {
    role,
    confirmationStatus,
    counterpartyName: name,
    disputeReason: reason,
  } = settlement;
  if (confirmationStatus === 'disputed') {
    return (
      <Notice
        tone="error"
        message={t(`consignments.settlement.disputeNotices.${role}`, {
          name,
          reason,
        })}
      />
    );
  }
  return (
    isAwaitingOwnConfirmation(settlement) &&
    !settlement.isAltered && (
      <Notice message={t('consignments.settlement.confirmHint')} />
    )
  );
}

function SettlementDetail({ settlement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { consignmentId, role, changes, lots, plate, isAltered } = settlement;
  const order = convertSettlementToOrder(settlement);
  const canAnswer = useCanWrite('manageRecords');
  const actions = listSettlementActions(settlement, navigation, { canAnswer });
  return (
    <>
      <CounterpartyBar
        name={settlement.counterpartyName}
        note={settlement.consigneeNumber}
      />
      <SyncBanner />
      <ScreenContent canRefresh>
        {isAltered && <VerificationCard order={order} />}
        <ConfirmationNotice settlement={settlement} />
        <AmountCard
          role={role}
          amountCents={changes.amountCents}
          isSettled={order.dueCents < order.totalCents}
          badge={<ConfirmationBadge status={settlement.confirmationStatus} />}
          rows={listSettlementRows(settlement)}
        >
          <PaymentProgress order={order} />
          {settlement.number !== settlement.consigneeNumber && (
            <DetailRow
              label={t('consignments.settlement.ownNumber')}
              value={settlement.number}
            />
          )}
        </AmountCard>
        <PaymentsCard
          order={order}
          isReadOnly={isAwaitingOwnConfirmation(settlement)}
        />
        {!isAltered && <VerificationCard order={order} />}
        {lots.map(lot => (
          <LotCard key={lot.id} lot={lot} isClosed />
        ))}
        <RowCard>
          <ListRow
            leading={<IconAvatar icon={Truck} tone="warning" />}
            title={t('consignments.detailTitle', {
              number: settlement.consignmentNumber,
            })}
            caption={joinCaption(
              plate && formatPlate(plate),
              formatDate(settlement.receivedDate),
            )}
            onPress={() =>
              navigation.navigate(
                'ConsignmentDetail',
                { consignmentId },
                { pop: true },
              )
            }
            hasChevron
          />
        </RowCard>
      </ScreenContent>
      {actions.length > 0 && <ActionFooter actions={actions} />}
    </>
  );
}

export function SettlementDetailScreen({ route }) {
  const { settlementId } = route.params;
  const query = useSettlementQuery(settlementId);
  return (
    <Screen>
      <StackHeader title={formatSettlementTitle(query.data ?? {})}>
        {query.data && !query.data.isAltered && (
          <ExportButton request={createSettlementExportRequest(settlementId)} />
        )}
      </StackHeader>
      <QueryView query={query}>
        {settlement => <SettlementDetail settlement={settlement} />}
      </QueryView>
    </Screen>
  );
}
