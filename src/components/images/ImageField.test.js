import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, PHOTO_PATH } from '../../../test/fakeServices';
import { addPhoto } from '../../../test/images';
import { pressButton } from '../../../test/renderApp';
import { renderField } from '../../../test/renderField';
import { ImageField } from './ImageField';

let services;
let submitValues;

beforeEach(async () => {
  services = createFakeServices();
  submitValues = await renderField(
    <ImageField name="images" label="Photos" maxCount={2} />,
    {
      services,
      initialValues: { images: [] },
    },
  );
});

async function selectSource(name) {
  await pressButton('Add photo');
  await pressButton(name);
}

test('submits a durable copy of a photo from the camera', async () => {
  await selectSource('Take photo');
  await screen.findByLabelText('Remove photo 1');

  await pressButton('Save');

  const [id] = await services.imageStorage.listImageIds();
  await waitFor(() =>
    expect(submitValues).toHaveBeenCalledWith({ images: [{ id }] }),
  );
});

test('keeps maxCount photos when the library returns more', async () => {
  services.imagePicker.pickPhotos.mockResolvedValue(Array(3).fill(PHOTO_PATH));

  await addPhoto();

  expect(screen.getAllByLabelText(/^View photo/)).toHaveLength(2);
  expect(screen.queryByLabelText('Add photo')).toBeNull();
});

test('removes a photo', async () => {
  await addPhoto();

  await pressButton('Remove photo 1');

  expect(screen.queryByLabelText('View photo 1')).toBeNull();
});

test('pages through the photos in the viewer', async () => {
  await addPhoto();
  await addPhoto();

  await pressButton('View photo 1');
  await pressButton('Next photo');

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('keeps the earlier photo when the next cannot be stored', async () => {
  services.imagePicker.pickPhotos.mockResolvedValue([
    PHOTO_PATH,
    `${PHOTO_PATH}.missing`,
  ]);

  await selectSource('Choose from library');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^View photo/)).toHaveLength(1);
});

test('does not submit while a photo is being converted', async () => {
  services.imageStorage.storeImage = () => new Promise(() => {});
  await selectSource('Take photo');

  await pressButton('Save');

  expect(await screen.findByText(/still being added/)).toBeOnTheScreen();
  expect(submitValues).not.toHaveBeenCalled();
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    services.permissions.requestCamera.mockResolvedValue('denied');
    await selectSource('Take photo');
  });

  test('explains the need without opening the camera', async () => {
    expect(await screen.findByText(/to photograph receipts/)).toBeOnTheScreen();
    expect(services.imagePicker.takePhoto).not.toHaveBeenCalled();
  });

  test('offers the library', async () => {
    await pressButton('Choose from library');

    expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
  });

  test('offers Settings', async () => {
    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});
