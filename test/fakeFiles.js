import { files } from '../dev/services/files';

/** Downloads from the test server. The `file` that `shareFile` gets is a Blob. */
export function createFakeFiles() {
  return {
    downloadFile: jest.fn(files.downloadFile),
    shareFile: jest.fn(async () => {}),
  };
}
