import { Image, Platform } from 'react-native';
import BlobUtil, { fs } from 'react-native-blob-util';
import { Image as ImageCompressor } from 'react-native-compressor';
import { imageStorage } from './imageStorage';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  fs: {
    dirs: { DocumentDir: '/app/documents' },
    exists: jest.fn(),
    ls: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 4032, height: 3024 });
});
afterEach(() => jest.clearAllMocks());

test('stores a 1600 px JPEG in the document directory', async () => {
  ImageCompressor.compress.mockResolvedValue('/9j/');

  await imageStorage.storeImage('a1', 'file:///cache/photo.heic');

  expect(ImageCompressor.compress).toHaveBeenCalledWith(
    'file:///cache/photo.heic',
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, output: 'jpg' }),
  );
  expect(fs.writeFile).toHaveBeenCalledWith(
    '/app/documents/image-a1.jpg',
    '/9j/',
    'base64',
  );
});

test('writes nothing when the source cannot be decoded', async () => {
  ImageCompressor.compress.mockRejectedValue(new Error('unsupported_value'));

  await expect(imageStorage.storeImage('a1', 'file:///a.raw')).rejects.toThrow(
    'unsupported_value',
  );

  expect(fs.writeFile).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('does not pass a file without pixels to the compressor', async () => {
    Image.getSize.mockResolvedValue({ width: 0, height: 0 });

    await expect(
      imageStorage.storeImage('a1', 'file:///a.svg'),
    ).rejects.toThrow('not a decodable image');

    expect(ImageCompressor.compress).not.toHaveBeenCalled();
  });
}

test('lists only its own files', async () => {
  fs.ls.mockResolvedValue(['image-a1.jpg', 'receipt.pdf']);

  expect(await imageStorage.listImageIds()).toEqual(['a1']);
});

test('finds no file for a missing image', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await imageStorage.findImageFile('a1')).toBeUndefined();
});

test("deletes the picker's temporary file", async () => {
  ImageCompressor.compress.mockResolvedValue('/9j/');

  await imageStorage.storeImage('a1', 'file:///app/cache/id%20card.png');

  expect(fs.unlink).toHaveBeenCalledWith('/app/cache/id card.png');
});

test("keeps a source outside the app's container", async () => {
  ImageCompressor.compress.mockResolvedValue('/9j/');

  await imageStorage.storeImage('a1', 'file:///sdcard/DCIM/photo.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

describe('a sensitive image', () => {
  function loadSource(status) {
    BlobUtil.fetch.mockResolvedValue({
      info: () => ({ status }),
      base64: () => '/9j/',
    });
    return imageStorage.loadRemoteSource(
      { uri: '/uploads/a/b' },
      { isSensitive: true },
    );
  }

  test('loads as a data URI', async () => {
    expect(await loadSource(200)).toEqual({
      uri: 'data:image/jpeg;base64,/9j/',
    });
  });

  test('rejects when the server refuses it', async () => {
    await expect(loadSource(404)).rejects.toThrow('status (404)');
  });
});
