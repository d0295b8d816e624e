import axios, { AxiosError } from 'axios';
import { delay } from 'es-toolkit';
import { useConnectionStore } from '../store/connection';
import { clearSession, useSessionStore } from '../store/session';
import {
  getWriteCount,
  ReadBarrierError,
  waitForQueuedWrites,
} from './readBarrier';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_COUNT = 2;

/** A failed request. `status` is 0 when no response came from the Dawnstall server. */
class ApiError extends Error {
  constructor(status, { code, message, details = {} }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Tells whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function configureApiClient({ serverUrl }) {
  apiClient.defaults.baseURL = serverUrl;
}

export function getAuthorizationHeader() {
  const { token } = useSessionStore.getState();
  return token && `Bearer ${token}`;
}

function addSessionHeaders(request) {
  if (!useConnectionStore.getState().isNetworkConnected) {
    throw new Error('the device has no network connection');
  }
  request.headers.Authorization ??= getAuthorizationHeader();
  request.headers['X-Business-Id'] ??= useSessionStore.getState().businessId;
  return request;
}

/** Only a read that names its business waits for the queue, so the health probe never does. */
async function prepareRequest(request) {
  const businessId = request.headers['X-Business-Id'];
  // Decided once, because `addSessionHeaders` has given a retried request the header.
  request.waitsForQueue ??= request.method === 'get' && Boolean(businessId);
  if (request.waitsForQueue) {
    request.writeCount = await waitForQueuedWrites(businessId);
  }
  return addSessionHeaders(request);
}

function createConnectionError(message, details) {
  useConnectionStore.setState({ isServerReachable: false });
  return new ApiError(0, { code: 'connection_failed', message, details });
}

function readResponseBody({ config, data, status }) {
  // A captive portal answers 200 with a web page, which must not count as a saved record.
  if (typeof data !== 'object') {
    throw createConnectionError(`response with status ${status} is not JSON`);
  }
  useConnectionStore.setState({ isServerReachable: true });
  const overlapsWrite = config.writeCount < getWriteCount();
  return overlapsWrite ? apiClient.request(config) : data;
}

async function throwApiError(error) {
  const { response, message } = error;
  // No request was sent, so this says nothing about `isServerReachable`.
  if (error instanceof ReadBarrierError) {
    throw new ApiError(0, { code: 'connection_failed', message });
  }
  if (typeof response?.data?.code !== 'string') {
    throw createConnectionError(message, {
      isTimeout: error.code === AxiosError.ETIMEDOUT,
    });
  }
  useConnectionStore.setState({ isServerReachable: true });
  const sentAuthorization = response.config.headers.Authorization;
  const isCurrentToken =
    sentAuthorization && sentAuthorization === getAuthorizationHeader();
  if (response.data.code === 'unauthenticated' && isCurrentToken) {
    await clearSession({ isExpired: true });
  }
  throw new ApiError(response.status, response.data);
}

/** The server did not process a request that it refused as too many, so any method may be repeated. */
async function retryOrThrow(error) {
  const { config, data } = error.response ?? {};
  const retryCount = config?.retryCount ?? 0;
  if (data?.code !== 'too_many_requests' || retryCount === MAX_RETRY_COUNT) {
    return throwApiError(error);
  }
  await delay(data.details.retryAfterSeconds * 1000 * (1 + Math.random()));
  return apiClient.request({ ...config, retryCount: retryCount + 1 });
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(readResponseBody, retryOrThrow);
