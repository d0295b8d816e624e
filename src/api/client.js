import axios from 'axios';
import { useConnectionStore } from '../store/connection';
import { clearSession, useSessionStore } from '../store/session';
import {
  getWriteCount,
  ReadBarrierError,
  waitForQueuedWrites,
} from './readBarrier';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `status` is 0 when no response came from the Dawnstall server. */
export class ApiError extends Error {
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

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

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
  if (request.method === 'get' && businessId) {
    request.writeCount = await waitForQueuedWrites(businessId);
  }
  return addSessionHeaders(request);
}

function createConnectionError(message) {
  useConnectionStore.setState({ isServerReachable: false });
  return new ApiError(0, { code: 'connection_failed', message });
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
    throw createConnectionError(message);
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

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(readResponseBody, throwApiError);
