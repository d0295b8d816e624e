import { randomUUID } from 'node:crypto';
import {
  assertCratesOutstanding,
  calculateCreditNote,
} from '@dawnstall/domain/credit-notes';
import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { assertCapability } from '../../authorization.js';
import { createIdempotently } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { listOpenDeposits } from '../crates/deposit-queries.js';
import { getCrateType } from '../crates/service.js';
import {
  findCreditNoteById,
  listCrateReturnCreditNotes,
} from '../credit-notes/queries.js';
import {
  runCounterpartyTransaction,
  runOrderTransaction,
} from '../trades/linked-transactions.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { postCreditNote } from '../trades/post-credit-note.js';
import { postRefunds } from '../trades/post-refunds.js';

export function createCreditNote(context, orderId, input) {
  return runOrderTransaction(context, orderId, lockedContext =>
    createIdempotently(lockedContext, {
      operation: 'createCreditNote',
      content: { ...input, orderId },
      async create(transaction) {
        const order = await getVerifiedOrder(transaction, orderId);
        const { creditNotes } = await postCreditNote(transaction, order, {
          ...input,
          ...calculateCreditNote(order, input),
        });
        return creditNotes.at(-1);
      },
      load: findCreditNoteById,
    }),
  );
}

/** Credits the crates to the oldest open deposits. An altered order takes none, nor does an unpaid one in a refund. */
async function postCrateReturn(transaction, input) {
  const {
    id: crateReturnId,
    counterpartyId,
    crateTypeId,
    refundMethod,
  } = input;
  const [deposits, counterparty] = await Promise.all([
    listOpenDeposits(transaction, input),
    getCounterparty(transaction, counterpartyId),
    getCrateType(transaction, crateTypeId),
  ]);
  if (refundMethod && !counterparty.isWalkIn) {
    assertCapability(transaction, 'manageRecords');
  }
  let creditedCount = 0;
  for (const { orderId, outstandingCount } of deposits) {
    const count = Math.min(outstandingCount, input.count - creditedCount);
    if (count === 0) {
      break;
    }
    const order = await getVerifiedOrder(transaction, orderId);
    if (!order.isAltered && (!refundMethod || order.dueCents === 0)) {
      await postCreditNote(transaction, order, {
        ...calculateCreditNote(order, {
          crateReturns: [{ crateTypeId, count }],
        }),
        id: randomUUID(),
        crateReturnId,
      });
      creditedCount += count;
    }
  }
  if (refundMethod && creditedCount < input.count) {
    throw new RuleError(
      'crate_refund_exceeds_paid',
      `count (${input.count}) exceeds paidCount (${creditedCount})`,
      { paidCount: creditedCount },
    );
  }
  assertCratesOutstanding(input.count, creditedCount);
}

async function refundCrateReturn(
  transaction,
  { id, counterpartyId, direction, refundMethod, totalCents },
) {
  if (refundMethod && totalCents > 0) {
    await postRefunds(transaction, {
      id,
      counterpartyId,
      side: LEDGER_SIDES[direction],
      method: refundMethod,
      amountCents: totalCents,
    });
  }
}

export function createCrateReturn(context, input) {
  async function load(transaction) {
    const creditNotes = await listCrateReturnCreditNotes(transaction, input.id);
    const totalCents = sumBy(creditNotes, creditNote => creditNote.totalCents);
    return { ...input, totalCents, creditNotes };
  }

  return runCounterpartyTransaction(
    context,
    input.counterpartyId,
    lockedContext =>
      createIdempotently(lockedContext, {
        operation: 'createCrateReturn',
        content: input,
        async create(transaction) {
          await postCrateReturn(transaction, input);
          const crateReturn = await load(transaction);
          await refundCrateReturn(transaction, crateReturn);
          return crateReturn;
        },
        load,
      }),
  );
}
