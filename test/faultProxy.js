import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const ERRORS_BY_FAULT = {
  serverError: [500, { code: 'internal_error' }],
  tooManyRequests: [
    429,
    { code: 'too_many_requests', details: { retryAfterSeconds: 0 } },
  ],
  fullUploadDirectory: [507, { code: 'upload_storage_unavailable' }],
};

async function forwardRequest({ url, method, headers }, body) {
  const upstreamRequest = createRequest(process.env.TEST_SERVER_URL + url, {
    method,
    headers,
  }).end(body);
  const [response] = await once(upstreamRequest, 'response');
  return { status: response.statusCode, body: await buffer(response) };
}

/**
 * Starts a proxy to the test server. For each request, `selectFault('POST /orders')` may return, or
 * resolve to, `dropRequest`, `dropResponse`, `repeatRequest` or a key of ERRORS_BY_FAULT.
 */
export async function startFaultProxy() {
  const selectFault = jest.fn();

  async function handleRequest(request, response) {
    const body = await buffer(request);
    const fault = await selectFault(
      `${request.method} ${request.url.split('?')[0]}`,
    );
    if (fault === 'dropRequest') {
      return response.destroy();
    }
    if (fault in ERRORS_BY_FAULT) {
      const [status, error] = ERRORS_BY_FAULT[fault];
      return response
        .writeHead(status, JSON_HEADERS)
        .end(JSON.stringify(error));
    }
    const [result] = await Promise.all([
      forwardRequest(request, body),
      fault === 'repeatRequest' && forwardRequest(request, body),
    ]);
    return fault === 'dropResponse'
      ? response.destroy()
      : response.writeHead(result.status, JSON_HEADERS).end(result.body);
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(error => response.destroy(error)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    selectFault,
    setFaults: faultsByRoute =>
      selectFault.mockImplementation(route => faultsByRoute[route]),
    countRequests: route =>
      selectFault.mock.calls.filter(([name]) => name === route).length,
    stopProxy: () => server.close().closeAllConnections(),
  };
}
