import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDayClose,
  createPaidSale,
  getExpectedCents,
} from '../../../server/test/support/day-closes';
import { setOpeningCash } from '../../../server/test/support/finance';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import {
  fillField,
  pressButton,
  pressKeys,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

/** Returns a business whose drawer should hold 276.00. */
async function createStall() {
  const business = await createHttpBusiness();
  await setOpeningCash(business, 10000);
  await createPaidSale(business, 17600);
  return business;
}

async function startCount() {
  const business = await createStall();
  const services = await openProfileMenuItem(business, 'Day close');
  await pressButton('Count the cash');
  return { business, services };
}

test('closes with a confirmed shortage and shares its summary', async () => {
  const { business, services } = await startCount();
  await pressKeys('266');
  await screen.findByText('¥10.00 short');
  await pressButton('Finish');
  await fillField('Note', 'Wrong change');
  await pressButton('Close the day');

  await pressButton('Share summary');

  const [{ message }] = services.sharing.shareText.mock.lastCall;
  expect(message).toContain(
    'Expected: ¥276.00\nCounted: ¥266.00\n¥10.00 short\nNote: Wrong change',
  );
  expect(await getExpectedCents(business)).toBe(26600);
});

test('adds up a count by banknote', async () => {
  await startCount();
  await selectOption('Banknotes');

  for (const digits of ['2', '1', '1', '', '1']) {
    await pressKeys(digits);
    await pressButton('Next');
  }
  await pressKeys('1');

  expect(screen.getByText('Exactly right')).toBeOnTheScreen();
});

test('names cash that another phone takes during the count', async () => {
  const { business } = await startCount();
  await pressKeys('276');

  await createPaidSale(business, 5000);

  await screen.findByText(/¥50.00 came in while you were counting/);
  expect(screen.getByText('¥50.00 short')).toBeOnTheScreen();
});

test('keeps the figures and disables closing while offline', async () => {
  const services = await openProfileMenuItem(await createStall(), 'Day close');
  await screen.findByText('¥276.00');

  await act(() => services.network.setConnected(false));

  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Closing needs a connection' }),
    ).toBeDisabled(),
  );
  expect(screen.getByText('¥276.00')).toBeOnTheScreen();
});

test('opens a close and its late record from the Ledger', async () => {
  const business = await createHttpBusiness();
  const occurredAt = new Date().toISOString();
  await createDayClose(business, { countedCents: 5000 });
  await createPaidSale(business, 5000, { occurredAt });
  await renderApp(createFakeServices(business));
  await selectTab('Finance');

  await pressButton(/Cash over/);

  await screen.findByRole('heading', { name: 'Exactly right' });
  expect(
    await screen.findByRole('button', { name: /Golden Wok/ }),
  ).toBeOnTheScreen();
});

test('shows a clerk their own takings and no balance', async () => {
  const clerk = await createHttpMember(await createStall(), 'clerk');
  await createPaidSale(clerk, 4200);

  await openProfileMenuItem(clerk, 'Day close');

  await screen.findByText('My takings');
  expect(screen.getAllByText('¥42.00')).not.toHaveLength(0);
  expect(screen.queryByText(/drawer|Count the cash|¥176/)).toBeNull();
});
