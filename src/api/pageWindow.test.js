import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createFakeStorage } from '../../test/fakeServices';
import { configureDeviceStorage } from '../store/deviceStorage';
import { useAppointmentQuery } from './appointments';
import { apiClient } from './client';
import { queryClient, refreshQueries } from './queryClient';
import { usePagedQuery } from './queryHooks';

const LIST_PATH = '/appointments';
const LOADED_PAGE_COUNT = 7;

let revision;

beforeEach(() => {
  revision = 0;
  configureDeviceStorage({ storage: createFakeStorage() });
  // Each page has one item, whose id is the page's index. Any other path is an item's detail.
  jest.spyOn(apiClient, 'get').mockImplementation(async (path, { params }) => {
    const id = params.cursor ?? 0;
    return path === LIST_PATH
      ? { items: [{ id, revision }], nextCursor: id + 1 }
      : { revision };
  });
});
afterEach(() => queryClient.clear());

const wrapper = props => (
  <QueryClientProvider client={queryClient} {...props} />
);

function renderList(options) {
  return renderHook(filter => usePagedQuery(LIST_PATH, filter, options), {
    initialProps: {},
    wrapper,
  });
}

async function renderScrolledList(visibleId, options) {
  const list = await renderList(options);
  for (let pageCount = 1; pageCount < LOADED_PAGE_COUNT; pageCount += 1) {
    await act(() => list.result.current.fetchNextPage());
  }
  await act(() => list.result.current.setViewport({ visibleIds: [visibleId] }));
  return list;
}

function changeRecords() {
  revision += 1;
  return refreshQueries();
}

function expectRevisions({ result }, expectedRevisions) {
  return waitFor(() =>
    expect(
      result.current.data.pages.map(page => page.items[0].revision),
    ).toEqual(expectedRevisions),
  );
}

test('refreshes only the pages around the visible one', async () => {
  const list = await renderScrolledList(4);

  await act(changeRecords);

  await expectRevisions(list, [0, 0, 0, 1, 1, 1]);
});

test('refreshes a skipped page before it is scrolled into view', async () => {
  const list = await renderScrolledList(4);
  await act(changeRecords);

  await act(() => list.result.current.setViewport({ visibleIds: [3] }));

  await expectRevisions(list, [0, 0, 1, 1, 1]);
});

test('refreshes the skipped first pages when the list is opened again', async () => {
  const list = await renderScrolledList(4);
  await act(changeRecords);
  await list.unmount();

  await expectRevisions(await renderList(), [1, 1]);
});

test('keeps only the first pages of a filter that was replaced', async () => {
  const list = await renderScrolledList(4);
  await list.rerender({ status: 'paid' });
  await act(changeRecords);

  await list.rerender({});

  await expectRevisions(list, [1, 1]);
});

test('refreshes a skipped page that follows a refreshed one', async () => {
  const list = await renderScrolledList(0);
  await act(() => {
    const refreshPromise = changeRecords();
    list.result.current.setViewport({ visibleIds: [4] });
    return refreshPromise;
  });
  await expectRevisions(list, [1, 0, 0, 1, 1, 1]);

  await act(() => list.result.current.setViewport({ visibleIds: [1] }));

  await expectRevisions(list, [1, 1, 1]);
});

test('completes a refresh before it loads the next page', async () => {
  const list = await renderScrolledList(4);

  await act(() =>
    Promise.all([changeRecords(), list.result.current.fetchNextPage()]),
  );

  await expectRevisions(list, [0, 0, 0, 1, 1, 1, 1]);
});

test('refreshes the earlier pages with refreshesFromStart', async () => {
  const list = await renderScrolledList(4, { refreshesFromStart: true });

  await act(changeRecords);

  await expectRevisions(list, [1, 1, 1, 1, 1, 1]);
});

test('refreshes every page of a query that two lists show', async () => {
  const list = await renderScrolledList(4);
  await renderList();

  await act(changeRecords);

  await expectRevisions(list, [1, 1, 1, 1, 1, 1, 1]);
});

describe('with a background observer', () => {
  const renderObserver = () => renderList({ isBackground: true });

  test('refreshes the first page and those around the visible one', async () => {
    await renderObserver();
    const list = await renderScrolledList(4);

    await act(changeRecords);

    await expectRevisions(list, [1, 0, 0, 1, 1, 1]);
  });

  test('keeps only the first pages once the list is closed', async () => {
    const observer = await renderObserver();
    const list = await renderScrolledList(4);

    await list.unmount();

    await expectRevisions(observer, [0, 0]);
  });

  test('keeps the window once the observer is removed', async () => {
    const observer = await renderObserver();
    const list = await renderScrolledList(4);
    await observer.unmount();

    await act(changeRecords);

    await expectRevisions(list, [0, 0, 0, 1, 1, 1]);
  });

  test('reads the detail of an appointment whose page was skipped', async () => {
    await renderScrolledList(4);
    const detail = await renderHook(() => useAppointmentQuery(1), { wrapper });

    await act(changeRecords);

    await waitFor(() => expect(detail.result.current.data.revision).toBe(1));
  });
});
