import { HOUR_MS } from '@dawnstall/domain/dates';
import { debounce, mapKeys } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

const { fs } = BlobUtil;

// Android resolves `Share.open` before the receiving app has read the file.
const RETENTION_MS = HOUR_MS;
// The library sets no read timeout for a download to a file on Android.
const IDLE_TIMEOUT_MS = 60_000;
const DIRECTORY_NAME = /^download-(\d+)-/;

async function removeExpiredDownloads() {
  const names = await fs.ls(fs.dirs.CacheDir);
  const expiredNames = names.filter(
    name => Date.now() - Number(name.match(DIRECTORY_NAME)?.[1]) > RETENTION_MS,
  );
  await Promise.allSettled(
    expiredNames.map(name => fs.unlink(`${fs.dirs.CacheDir}/${name}`)),
  );
}

async function fetchToPath(path, { uri, headers, signal, onProgress }) {
  const task = BlobUtil.config({ path }).fetch('GET', uri, headers);
  const cancelTask = () => task.cancel();
  const restartIdleTimer = debounce(cancelTask, IDLE_TIMEOUT_MS);
  restartIdleTimer();
  signal?.addEventListener('abort', cancelTask);
  task.progress((receivedBytes, totalBytes) => {
    restartIdleTimer();
    onProgress?.(receivedBytes / totalBytes);
  });
  try {
    return await task;
  } finally {
    restartIdleTimer.cancel();
    signal?.removeEventListener('abort', cancelTask);
  }
}

async function readResponse(path, response) {
  const { status, headers: rawHeaders } = response.info();
  const headers = mapKeys(rawHeaders, (_, name) => name.toLowerCase());
  if (status !== 200) {
    const errorText = await fs.readFile(path, 'utf8');
    await fs.unlink(path);
    return { status, headers, errorText };
  }
  const { size } = await fs.stat(path);
  return { status, headers, file: path, sizeBytes: Number(size) };
}

export const files = {
  /**
   * Downloads `{ uri, headers, signal?, onProgress? }`. Resolves to `{ status, headers }` with
   * `file` and `sizeBytes` for status 200 and `errorText` for any other, or to null once `signal`
   * aborts. Rejects when the transfer fails.
   */
  async downloadFile(request) {
    await removeExpiredDownloads();
    if (request.signal?.aborted) {
      return null;
    }
    // The share library's file provider exposes only the cache on Android.
    const directory = `${fs.dirs.CacheDir}/download-${Date.now()}-${createUuid()}`;
    const path = `${directory}/body`;
    try {
      return await readResponse(path, await fetchToPath(path, request));
    } catch (error) {
      if (await fs.exists(directory)) {
        await fs.unlink(directory);
      }
      if (request.signal?.aborted) {
        return null;
      }
      throw error;
    }
  },
  /** Opens the share sheet for a downloaded `file`. Cancelling it is not an error. */
  async shareFile({ file, fileName, mediaType }) {
    const directory = file.slice(0, file.lastIndexOf('/'));
    await fs.mv(file, `${directory}/${fileName}`);
    await Share.open({
      title: fileName,
      url: `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`,
      type: mediaType,
      failOnCancel: false,
    });
  },
};
