// A replica is a collection that the device keeps whole, and updates from the server's change feed.
// It has `items`, their `version`, and the `reloadVersion` at which it was last read whole.
import { sortBy } from 'es-toolkit';

export function sortByName(records) {
  return sortBy(records, ['searchKey', 'id']);
}

/** Every unchanged record keeps its identity, and so does `records` when nothing has changed. */
export function applyChanges(records, { items, removedIds }) {
  if (items.length === 0 && removedIds.length === 0) {
    return records;
  }
  const changesById = new Map([
    ...items.map(item => [item.id, item]),
    ...removedIds.map(id => [id, null]),
  ]);
  const keptIds = new Set();
  const nextRecords = [];
  for (const record of records) {
    const change = changesById.get(record.id);
    if (change === undefined) {
      nextRecords.push(record);
    } else if (change?.searchKey === record.searchKey) {
      nextRecords.push(change);
      keptIds.add(record.id);
    }
  }
  const movedItems = items.filter(item => !keptIds.has(item.id));
  return movedItems.length > 0
    ? sortByName([...nextRecords, ...movedItems])
    : nextRecords;
}
