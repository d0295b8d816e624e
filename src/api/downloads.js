import i18next from 'i18next';
import { ServiceError } from '../services/ServiceError';
import { apiClient } from './client';

const FILE_NAME_PARAMETER = /filename\*=UTF-8''([^;]+)/;

/** Sends a request through `files`, so that `apiClient` authorises it and translates its errors. */
function createDownloadAdapter(files, options) {
  return async config => {
    const download = await files.downloadFile({
      ...options,
      uri: apiClient.getUri(config),
      headers: config.headers.toJSON(),
    });
    if (!download) {
      return { config, data: null };
    }
    const { status, headers, errorText } = download;
    // A refusal has no attachment, and neither has the page of a captive portal.
    if (!FILE_NAME_PARAMETER.test(headers['content-disposition'])) {
      throw Object.assign(
        new Error(`response with status ${status} is not an attachment`),
        { response: { config, status, headers, data: errorText } },
      );
    }
    return { config, status, headers, data: download };
  };
}

/**
 * Downloads `path` in the user's language through the `files` service, and opens the share sheet.
 * `options` are `signal`, whose abort is not an error, and `onProgress(fraction)`.
 */
export async function shareDownload(files, { path, params }, options) {
  const download = await apiClient.get(path, {
    params: { ...params, language: i18next.language },
    adapter: createDownloadAdapter(files, options),
  });
  if (!download) {
    return;
  }
  const { file, headers, sizeBytes } = download;
  // iOS reports success even when the disk fills up during a download.
  if (sizeBytes < Number(headers['content-length'])) {
    throw new ServiceError(
      'storage_failed',
      `sizeBytes (${sizeBytes}) is less than Content-Length (${headers['content-length']})`,
    );
  }
  const [, encodedName] =
    headers['content-disposition'].match(FILE_NAME_PARAMETER);
  try {
    await files.shareFile({
      file,
      fileName: decodeURIComponent(encodedName),
      mediaType: headers['content-type'],
    });
  } catch (cause) {
    throw new ServiceError('share_failed', 'files.shareFile failed', cause);
  }
}
