// Stores a replica's query as a snapshot and a delta, so that a sale rewrites only the delta. Both
// have the persister's format, and the delta holds every change since its snapshot.
import { DAY_MS } from '@dawnstall/domain/dates';
import { difference, differenceBy } from 'es-toolkit';
import { readValue, removeValue, writeValue } from '../store/deviceStorage';
import { applyChanges } from './replicas';

const MAX_DELTA_ITEM_COUNT = 100;

const snapshotsByKey = new Map();

const getDeltaKey = key => `${key}/delta`;

function replaceData(query, data) {
  return { ...query, state: { ...query.state, data } };
}

/**
 * A reload replaces the snapshot, whose fields the member may no longer be permitted to see. An old
 * snapshot is replaced too, because it would expire before its delta.
 */
function canExtend({ state: snapshotState }, { state }) {
  return (
    state.data.reloadVersion === snapshotState.data.reloadVersion &&
    state.dataUpdatedAt - snapshotState.dataUpdatedAt < DAY_MS
  );
}

function createDelta(snapshot, query) {
  const { version, items } = query.state.data;
  const snapshotItems = snapshot.state.data.items;
  const getId = item => item.id;
  return replaceData(query, {
    snapshotUpdatedAt: snapshot.state.dataUpdatedAt,
    version,
    items: difference(items, snapshotItems),
    removedIds: differenceBy(snapshotItems, items, getId).map(getId),
  });
}

async function readReplica(key) {
  const [snapshot, delta] = await Promise.all([
    readValue(key),
    readValue(getDeltaKey(key)),
  ]);
  snapshotsByKey.set(key, snapshot);
  const changes = delta?.state.data;
  return snapshot && changes?.snapshotUpdatedAt === snapshot.state.dataUpdatedAt
    ? replaceData(delta, {
        ...snapshot.state.data,
        version: changes.version,
        items: applyChanges(snapshot.state.data.items, changes),
      })
    : snapshot;
}

async function writeReplica(key, query) {
  const snapshot = snapshotsByKey.get(key);
  const delta =
    snapshot && canExtend(snapshot, query) && createDelta(snapshot, query);
  if (delta && delta.state.data.items.length <= MAX_DELTA_ITEM_COUNT) {
    await writeValue(getDeltaKey(key), delta);
  } else {
    // No delta may refer to the old snapshot while this one is being written.
    snapshotsByKey.delete(key);
    await writeValue(key, query);
    await removeValue(getDeltaKey(key));
    snapshotsByKey.set(key, query);
  }
}

function removeReplica(key) {
  snapshotsByKey.delete(key);
  return Promise.all([removeValue(key), removeValue(getDeltaKey(key))]);
}

export const replicaStorage = {
  getItem: readReplica,
  setItem: writeReplica,
  removeItem: removeReplica,
};
