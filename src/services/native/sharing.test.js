import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('resolves when the user cancels', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(sharing.shareText({ message: 'Sale' })).resolves.toBeUndefined();
});

test('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(sharing.shareText({ message: 'Sale' })).rejects.toThrow(
    'not_available',
  );
});

test('shares an image as a file that other apps can open', async () => {
  const dataUri = 'data:image/png;base64,';
  Share.open.mockResolvedValue({ success: true });

  await sharing.shareImage({ title: 'Statement', dataUri });

  expect(Share.open.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { url: dataUri, filename: 'Statement.png' },
      android: { url: dataUri, useInternalStorage: true },
    }),
  );
});
