import { sumBy } from '@dawnstall/domain/decimal';
import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { t } from 'i18next';
import {
  blockSender,
  confirmOrders,
  disputeOrder,
  fetchConfirmationPreview,
  removeCancelledStock,
} from '../../../api/linkedTrades';
import { TextPromptSheet } from '../../../components/forms/TextPromptSheet';
import {
  confirmAction,
  showError,
  showMessage,
} from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { showToast } from '../../../components/overlays/Toast';
import { formatError } from '../../../utils/formatError';
import { formatAmount } from '../../../utils/formatNumbers';
import { ConfirmationSheet } from './ConfirmationSheet';

export async function promptToConfirmOrder(order) {
  const preview = await fetchConfirmationPreview(order.id);
  if (await openOverlay(ConfirmationSheet, { order, preview })) {
    showToast(t('linkedTrades.confirmed', { count: 1 }));
  }
}

/** `items` are the action items that the user sees, so an order that arrives later is not included. */
export async function confirmAllOrders(items) {
  const isConfirmed = await confirmAction({
    tone: 'info',
    title: t('linkedTrades.confirmAllTitle', { count: items.length }),
    message: t('linkedTrades.confirmAllMessage', {
      amount: formatAmount(sumBy(items, item => item.amountCents)),
    }),
    confirmLabel: t('linkedTrades.confirm'),
  });
  if (!isConfirmed) {
    return;
  }
  const { confirmedIds, skipped } = await confirmOrders(
    items.map(item => item.id),
  );
  if (skipped.length > 0) {
    await showMessage({
      title: t('linkedTrades.skippedTitle', { count: skipped.length }),
      message: formatError(skipped[0]),
    });
  }
  if (confirmedIds.length > 0) {
    showToast(t('linkedTrades.confirmed', { count: confirmedIds.length }));
  }
}

export function promptToDisputeOrder({ id, link, counterparty }) {
  return openOverlay(TextPromptSheet, {
    title: t('linkedTrades.disputeTitle'),
    caption: t('linkedTrades.disputeCaption', { name: counterparty.name }),
    label: t('linkedTrades.disputeLabel'),
    initialText: link.disputeReason ?? '',
    maxLength: MAX_NOTE_LENGTH,
    submitLabel: t('linkedTrades.sendDispute'),
    saveText: reason => disputeOrder(id, reason),
  });
}

export async function confirmAndBlockSender(
  { id, counterparty: { name } },
  onBlocked,
) {
  const isConfirmed = await confirmAction({
    title: t('linkedTrades.blockTitle', { name }),
    message: t('linkedTrades.blockMessage'),
    confirmLabel: t('linkedTrades.block'),
    isDestructive: true,
  });
  if (!isConfirmed) {
    return;
  }
  try {
    await blockSender(id);
    showToast(t('linkedTrades.blocked', { name }));
    onBlocked();
  } catch (error) {
    await showError(error);
  }
}

export async function removeStock(orderId) {
  await removeCancelledStock(orderId);
  showToast(t('linkedTrades.stockRemoved'));
}
