import { screen, waitFor } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { truncateChain } from '../../../server/test/support/tampering';
import { createSale } from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { getChainStorage } from '../../store/chainState';

function waitForCheckpoint(business, expected) {
  return waitFor(async () =>
    expect(
      await getChainStorage('checkpoint', business.id).read(),
    ).toMatchObject(expected),
  );
}

async function restartAfterTruncation(member) {
  const order = await createSale(member);
  const services = createFakeServices(member);
  await renderApp(services);
  await waitForCheckpoint(member, { hash: order.hash });
  await truncateChain(process.env.TEST_DATABASE_URL, order);
  await restartApp(services);
  await screen.findByText('Recent records are missing');
}

test('lets the owner acknowledge a truncated tail', async () => {
  const business = await createHttpBusiness();
  await restartAfterTruncation(business);

  await pressButton('Clear warning');
  await pressButton('Accept');

  await screen.findByText('Warning cleared');
  await waitForCheckpoint(business, { acknowledgedAt: expect.any(String) });
});

test('refers a clerk to the owner after a truncated tail', async () => {
  await restartAfterTruncation(
    await createHttpMember(await createHttpBusiness(), 'clerk'),
  );

  expect(screen.getByText(/^Tell the owner/)).toBeOnTheScreen();
});
