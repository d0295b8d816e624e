import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { queryDatabase } from '../../../server/test/support/query-database';
import { createSale } from '../../../server/test/support/trades';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { pressButton, restartApp, selectTab } from '../../../test/renderApp';
import { apiClient } from '../../api/client';

let business, order, interceptorId;

beforeEach(async () => {
  business = await createHttpBusiness();
  order = await createSale(business);
});

afterEach(() => apiClient.interceptors.request.eject(interceptorId));

/** Drops the second batch request. Returns the array that collects every request's cursor. */
function interruptSecondBatch() {
  const cursors = [];
  interceptorId = apiClient.interceptors.request.use(request => {
    if (request.url === '/chain/verification') {
      cursors.push(request.params.cursor);
      if (cursors.length === 2) {
        throw new Error('connection dropped');
      }
    }
    return request;
  });
  return cursors;
}

test("leads from the first altered record to that order's history", async () => {
  await queryDatabase('UPDATE trade_lines SET qty = 9 WHERE order_id = $1', [
    order.id,
  ]);
  await openProfileMenuItem(business, 'Verify all records');
  await screen.findByText('1 problem found');

  await pressButton(/Changed outside Dawnstall/);
  await pressButton(/^Order history/);

  expect(await screen.findByText('Total ¥2.00')).toBeOnTheScreen();
});

test('resumes an interrupted run after a restart', async () => {
  const cursors = interruptSecondBatch();
  const services = await openProfileMenuItem(business, 'Verify all records');
  await screen.findByText('Check paused');

  await restartApp(services);
  await selectTab('Me');
  await pressButton('Verify all records');

  await screen.findByText('All records verified');
  expect(cursors).toEqual([undefined, cursors[1], cursors[1]]);
});
