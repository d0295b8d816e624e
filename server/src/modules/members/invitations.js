import { RuleError } from '@dawnstall/domain/errors';
import { requireRecord } from '../../errors.js';
import { lockCurrentUser } from '../auth/users.js';
import { readProfile } from './profile.js';
import { findMembership } from './queries.js';
import { getMember, runMembershipTransaction, saveMember } from './service.js';

/** Moves an open invitation to `status`. Repeating the same answer changes nothing. */
async function applyAnswer(transaction, id, { status, userId }) {
  const member = await getMember(transaction, id);
  if (member.status === 'invited') {
    await saveMember(transaction, {
      ...member,
      status,
      ...(status === 'active' && { userId, joinedAt: transaction.now }),
    });
  } else if (member.status !== status) {
    throw new RuleError(
      'invitation_closed',
      `member (${id}) has status (${member.status})`,
    );
  }
}

function answerInvitation(context, id, status) {
  return context.db.runTransaction(async db => {
    const userContext = { ...context, db };
    const { id: userId, phone } = await lockCurrentUser(userContext);
    const { businessId } = requireRecord(
      await findMembership(userContext, { id, phone }),
      'invitation',
      id,
    );
    await runMembershipTransaction(userContext, businessId, transaction =>
      applyAnswer(transaction, id, { status, userId }),
    );
    return readProfile(userContext);
  });
}

export function acceptInvitation(context, id) {
  return answerInvitation(context, id, 'active');
}

export function declineInvitation(context, id) {
  return answerInvitation(context, id, 'removed');
}
