import { DAY_MS } from '@dawnstall/domain/dates';
import { QueryObserver } from '@tanstack/react-query';
import { delay, range } from 'es-toolkit';
import { version as appVersion } from '../../package.json';
import { createFakeStorage } from '../../test/fakeServices';
import { configureDeviceStorage, writeValue } from '../store/deviceStorage';
import { useSessionStore } from '../store/session';
import {
  queryClient,
  refreshQueries,
  removeExpiredQueries,
} from './queryClient';
import { applyChanges } from './replicas';
import { replicaStorage } from './replicaStorage';

const createRecord = id => ({ id, searchKey: id });
const [APPLE, LEEK, PEAR] = ['apple', 'leek', 'pear'].map(createRecord);

let storage;
beforeEach(() => {
  storage = createFakeStorage();
  configureDeviceStorage({ storage });
});
afterEach(() => queryClient.clear());

test('discards a first fetch that started before a refresh', async () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: [useSessionStore.getState().businessId, '/accounts'],
    queryFn: jest
      .fn()
      .mockResolvedValueOnce('before the write')
      .mockResolvedValueOnce('after the write'),
    meta: { isTransient: true },
    gcTime: Infinity,
  });
  const unsubscribe = observer.subscribe(() => {});

  await refreshQueries();
  unsubscribe();

  expect(observer.getCurrentResult().data).toBe('after the write');
});

test('resolves a refresh with current data when a second refresh interrupts it', async () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: [useSessionStore.getState().businessId, '/accounts'],
    queryFn: () => delay(0).then(() => 'after the write'),
    initialData: 'before the write',
    meta: { isTransient: true },
    gcTime: Infinity,
  });
  const unsubscribe = observer.subscribe(() => {});

  const firstRefresh = refreshQueries();
  refreshQueries();
  await firstRefresh;
  unsubscribe();

  expect(observer.getCurrentResult().data).toBe('after the write');
});

test('removes only the stored queries that are older than 30 days', async () => {
  for (const ageDays of [29, 31]) {
    await writeValue(`query-${ageDays}`, {
      queryKey: [ageDays],
      queryHash: String(ageDays),
      buster: appVersion,
      state: { dataUpdatedAt: Date.now() - ageDays * DAY_MS },
    });
  }

  await removeExpiredQueries();

  expect(await storage.getAllKeys()).toEqual(['query-29']);
});

describe('applyChanges', () => {
  test.each([
    ['inserts a new record by name', [LEEK], [], ['apple', 'leek', 'pear']],
    [
      'moves a renamed record',
      [{ ...APPLE, searchKey: 'z' }],
      [],
      ['pear', 'apple'],
    ],
    ['drops a removed record', [], ['apple'], ['pear']],
  ])('%s', (_description, items, removedIds, expectedIds) => {
    const records = applyChanges([APPLE, PEAR], { items, removedIds });

    expect(records.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('replicaStorage', () => {
  function buildQuery(dataUpdatedAt, items, reloadVersion = 'v1') {
    const data = { version: `v${dataUpdatedAt}`, reloadVersion, items };
    return { state: { dataUpdatedAt, data } };
  }

  beforeEach(async () => {
    await replicaStorage.getItem('key');
    await replicaStorage.setItem('key', buildQuery(1, [APPLE, PEAR]));
  });

  test('restores the changes of several writes', async () => {
    const query = buildQuery(3, [LEEK, { ...PEAR, onHand: '5.000' }]);
    await replicaStorage.setItem('key', buildQuery(2, [APPLE, LEEK, PEAR]));
    await replicaStorage.setItem('key', query);

    expect(await replicaStorage.getItem('key')).toEqual(query);
  });

  test('does not write an unchanged record again', async () => {
    const setItem = jest.spyOn(storage, 'setItem').mockClear();

    await replicaStorage.setItem('key', buildQuery(2, [APPLE, LEEK, PEAR]));

    expect(setItem.mock.calls).toEqual([
      ['key/delta', expect.not.stringContaining('apple')],
    ]);
  });

  test('restores the snapshot when the delta of an earlier one remains', async () => {
    await replicaStorage.setItem('key', buildQuery(2, [APPLE]));
    const earlierDelta = await storage.getItem('key/delta');
    const query = buildQuery(3, [PEAR], 'v3');
    await replicaStorage.setItem('key', query);
    await storage.setItem('key/delta', earlierDelta);

    expect(await replicaStorage.getItem('key')).toEqual(query);
  });

  test.each([
    ['a reload', buildQuery(2, [APPLE], 'v2')],
    ['a day', buildQuery(1 + DAY_MS, [APPLE])],
    ['101 changed records', buildQuery(2, range(101).map(createRecord))],
  ])('replaces the snapshot after %s', async (_description, query) => {
    await replicaStorage.setItem('key', query);

    expect(JSON.parse(await storage.getItem('key'))).toEqual(query);
  });
});
