import { apiClient, getAuthorizationHeader } from './client';

const UPLOAD_TIMEOUT_MS = 60_000;

/** @returns {Promise<import('./schema').components['schemas']['Upload']>} */
export function createUpload({ id, file }, config) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', file);
  return apiClient.postForm('/uploads', form, {
    ...config,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Returns the absolute `uri` and the `headers` that read the uploaded image at `url`. */
export function createImageRequest(url) {
  return {
    uri: apiClient.getUri({ url, allowAbsoluteUrls: false }),
    headers: { Authorization: getAuthorizationHeader() },
  };
}
