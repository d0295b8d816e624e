import { t } from 'i18next';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { voidCharge } from '../../../api/consignments';
import { IconAvatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { MoneyRow } from '../../../components/finance/MoneyRow';
import { ImageGallery } from '../../../components/images/ImageGallery';
import { KeyFigure } from '../../../components/KeyFigure';
import { DetailRow, SectionHeading } from '../../../components/lists/ListRow';
import { confirmAction, showError } from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { Sheet } from '../../../components/overlays/Sheet';
import { showToast } from '../../../components/overlays/Toast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { VoidedNotice } from '../../../components/VoidFooter';
import { useBusiness, useCanWrite } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatAccountName, joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

const CHARGE_AVATARS = {
  freight: { icon: Truck, tone: 'info' },
  unloading: { icon: Users, tone: 'success' },
  entry_fee: { icon: Ticket, tone: 'info' },
  other_fee: { icon: Coins },
  advance: { icon: HandCoins, tone: 'warning' },
};

function formatPaymentSource({ accountName, method }) {
  return accountName
    ? formatAccountName(accountName)
    : t(`payments.methods.${method}`);
}

function ChargeSheet({ charge, canVoid, onClose }) {
  const business = useBusiness();
  const name = t(`consignments.chargeKinds.${charge.kind}`);

  async function confirmAndVoid() {
    const isConfirmed = await confirmAction({
      title: t('consignments.charges.voidTitle'),
      message: t('consignments.charges.voidMessage', {
        amount: formatAmount(charge.amountCents),
        account: formatPaymentSource(charge),
      }),
      confirmLabel: t('common.void'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await voidCharge(charge.id);
      showToast(t('consignments.charges.voided', { name }));
      onClose();
    }
  }

  const voiding = useAsyncAction(confirmAndVoid, { onError: showError });
  return (
    <Sheet
      title={name}
      leading={<IconAvatar {...CHARGE_AVATARS[charge.kind]} />}
      onDismiss={onClose}
      footer={
        canVoid &&
        !charge.voidedAt && (
          <Button
            label={t('consignments.charges.void')}
            variant="secondary"
            isDisabled={voiding.isRunning}
            onPress={voiding.run}
          />
        )
      }
    >
      <KeyFigure
        label={formatInstant(charge.occurredAt, business)}
        cents={charge.amountCents}
        color={charge.voidedAt ? 'textSecondary' : 'primary'}
      />
      <VoidedNotice voidedAt={charge.voidedAt} />
      <DetailRow
        label={t('finance.accountRoles.expense')}
        value={formatPaymentSource(charge)}
      />
      {Boolean(charge.note) && (
        <DetailRow label={t('finance.note')} value={charge.note} />
      )}
      {charge.imageUrls.length > 0 && (
        <ImageGallery images={charge.imageUrls} />
      )}
    </Sheet>
  );
}

export function ChargesCard({ consignment: { charges, role } }) {
  const canVoid = useCanWrite('manageRecords') && role === 'consignee';
  return (
    charges.length > 0 && (
      <>
        <SectionHeading title={t('consignments.charges.title')} />
        <RowCard>
          {charges.map(charge => (
            <MoneyRow
              key={charge.id}
              avatar={CHARGE_AVATARS[charge.kind]}
              title={t(`consignments.chargeKinds.${charge.kind}`)}
              caption={joinCaption(formatPaymentSource(charge), charge.note)}
              imageCount={charge.imageUrls.length}
              amountCents={charge.amountCents}
              isSigned={false}
              isVoided={Boolean(charge.voidedAt)}
              onPress={() => openOverlay(ChargeSheet, { charge, canVoid })}
            />
          ))}
        </RowCard>
      </>
    )
  );
}
