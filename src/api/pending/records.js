/** Appends the queued records of `type` that `records` lacks, completed with `defaults`. */
export function appendPendingRecords(records, items, { type, defaults }) {
  const pendingRecords = items
    .filter(
      item =>
        item.type === type && !records.some(record => record.id === item.id),
    )
    .map(item => ({
      searchKey: '',
      archived: false,
      ...defaults,
      ...item.body,
      queueItem: item,
    }));
  return [...records, ...pendingRecords];
}
