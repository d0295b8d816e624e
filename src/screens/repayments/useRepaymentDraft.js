import {
  canWaiveRemainder,
  isSharedPayment,
  planRepayment,
} from '@dawnstall/domain/credit';
import { sumBy } from '@dawnstall/domain/decimal';
import { MAX_AMOUNT_CENTS } from '@dawnstall/domain/limits';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { useState } from 'react';
import { formatAmountInput } from '../../utils/formatNumbers';

/** Without a selection, one last item stands for the open orders that the server did not list. */
function selectItems({ items, dueCents }, itemIds) {
  if (itemIds) {
    return items.filter(item => itemIds.includes(item.id));
  }
  return [
    ...items,
    { payableCents: dueCents - sumBy(items, item => item.dueCents) },
  ];
}

/**
 * Holds the form's input and plans it as the server will. Until the user types an `amountText`, the
 * amount is what the selected items owe. Undefined `itemIds` selects them all.
 */
export function useRepaymentDraft({ counterparty, side, openItems }) {
  const isLinkedSeller =
    side === 'payable' && Boolean(counterparty.linkedBusinessId);
  const [changes, setChanges] = useState({});
  // A prepayment that a buyer can refund is not in the seller's ledger, so it cannot pay a shared order.
  const usesPrepayment = !isLinkedSeller || openItems.refundableCents === 0;
  const draft = { method: 'cash', usesPrepayment, ...changes };
  const input = {
    items: selectItems(openItems, draft.itemIds),
    prepaymentCents: draft.usesPrepayment ? openItems.prepaymentCents : 0,
  };
  const fullCents = planRepayment({ ...input, amountCents: 0 }).remainingCents;
  const amountText =
    draft.amountText ??
    formatAmountInput(Math.min(fullCents, MAX_AMOUNT_CENTS));
  const amountCents = parseTypedAmount(amountText || '0');
  const plan = planRepayment({ ...input, amountCents });
  const paidItems = plan.allocations
    .filter(({ paidCents }) => paidCents > 0)
    .map(({ item }) => item);
  const canWaive = canWaiveRemainder(plan, side);
  return {
    ...draft,
    amountText,
    amountCents,
    fullCents,
    plan,
    canWaive,
    // Consent covers one amount, so it lapses when the remainder changes.
    waiverCents:
      canWaive && draft.waiverCents === plan.remainingCents
        ? draft.waiverCents
        : 0,
    isReport: isLinkedSeller && amountCents > 0 && isSharedPayment(paidItems),
    isDirty: Object.keys(changes).length > 0,
    update: update => setChanges(current => ({ ...current, ...update })),
  };
}
