import { omit } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import {
  ACTION_ITEM_KINDS,
  listActionItemRows,
} from './action-item-queries.js';

async function getActionItemGroup(context, kind) {
  const rows = await listActionItemRows(context, kind);
  return {
    kind,
    itemCount: rows[0]?.itemCount ?? 0,
    totalCents: rows[0]?.totalCents ?? 0,
    items: rows.map(row => omit(row, ['itemCount', 'totalCents'])),
  };
}

/** Lists what trade with other businesses is waiting for, in one group for each kind that has items. */
export function listTradeActionItems(context) {
  return readSnapshot(context, async snapshot => {
    const groups = await Promise.all(
      ACTION_ITEM_KINDS.map(kind => getActionItemGroup(snapshot, kind)),
    );
    return { groups: groups.filter(group => group.itemCount > 0) };
  });
}
