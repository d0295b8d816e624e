import { randomUUID } from 'node:crypto';
import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { findLink } from '../links/counterparty-queries.js';
import { findMirror, mirrorPayment } from './payment-mirror.js';
import { storePayment } from './postings.js';
import { listPrepayments } from './prepayments.js';
import { notifyAboutPayment } from './trade-notifications.js';

/** Only the seller refunds a prepayment that is in both ledgers. */
export async function filterRefundablePrepayments(context, party, prepayments) {
  const link =
    party.side === 'payable' && (await findLink(context, party.counterpartyId));
  return prepayments.filter(({ linkId }) => !link || linkId !== link.id);
}

export function assertPrepaymentsCover(prepayments, amountCents) {
  const prepaymentCents = sumBy(
    prepayments,
    payment => payment.unallocatedCents,
  );
  if (amountCents > prepaymentCents) {
    throw new RuleError(
      'prepayment_exceeded',
      `amountCents (${amountCents}) exceeds prepaymentCents (${prepaymentCents})`,
      { prepaymentCents },
    );
  }
}

/**
 * Returns the newest prepayments first. Each gets a refund of its own, so that a refund is in
 * exactly the ledgers that its payment is in. The first has the request's id.
 */
export async function postRefunds(transaction, input) {
  const prepayments = await filterRefundablePrepayments(
    transaction,
    input,
    await listPrepayments(transaction, input),
  );
  assertPrepaymentsCover(prepayments, input.amountCents);
  const account = await resolvePaymentAccount(transaction, input);
  let remainingCents = input.amountCents;
  while (remainingCents > 0) {
    const payment = prepayments.pop();
    const refund = await storePayment(
      transaction,
      {
        ...input,
        id: remainingCents === input.amountCents ? input.id : randomUUID(),
        amountCents: -Math.min(remainingCents, payment.unallocatedCents),
        refundedPaymentId: payment.id,
      },
      account,
    );
    remainingCents += refund.amountCents;
    if (await findMirror(transaction, payment)) {
      await mirrorPayment(transaction, payment, []);
      await notifyAboutPayment(
        await findMirror(transaction, { ...refund, linkId: payment.linkId }),
        'refund_recorded',
      );
    }
  }
}
