// Stands in for the phone's store. The browser is the store account, and the panel picks the outcome.
import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';
import { v4 as createUuid } from 'uuid';

const RECEIPT_KEY = 'billing:receipt';
/** Every outcome but `success` is the error code of a purchase. */
const OUTCOME_LABELS = {
  success: 'Succeeds',
  purchase_cancelled: 'Is cancelled',
  purchase_failed: 'Fails',
  purchase_pending: 'Stays pending',
  already_subscribed: 'Was made before',
  store_unavailable: 'Is unavailable',
};

const outcomeSelect = document.createElement('select');
outcomeSelect.id = 'store-outcome';
Object.entries(OUTCOME_LABELS).forEach(([outcome, label]) =>
  outcomeSelect.add(new Option(label, outcome)),
);
const outcomeLabel = document.createElement('label');
outcomeLabel.append('Store purchase ', outcomeSelect);
document.getElementById('panel').append(outcomeLabel);

let isPaymentPending = false;

function readReceipt() {
  return JSON.parse(localStorage.getItem(RECEIPT_KEY));
}

function saveReceipt(receipt) {
  localStorage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
  return receipt;
}

function issueReceipt() {
  const storeTxId = createUuid();
  return saveReceipt({
    productId: PRO_PRODUCT_ID,
    storeTxId,
    expiresAt: null,
    proof: `test:${storeTxId}`,
    isFinished: false,
  });
}

function createOutcomeError() {
  const code = outcomeSelect.value;
  return Object.assign(new Error(`store outcome is ${code}`), { code });
}

export const billing = {
  store: 'app_store',
  async getProduct() {
    if (outcomeSelect.value === 'store_unavailable') {
      throw createOutcomeError();
    }
    return {
      productId: PRO_PRODUCT_ID,
      displayPrice: '¥298.00',
      period: 'P1Y',
    };
  },
  async purchase() {
    isPaymentPending = outcomeSelect.value === 'purchase_pending';
    if (outcomeSelect.value !== 'success') {
      throw createOutcomeError();
    }
    return issueReceipt();
  },
  restore: async () =>
    readReceipt() ??
    (outcomeSelect.value === 'already_subscribed' ? issueReceipt() : null),
  listUnfinishedReceipts: async () =>
    [readReceipt()].filter(receipt => receipt && !receipt.isFinished),
  async finishTransaction(receipt) {
    saveReceipt({ ...receipt, isFinished: true });
  },

  /** Choosing `success` completes a pending payment. */
  subscribe(listener) {
    function completePendingPayment() {
      if (isPaymentPending && outcomeSelect.value === 'success') {
        isPaymentPending = false;
        issueReceipt();
        listener();
      }
    }
    outcomeSelect.addEventListener('change', completePendingPayment);
    return () =>
      outcomeSelect.removeEventListener('change', completePendingPayment);
  },
};
