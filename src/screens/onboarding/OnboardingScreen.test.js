import { act, screen, waitFor } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { completeApplication } from '../../../server/test/support/onboarding';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { fillField, pressButton } from '../../../test/renderApp';

async function openEmptyForm() {
  const services = await openProfileMenuItem(
    await createHttpBusiness(),
    'Merchant onboarding',
  );
  await pressButton('Start application');
  await screen.findByLabelText('Registered name');
  return services;
}

async function openReviewStep() {
  const business = await createHttpBusiness();
  await completeApplication(business);
  const services = await openProfileMenuItem(business, 'Merchant onboarding');
  await pressButton('Continue application');
  await screen.findByText('Check and submit');
  return services;
}

async function chooseLicensePhoto() {
  await pressButton('Add: Licence photo');
  await pressButton('Choose from files');
}

const findSavedPhoto = () => screen.findByLabelText('Replace: Licence photo');

test('resumes at the first incomplete step', async () => {
  await openEmptyForm();
  await chooseLicensePhoto();
  await findSavedPhoto();
  await fillField('Registered name', 'Chen Fresh Produce');
  await fillField('Unified social credit code', '92370783MA0000A11W');
  await fillField('Business address', 'Stall B12');
  await pressButton('Next');
  await screen.findByLabelText('ID number');
  await pressButton('Back');

  await pressButton('Continue application');

  expect(
    await screen.findByRole('progressbar', { name: 'ID' }),
  ).toHaveAccessibilityValue({ text: '2/5' });
});

test('requires the photo of a step', async () => {
  await openEmptyForm();

  await pressButton('Next');

  expect(await screen.findByText('Add this photo.')).toBeOnTheScreen();
});

test('deletes the local copy of an uploaded photo', async () => {
  const { imageStorage } = await openEmptyForm();

  await chooseLicensePhoto();
  await findSavedPhoto();

  await waitFor(async () =>
    expect(await imageStorage.listImageIds()).toEqual([]),
  );
});

describe('a photo whose upload failed', () => {
  async function failUpload() {
    const services = await openEmptyForm();
    await act(() => services.network.setConnected(false));
    await chooseLicensePhoto();
    await screen.findByRole('button', { name: 'Retry' });
    await act(() => services.network.setConnected(true));
    return services;
  }

  test('is saved by a retry', async () => {
    await failUpload();

    await pressButton('Retry');

    expect(await findSavedPhoto()).toBeOnTheScreen();
  });

  test('is deleted when the form is discarded', async () => {
    const { imageStorage } = await failUpload();

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await imageStorage.listImageIds()).toEqual([]),
    );
  });
});

test('refuses a card number with a wrong check digit', async () => {
  await openReviewStep();
  await pressButton('Edit: Settlement account');

  await fillField('Card number', '6228480000000001231');
  await pressButton('Next');

  expect(
    await screen.findByText(/^Check the number against the card/),
  ).toBeOnTheScreen();
});

test('stores no part of the application on the device', async () => {
  const { storage } = await openReviewStep();

  const storedText = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );

  expect(storedText).not.toMatch(
    /370783198001010016|6228480000000001230|id_front/,
  );
});
