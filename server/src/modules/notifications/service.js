import { hasCapability, PERMISSIONS } from '@dawnstall/domain/permissions';
import { omit } from 'es-toolkit';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './queries.js';

const MAX_UNREAD_COUNT = 100;

/**
 * Notifies the members who have `capability`, except `transaction.userId`. `params` holds the values
 * of the text; the app formats a name that ends in `Cents` as an amount, and one that ends in `Qty`
 * as a quantity of `params.unit`.
 */
export function createNotification(
  transaction,
  { capability, params = {}, ...notification },
) {
  const permissions = PERMISSIONS.filter(permission =>
    hasCapability(permission, capability),
  );
  return queries.insertNotifications(transaction, {
    ...notification,
    params,
    permissions,
  });
}

export async function listNotifications(context, { cursor, limit }) {
  const rows = await queries.listNotifications(context, { cursor, limit });
  const { items, nextCursor } = createPage(rows, limit, row => [row.sequence]);
  return { items: items.map(row => omit(row, ['sequence'])), nextCursor };
}

export function countUnreadNotifications(context) {
  return queries.countUnreadNotifications(context, MAX_UNREAD_COUNT);
}

async function getSequence(context, id) {
  const row = await queries.findNotificationById(context, id);
  return requireRecord(row, 'notification', id).sequence;
}

export async function markNotificationRead(context, id) {
  const sequence = await getSequence(context, id);
  await queries.markSequenceRangeRead(context, {
    firstSequence: sequence,
    lastSequence: sequence,
    readAt: context.clock.getInstant(),
  });
}

/** With `latestId`, a notification that arrived after that one stays unread. */
export async function markAllNotificationsRead(context, { latestId }) {
  await queries.markSequenceRangeRead(context, {
    lastSequence: latestId && (await getSequence(context, latestId)),
    readAt: context.clock.getInstant(),
  });
}
