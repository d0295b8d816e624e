import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { calculatePayableCents } from '@dawnstall/domain/orders';
import { MANUAL_PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import {
  acceptPayment,
  assignPaymentAccount,
  rejectPayment,
  withdrawPayment,
} from '../../api/payments';
import { formatAccountName } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { TextPromptSheet } from '../forms/TextPromptSheet';
import { confirmAction } from '../overlays/Dialog';
import { pickOption } from '../overlays/OptionSheet';
import { openOverlay } from '../overlays/overlayStore';
import { showToast } from '../overlays/Toast';
import { PaymentSheet } from './PaymentSheet';

function formatPaymentResult(
  { status, amountCents, allocatedCents },
  direction,
) {
  const amount = formatAmount(amountCents);
  if (status === 'pending') {
    return t('linkedTrades.reported', { amount });
  }
  return allocatedCents > 0
    ? t('payments.recorded', { amount })
    : t('payments.recordedAsPrepayment', { amount, context: direction });
}

/** Asks for a payment on `order`, and passes its `{ id, amountCents, method }` to `savePayment`. */
export async function promptForPayment({ title, order, savePayment }) {
  const id = createUuid();
  const payment = await openOverlay(PaymentSheet, {
    title,
    order,
    methods: MANUAL_PAYMENT_METHODS,
    initialTender: {
      method: 'cash',
      amountCents: calculatePayableCents(order),
    },
    saveTender: tender => savePayment({ id, ...tender }),
  });
  if (payment) {
    showToast(formatPaymentResult(payment, order.direction));
  }
}

export async function acceptReport({ id, amountCents }) {
  await acceptPayment(id);
  showToast(t('payments.recorded', { amount: formatAmount(amountCents) }));
}

export function promptToRejectReport({ id }) {
  return openOverlay(TextPromptSheet, {
    title: t('linkedTrades.rejectTitle'),
    caption: t('linkedTrades.rejectCaption'),
    label: t('linkedTrades.reason'),
    initialText: t('linkedTrades.defaultRejectReason'),
    maxLength: MAX_NOTE_LENGTH,
    submitLabel: t('linkedTrades.rejectTitle'),
    saveText: reason => rejectPayment(id, reason),
  });
}

export async function confirmAndWithdrawReport({ id, amountCents }) {
  const isConfirmed = await confirmAction({
    title: t('linkedTrades.withdrawTitle'),
    message: t('linkedTrades.withdrawMessage', {
      amount: formatAmount(amountCents),
    }),
    confirmLabel: t('linkedTrades.withdraw'),
  });
  if (isConfirmed) {
    await withdrawPayment(id);
  }
}

/** Offers the method's account first. A clerk, who cannot list `accounts`, gets only that one. */
export async function pickPaymentAccount({ id, method }, accounts = []) {
  const methodAccount = accounts.find(
    ({ defaultMethod }) => defaultMethod === method,
  );
  const option = await pickOption({
    title: t('linkedTrades.accountTitle'),
    value: null,
    options: [
      {
        label: methodAccount
          ? formatAccountName(methodAccount.name)
          : t(`payments.defaultAccounts.${method}`),
        caption: t('linkedTrades.suggestedAccount'),
      },
      ...accounts
        .filter(account => account !== methodAccount && !account.archived)
        .map(account => ({
          value: account.id,
          label: formatAccountName(account.name),
        })),
    ],
  });
  if (option) {
    await assignPaymentAccount(id, option.value);
    showToast(t('linkedTrades.accountAssigned', { name: option.label }));
  }
}
