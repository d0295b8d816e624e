import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { IconAvatar } from '../../../components/Avatar';
import { TextButton } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ScreenContent } from '../../../components/layout/Screen';
import { DetailRow, ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { RowActions } from '../../../components/orders/RowActions';
import { Caption } from '../../../components/Text';
import { useBusiness, useCanWrite } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatAmount } from '../../../utils/formatNumbers';
import { AmountCard } from '../AmountCard';
import { ChargesCard } from '../charges/ChargesCard';
import { listAmountRows } from '../formatConsignments';
import { LotCard } from '../LotProgress';
import { formatSettlementTitle } from '../settlement/formatSettlement';
import { ConfirmationBadge, ConsignmentStatusBadge } from '../StatusBadges';
import { confirmAndSendCommand } from './consignmentCommands';

function SettlementsCard({ settlements }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      {settlements.map(
        (
          { id, number, amountCents, dueCents, confirmationStatus },
          settlementIndex,
        ) => (
          <ListRow
            key={id}
            leading={<IconAvatar icon={FileCheck} tone="success" />}
            title={formatSettlementTitle({ settlementIndex })}
            caption={number}
            badge={
              confirmationStatus && (
                <ConfirmationBadge status={confirmationStatus} />
              )
            }
            onPress={() =>
              navigation.navigate('SettlementDetail', { settlementId: id })
            }
          >
            <Amount cents={amountCents} />
            <Caption color={dueCents === 0 ? 'success' : 'warning'}>
              {dueCents === 0
                ? t('orderDetail.nothingDue')
                : t('orders.amountDue', {
                    amount: formatAmount(Math.abs(dueCents)),
                  })}
            </Caption>
          </ListRow>
        ),
      )}
    </RowCard>
  );
}

function SharingCard({ consignment }) {
  const { t } = useTranslation();
  const { isShared, canShare, counterpartyName: name } = consignment;
  const unsharedState = canShare ? 'available' : 'unavailable';
  const state = isShared ? 'shared' : unsharedState;
  const command = isShared ? 'unshare' : 'share';
  return (
    <Card isPadded={false}>
      <ListRow
        leading={
          <IconAvatar icon={Radio} tone={isShared ? 'success' : 'neutral'} />
        }
        title={t(`consignments.sharing.${state}.title`)}
        caption={t(`consignments.sharing.${state}.caption`, { name })}
      />
      {state !== 'unavailable' && (
        <RowActions
          actions={[
            {
              label: t(`consignments.commands.${command}.label`),
              onPress: () => confirmAndSendCommand(consignment, command),
            },
          ]}
        />
      )}
    </Card>
  );
}

function StatusNotices({ consignment }) {
  const { t } = useTranslation();
  const { role, status, needsSettlement, unsettledCents, unsyncedCount } =
    consignment;
  return (
    <>
      {unsyncedCount > 0 && (
        <Notice
          tone="neutral"
          message={t('consignments.includesUnsynced', { count: unsyncedCount })}
        />
      )}
      {role === 'consignor' && status === 'open' && (
        <Notice message={t('consignments.liveHint')} />
      )}
      {status === 'settled' &&
        needsSettlement &&
        unsettledCents !== undefined && (
          <Notice
            tone="warning"
            message={t('consignments.changedHint', {
              amount: formatAmount(unsettledCents),
            })}
          />
        )}
    </>
  );
}

function TraceButton({ consignmentId, lotId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('traceability.buyersAndCertificates')}
      onPress={() =>
        navigation.navigate('ConsignedLotDetail', { consignmentId, lotId })
      }
    />
  );
}

export function OverviewTab({ consignment }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { role, status, totals, lots, settlements, note, closedAt } =
    consignment;
  const canChangeSharing =
    useCanWrite('manageRecords') && role === 'consignee' && status !== 'voided';
  const badge = <ConsignmentStatusBadge consignment={consignment} />;
  return (
    <ScreenContent canRefresh>
      <StatusNotices consignment={consignment} />
      {totals && (
        <AmountCard
          role={role}
          amountCents={totals.amountCents}
          isSettled={status === 'settled'}
          badge={badge}
          rows={listAmountRows(consignment)}
        />
      )}
      {settlements?.length > 0 && <SettlementsCard settlements={settlements} />}
      {lots.map(lot => (
        <LotCard key={lot.id} lot={lot} isClosed={Boolean(closedAt)}>
          {consignment.role === 'consignee' && (
            <TraceButton consignmentId={consignment.id} lotId={lot.id} />
          )}
        </LotCard>
      ))}
      <ChargesCard consignment={consignment} />
      {canChangeSharing && <SharingCard consignment={consignment} />}
      <Card>
        {!totals && (
          <DetailRow label={t('verification.fields.status')}>{badge}</DetailRow>
        )}
        <DetailRow
          label={t('consignments.arrived')}
          value={formatInstant(consignment.occurredAt, business)}
        />
        {Boolean(closedAt) && (
          <DetailRow
            label={t('consignments.closedAt')}
            value={formatInstant(closedAt, business)}
          />
        )}
        {Boolean(note) && <DetailRow label={t('finance.note')} value={note} />}
      </Card>
    </ScreenContent>
  );
}
