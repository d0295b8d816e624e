// A draft has `entries`, the goods credits as typed, and `crateCounts` by crate type id. An entry is
// `{ id, lineId, kind, basis, texts }`, where an allowance's `basis` is `amount` or `unitPrice`.
import {
  calculateCreditNote,
  calculateLineRemainder,
  calculateOutstandingCount,
} from '@dawnstall/domain/credit-notes';
import { sumBy } from '@dawnstall/domain/decimal';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { calculateLineCents } from '@dawnstall/domain/orders';
import { parseTypedQty, serializeQty } from '@dawnstall/domain/quantity';
import { groupBy } from 'es-toolkit';

export const EMPTY_DRAFT = { entries: [], crateCounts: {} };

function createLineInput(order, { lineId, kind, basis, texts }) {
  const { unit } = order.lines.find(({ id }) => id === lineId);
  const qty = serializeQty(parseTypedQty(texts.qty || '0', unit));
  if (kind !== 'allowance') {
    return { lineId, kind, qty };
  }
  const typedCents = parseTypedAmount(texts[basis] || '0');
  return {
    lineId,
    kind,
    amountCents:
      basis === 'amount'
        ? typedCents
        : calculateLineCents({ qty, unit, unitPriceCents: typedCents }),
  };
}

/** Returns the `lines` and `crateReturns` of the draft's `CreditNoteInput`. */
export function createCreditInput(order, { entries, crateCounts }) {
  return {
    lines: entries.map(entry => createLineInput(order, entry)),
    crateReturns: Object.entries(crateCounts)
      .filter(([, count]) => count > 0)
      .map(([crateTypeId, count]) => ({ crateTypeId, count })),
  };
}

/** Returns the result of `calculateCreditNote`, whose first `lines` are those of the entries. */
export function valueDraft(order, draft) {
  return calculateCreditNote(
    order,
    createCreditInput(order, { ...EMPTY_DRAFT, ...draft }),
  );
}

/** Returns the names of the texts that the entry's kind and basis use. */
export function listEntryFields({ kind, basis }) {
  if (kind !== 'allowance') {
    return ['qty'];
  }
  return basis === 'amount' ? ['amount'] : ['unitPrice', 'qty'];
}

/** Returns what remains of `line` after the order's credit notes and the valued `draftCredits`. */
export function calculateDraftRemainder(order, line, draftCredits) {
  return calculateLineRemainder(order, line, [
    ...order.creditNotes.flatMap(creditNote => creditNote.lines),
    ...draftCredits,
  ]);
}

/** Returns `{ crateTypeId, crateTypeName, outstandingCount }` for each of the order's crate types. */
export function listOrderCrates(order) {
  return Object.values(
    groupBy(order.deposits, deposit => deposit.crateTypeId),
  ).map(deposits => ({
    crateTypeId: deposits[0].crateTypeId,
    crateTypeName: deposits[0].crateTypeName,
    outstandingCount: sumBy(deposits, deposit =>
      calculateOutstandingCount(order, deposit),
    ),
  }));
}
