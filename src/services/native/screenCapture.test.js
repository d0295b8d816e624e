import { captureRef } from 'react-native-view-shot';
import { screenCapture } from './screenCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('rejects when the view cannot be captured', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(screenCapture.captureView({})).rejects.toThrow(
    'Failed to capture',
  );
});
