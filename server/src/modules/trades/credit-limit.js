import { RuleError } from '@dawnstall/domain/errors';
import { exceedsCreditLimit } from '@dawnstall/domain/orders';
import { createNotification } from '../notifications/service.js';

/**
 * Refuses a sale beyond the credit limit, or tells the owner of one that has consent. `counterparty`
 * was read before the sale, which adds `addedCents` to its receivable.
 */
export async function enforceCreditLimit(
  transaction,
  sale,
  { counterparty, addedCents, hasConsent },
) {
  if (!exceedsCreditLimit(counterparty, addedCents)) {
    return;
  }
  const { name, creditLimitCents, receivableCents } = counterparty;
  if (!hasConsent) {
    throw new RuleError(
      'credit_limit_exceeded',
      `receivableCents (${receivableCents}) plus addedCents (${addedCents}) exceeds creditLimitCents (${creditLimitCents})`,
      { creditLimitCents, receivableCents },
    );
  }
  await createNotification(transaction, {
    type: 'credit_limit_exceeded',
    recordType: 'order',
    recordId: sale.id,
    capability: 'manageBusiness',
    params: {
      name,
      orderNumber: sale.number,
      creditLimitCents,
      receivableCents: receivableCents + addedCents,
    },
  });
}
