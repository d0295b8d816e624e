import BlobUtil, { fs } from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/app/cache' },
    exists: jest.fn(async () => true),
    ls: jest.fn(async () => []),
    mv: jest.fn(),
    readFile: jest.fn(async () => '{"code":"not_found"}'),
    stat: jest.fn(async () => ({ size: '2048' })),
    unlink: jest.fn(),
  },
}));

const REQUEST = { uri: '/exports/a/file', headers: {} };
const DOWNLOAD_DIRECTORY = /^\/app\/cache\/download-[^/]+$/;

/** `onStart` gets the task's `resolve` and `reject`. As in the library, `cancel` rejects the task. */
function mockTask(onStart) {
  BlobUtil.config.mockReturnValue({
    fetch() {
      const { promise, resolve, reject } = createDeferred();
      return Object.assign(promise, {
        progress: () => onStart({ resolve, reject }),
        cancel: () => reject(new Error('canceled')),
      });
    },
  });
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, { resolve, reject }),
  );
  return deferred;
}

function mockResponse(status) {
  const headers = { 'Content-Length': '2048' };
  mockTask(({ resolve }) => resolve({ info: () => ({ status, headers }) }));
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('downloads into the cache', async () => {
  mockResponse(200);

  expect(await files.downloadFile(REQUEST)).toEqual({
    status: 200,
    headers: { 'content-length': '2048' },
    file: expect.stringMatching(/^\/app\/cache\/download-/),
    sizeBytes: 2048,
  });
});

test('returns the body of a refusal instead of a file', async () => {
  mockResponse(404);

  const { file, errorText } = await files.downloadFile(REQUEST);

  expect([file, errorText]).toEqual([undefined, '{"code":"not_found"}']);
});

test('removes the partial file of an interrupted download', async () => {
  mockTask(({ reject }) => reject(new Error('Download interrupted.')));

  await expect(files.downloadFile(REQUEST)).rejects.toThrow('interrupted');

  expect(fs.unlink.mock.lastCall[0]).toMatch(DOWNLOAD_DIRECTORY);
});

test('resolves to null when signal aborts', async () => {
  const controller = new AbortController();
  mockTask(() => controller.abort());

  expect(
    await files.downloadFile({ ...REQUEST, signal: controller.signal }),
  ).toBeNull();
});

test('rejects when no bytes arrive for a minute', async () => {
  jest.useFakeTimers();
  mockTask(() => jest.advanceTimersByTime(60_000));

  await expect(files.downloadFile(REQUEST)).rejects.toThrow('canceled');
});

test('removes only its own downloads that are over an hour old', async () => {
  mockResponse(200);
  fs.ls.mockResolvedValueOnce([
    'download-1000-a',
    `download-${Date.now()}-b`,
    'receipt.pdf',
  ]);

  await files.downloadFile(REQUEST);

  expect(fs.unlink.mock.calls).toEqual([['/app/cache/download-1000-a']]);
});

test('shares a file under its name, without failing on cancel', async () => {
  await files.shareFile({ file: '/app/cache/d/body', fileName: '账 1.xlsx' });

  expect(fs.mv.mock.lastCall[1]).toBe('/app/cache/d/账 1.xlsx');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///app/cache/d/%E8%B4%A6%201.xlsx',
    failOnCancel: false,
  });
});

test('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(
    files.shareFile({ file: '/app/cache/d/body', fileName: 'a.xlsx' }),
  ).rejects.toThrow('not_available');
});
