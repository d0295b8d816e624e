// An opening balance is a debt from before the ledger began. It is never copied to a linked ledger.
import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { createRecordMetadata } from '../../business-time.js';
import { getEditableCounterparty } from '../counterparties/service.js';
import {
  postCounterpartyEntry,
  postFirstCounterpartyEntries,
} from '../ledger/entries.js';
import {
  addOpeningWaivedCents,
  findOpeningBalance,
  insertOpeningBalances,
  upsertOpeningBalance,
} from '../payments/service.js';

/** Returns the `{ businessDate, amountCents }` entries that turn `previous` into `next`. */
function listChanges(previous, next) {
  if (!previous) {
    return [next];
  }
  return previous.businessDate === next.businessDate
    ? [{ ...next, amountCents: next.amountCents - previous.amountCents }]
    : [{ ...previous, amountCents: -previous.amountCents }, next];
}

/**
 * Creates or changes the opening balance `{ counterpartyId, side, amountCents, businessDate? }`. The
 * date is capped at today. A change posts the difference, so earlier values stay visible.
 */
export async function postOpeningBalance(transaction, input) {
  await getEditableCounterparty(transaction, input.counterpartyId);
  const previous = await findOpeningBalance(transaction, input);
  const settledCents = previous
    ? previous.amountCents - previous.payableCents
    : 0;
  if (input.amountCents < settledCents) {
    throw new RuleError(
      'opening_balance_settled',
      `amountCents (${input.amountCents}) is below settledCents (${settledCents})`,
      { settledCents },
    );
  }
  const { occurredAt, businessDate: today } = createRecordMetadata(transaction);
  const businessDate = input.businessDate ?? previous?.businessDate ?? today;
  const openingBalance = {
    ...input,
    id: previous?.id ?? randomUUID(),
    businessDate: businessDate < today ? businessDate : today,
  };
  await upsertOpeningBalance(transaction, openingBalance);
  for (const change of listChanges(previous, openingBalance)) {
    if (change.amountCents !== 0) {
      await postCounterpartyEntry(transaction, {
        ...change,
        kind: 'opening_balance',
        sourceId: openingBalance.id,
        occurredAt,
      });
    }
  }
}

/** The set-based `postOpeningBalance`, dated today, for counterparties that this transaction created. */
export async function postFirstOpeningBalances(transaction, inputs) {
  const { occurredAt, businessDate } = createRecordMetadata(transaction);
  const openingBalances = inputs
    .filter(input => input.amountCents > 0)
    .map(input => ({ ...input, id: randomUUID(), businessDate }));
  postFirstCounterpartyEntries(
    transaction,
    openingBalances.map(({ id, ...openingBalance }) => ({
      ...openingBalance,
      kind: 'opening_balance',
      sourceId: id,
      occurredAt,
    })),
  );
  await insertOpeningBalances(transaction, openingBalances);
}

/** Credits `amountCents` of the opening balance `{ id, counterpartyId, side }`. */
export async function postOpeningWaiver(
  transaction,
  openingBalance,
  amountCents,
) {
  await addOpeningWaivedCents(transaction, openingBalance, amountCents);
  await postCounterpartyEntry(transaction, {
    ...openingBalance,
    ...createRecordMetadata(transaction),
    kind: 'waiver',
    sourceId: openingBalance.id,
    amountCents: -amountCents,
  });
}
