import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['takePhoto', launchCamera],
  ['pickPhotos', launchImageLibrary],
])('%s', (methodName, launchPicker) => {
  test('returns the URI of each asset', async () => {
    launchPicker.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });

    expect(await imagePicker[methodName](1)).toEqual(['file:///a.heic']);
  });

  test('returns no URI when the user cancels', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    expect(await imagePicker[methodName](1)).toEqual([]);
  });

  test.each([
    ['camera_unavailable', 'camera_unavailable'],
    ['others', 'image_unreadable'],
  ])('rejects errorCode %s as %s', async (errorCode, code) => {
    launchPicker.mockResolvedValue({ errorCode });

    await expect(imagePicker[methodName](1)).rejects.toMatchObject({ code });
  });
});
