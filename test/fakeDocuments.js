import { join } from 'node:path';

export function createFakeDocuments() {
  return {
    pickImages: jest.fn(async () => [join(__dirname, 'receipt.jpg')]),
    pickSpreadsheet: jest.fn(async () => null),
  };
}
