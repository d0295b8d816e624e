import { screen } from '@testing-library/react-native';
import {
  createHttpBusiness,
  readAuthCode,
  requestAuthCode,
} from '../../../server/test/support/http-businesses';
import { generatePhone } from '../../../server/test/support/requests';
import { createFakeServices } from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function startSignIn(phone = generatePhone()) {
  const services = createFakeServices();
  await renderApp(services);
  await fillField('Phone number', phone);
  return { services, phone };
}

async function sendCode(phone) {
  await pressButton('Send code');
  await screen.findByText(/^Code sent to/);
  return readAuthCode(phone);
}

async function submitCode(code) {
  await fillField('Verification code', code);
  await pressButton('Continue');
}

function findCreateBusinessHeading() {
  return screen.findByRole('heading', { name: 'Create business' });
}

async function signInNewUser() {
  const { services, phone } = await startSignIn();
  await submitCode(await sendCode(phone));
  await findCreateBusinessHeading();
  return services;
}

describe('requesting a code', () => {
  test('refuses an invalid phone number', async () => {
    await startSignIn('12345');

    await pressButton('Send code');

    expect(
      await screen.findByText('Enter a valid mobile number.'),
    ).toBeOnTheScreen();
  });

  test('disables resending during the countdown', async () => {
    const { phone } = await startSignIn();

    await sendCode(phone);

    expect(
      await screen.findByRole('button', { name: /^Resend in \d+ s$/ }),
    ).toBeDisabled();
  });

  test('shows the wait time after a 429 response', async () => {
    const { phone } = await startSignIn();
    await requestAuthCode(phone);

    await pressButton('Send code');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^Too many requests\. Try again in \d+ /,
    );
  });

  test('shows a connection failure inline', async () => {
    const { services } = await startSignIn();
    services.network.setConnected(false);

    await pressButton('Send code');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^This needs a connection/,
    );
  });

  test('sends the code on Retry after a connection failure', async () => {
    const { services } = await startSignIn();
    services.network.setConnected(false);
    await pressButton('Send code');
    await screen.findByRole('alert');
    services.network.setConnected(true);

    await pressButton('Retry');

    expect(await screen.findByText(/^Code sent to/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('verifying a code', () => {
  test('shows an incorrect code inline', async () => {
    const { phone } = await startSignIn();
    const code = await sendCode(phone);

    await submitCode(code === '000000' ? '111111' : '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^That code is not right/,
    );
  });

  test('stores the token in secure storage only', async () => {
    const { secureStorage, storage } = await signInNewUser();

    const token = await secureStorage.getItem('sessionToken');
    const plainEntries = await storage.getMany(await storage.getAllKeys());
    expect(token).toMatch(/^\S{32,}$/);
    expect(JSON.stringify(plainEntries)).not.toContain(token);
  });
});

describe('restoring a session', () => {
  test('stays signed in after a restart', async () => {
    const services = await signInNewUser();

    await restartApp(services);

    expect(await findCreateBusinessHeading()).toBeOnTheScreen();
  });

  test('removes a keychain entry from a previous installation', async () => {
    const services = createFakeServices(await createHttpBusiness());
    await services.storage.removeItem('profile');

    await renderApp(services);

    await screen.findByRole('heading', { name: 'Sign in' });
    expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('signs out with an explanation when the server no longer accepts the token', async () => {
    const business = await createHttpBusiness();
    const services = createFakeServices(business);
    await business.delete('/auth/session');

    await renderApp(services);

    await screen.findByRole('heading', { name: 'Sign in' });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Please sign in again/,
    );
    expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
  });
});
