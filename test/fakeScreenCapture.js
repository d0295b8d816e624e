export const CAPTURED_IMAGE_URI = 'data:image/png;base64,iVBORw0KGgo=';

export function createFakeScreenCapture() {
  return { captureView: jest.fn(async () => CAPTURED_IMAGE_URI) };
}
