import { randomUUID } from 'node:crypto';
import { systemClock } from '../../src/clock.js';
import { createHttpClient } from './http-businesses.js';
import { generatePhone, readSuccessBody } from './requests.js';

/** Returns `business` as a client of the server at `serverUrl`, for the record factories. */
export function connectBusiness({ serverUrl }, business) {
  return {
    ...business,
    ...createHttpClient(business.headers, serverUrl),
    app: {
      clock: systemClock,
      fetchResponse: (path, init) => fetch(serverUrl + path, init),
    },
  };
}

/** Signs in with the code that the local SMS `gateway` receives. Returns a new business's client. */
export async function createProductionBusiness({ serverUrl, gateway }) {
  const publicClient = createHttpClient({}, serverUrl);
  const phone = generatePhone();
  await readSuccessBody(publicClient.post('/auth/code', { phone }));
  const { code } = JSON.parse(gateway.requests.at(-1).body);
  const { token } = await readSuccessBody(
    publicClient.post('/auth/verify', { phone, code }),
  );
  const id = randomUUID();
  const headers = { Authorization: `Bearer ${token}`, 'X-Business-Id': id };
  const business = connectBusiness(
    { serverUrl },
    { id, phone, token, headers },
  );
  await readSuccessBody(
    business.post('/businesses', {
      id,
      name: 'Chen Fresh Produce',
      role: 'distributor',
      market: 'East Market',
    }),
  );
  return business;
}

export async function listChainFindings(business) {
  const query = new URLSearchParams({ limit: 100 });
  const findings = [];
  let batch;
  do {
    batch = await readSuccessBody(business.get(`/chain/verification?${query}`));
    findings.push(...batch.findings);
    query.set('cursor', batch.nextCursor);
  } while (batch.nextCursor);
  return findings;
}
