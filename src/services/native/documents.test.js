import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documents } from './documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { images: 'image/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://drive/1' }]),
}));

test('returns the URI of a local copy', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/document-0' },
  ]);

  expect(await documents.pickImages(1)).toEqual(['file:///cache/document-0']);
});

test('returns no URI when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documents.pickImages(1)).toEqual([]);
});

test('rejects a file that cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documents.pickImages(1)).rejects.toMatchObject({
    code: 'image_unreadable',
  });
});

test('returns a spreadsheet as its name and a local copy', async () => {
  pick.mockResolvedValueOnce([
    { uri: 'content://drive/2', name: '库存.xlsx', size: null },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/document-0' },
  ]);

  expect(await documents.pickSpreadsheet()).toMatchObject({
    name: '库存.xlsx',
    file: { uri: 'file:///cache/document-0' },
  });
});

test('rejects a spreadsheet above 5 MB', async () => {
  pick.mockResolvedValueOnce([{ uri: 'content://drive/3', size: 6_000_000 }]);

  await expect(documents.pickSpreadsheet()).rejects.toMatchObject({
    code: 'import_file_too_large',
  });
});

test('returns no spreadsheet when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documents.pickSpreadsheet()).toBeNull();
});

test('rejects a spreadsheet that cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(documents.pickSpreadsheet()).rejects.toMatchObject({
    code: 'import_file_unreadable',
  });
});
