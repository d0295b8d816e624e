import { RuleError } from '@dawnstall/domain/errors';
import { runBusinessTransaction } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { lockCurrentUser } from '../auth/users.js';
import { readProfile } from './profile.js';
import { findMembership } from './queries.js';
import { getMember, saveMember } from './service.js';

/** Moves an open invitation to `status`. Repeating the same answer changes nothing. */
async function applyAnswer(transaction, id, status) {
  const member = await getMember(transaction, id);
  if (member.status === 'invited') {
    await saveMember(transaction, {
      ...member,
      status,
      ...(status === 'active' && {
        userId: transaction.userId,
        joinedAt: transaction.now,
      }),
    });
  } else if (member.status !== status) {
    throw new RuleError(
      'invitation_closed',
      `member (${id}) has status (${member.status})`,
    );
  }
  return readProfile(transaction);
}

function answerInvitation(context, id, status) {
  return context.db.runTransaction(async db => {
    const { phone } = await lockCurrentUser({ ...context, db });
    const { businessId } = requireRecord(
      await findMembership({ db }, { id, phone }),
      'invitation',
      id,
    );
    return runBusinessTransaction({ ...context, db, businessId }, transaction =>
      applyAnswer(transaction, id, status),
    );
  });
}

export function acceptInvitation(context, id) {
  return answerInvitation(context, id, 'active');
}

export function declineInvitation(context, id) {
  return answerInvitation(context, id, 'removed');
}
