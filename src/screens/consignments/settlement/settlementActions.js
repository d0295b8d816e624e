import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { calculatePayableCents } from '@dawnstall/domain/orders';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import {
  confirmSettlement,
  disputeSettlement,
} from '../../../api/consignments';
import { payOrder } from '../../../api/orders';
import { AmountPanel } from '../../../components/AmountPanel';
import { TextPromptSheet } from '../../../components/forms/TextPromptSheet';
import { promptForPayment } from '../../../components/orders/paymentActions';
import { confirmAction } from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { showToast } from '../../../components/overlays/Toast';
import { formatAmountLabel } from '../formatConsignments';

/** The consignor reads the consignee's record until it confirms, and its own afterwards. */
export function isAwaitingOwnConfirmation({ role, confirmationStatus }) {
  return role === 'consignor' && confirmationStatus !== 'confirmed';
}

/** A settlement is paid and verified as an order is, so it shares the order's components. */
export function convertSettlementToOrder(settlement) {
  return {
    ...settlement,
    kind: 'settlement',
    direction: settlement.side === 'payable' ? 'purchase' : 'sale',
  };
}

async function promptToConfirm({ id, changes }) {
  const isConfirmed = await confirmAction({
    tone: 'info',
    title: t('consignments.settlement.confirmTitle'),
    message: t('consignments.settlement.confirmMessage'),
    content: (
      <AmountPanel
        label={formatAmountLabel(changes.amountCents, 'consignor')}
        cents={Math.abs(changes.amountCents)}
      />
    ),
    confirmLabel: t('consignments.settlement.confirm'),
  });
  if (isConfirmed) {
    await confirmSettlement(id);
    showToast(t('consignments.settlement.confirmed'));
  }
}

function promptToDispute({ id, counterpartyName: name, disputeReason }) {
  return openOverlay(TextPromptSheet, {
    title: t('consignments.settlement.disputeTitle'),
    caption: t('consignments.settlement.disputeCaption', { name }),
    label: t('linkedTrades.disputeLabel'),
    submitLabel: t('linkedTrades.sendDispute'),
    initialText: disputeReason ?? '',
    maxLength: MAX_NOTE_LENGTH,
    saveText: reason => disputeSettlement(id, reason),
  });
}

/** Returns the `ActionFooter` actions. An altered settlement can be neither confirmed nor shared. */
export function listSettlementActions(settlement, navigation, { canAnswer }) {
  const { id, isAltered } = settlement;
  if (isAwaitingOwnConfirmation(settlement)) {
    return compact([
      canAnswer && {
        label: t('linkedTrades.dispute'),
        variant: 'secondary',
        onPress: () => promptToDispute(settlement),
      },
      canAnswer &&
        !isAltered && {
          label: t('consignments.settlement.confirm'),
          onPress: () => promptToConfirm(settlement),
        },
    ]);
  }
  const order = convertSettlementToOrder(settlement);
  const isPayable = calculatePayableCents(order) > 0;
  const title = t(`consignments.settlement.paymentActions.${settlement.side}`);
  return compact([
    !isAltered && {
      label: t('consignments.settlement.share'),
      variant: isPayable ? 'secondary' : 'primary',
      onPress: () =>
        navigation.navigate('SettlementImage', { settlementId: id }),
    },
    isPayable && {
      label: title,
      onPress: () =>
        promptForPayment({
          title,
          order,
          savePayment: input => payOrder(id, input),
        }),
    },
  ]);
}
