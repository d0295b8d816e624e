import {
  IMAGE_MEDIA_TYPE,
  MAX_IMAGE_EDGE_PIXELS,
} from '@dawnstall/domain/images';
import { Image, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Image as ImageCompressor } from 'react-native-compressor';

const { fs } = BlobUtil;
const FILE_NAME = /^image-(.+)\.jpg$/;

// The system may purge the cache directory, and iOS moves the document directory on each update.
// Stored records therefore hold an image's id, never its path.
const getPath = id => `${fs.dirs.DocumentDir}/image-${id}.jpg`;
const getUri = id => `file://${getPath(id)}`;

/** A path outside the app's own container is the user's original, which must stay. */
async function removeTemporaryFile(uri) {
  const containerPath = fs.dirs.DocumentDir.replace(/[^/]+$/, '');
  if (uri.includes(containerPath)) {
    await fs.unlink(decodeURI(uri.replace('file://', '')));
  }
}

/** On iOS the compressor crashes the app with an uncaught exception for a file that is no bitmap. */
async function assertDecodable(uri) {
  const { width } = await Image.getSize(uri);
  if (width === 0) {
    throw new Error(`uri (${uri}) is not a decodable image`);
  }
}

// Android's image pipeline stores every network image on disk, whatever its Cache-Control.
async function fetchDataUri({ uri, headers }) {
  const response = await BlobUtil.fetch('GET', uri, headers);
  const { status } = response.info();
  if (status !== 200) {
    throw new Error(`image request failed with status (${status})`);
  }
  return `data:${IMAGE_MEDIA_TYPE};base64,${response.base64()}`;
}

export const imageStorage = {
  /** Moves a picker's temporary file at `sourceUri` here, as a JPEG within the upload limits. */
  async storeImage(id, sourceUri) {
    if (Platform.OS === 'ios') {
      await assertDecodable(sourceUri);
    }
    // Asked for a file, the compressor returns the PNG or HEIC source whenever that is smaller.
    const base64 = await ImageCompressor.compress(sourceUri, {
      compressionMethod: 'auto',
      maxWidth: MAX_IMAGE_EDGE_PIXELS,
      maxHeight: MAX_IMAGE_EDGE_PIXELS,
      quality: 0.8,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
    await fs.writeFile(getPath(id), base64, 'base64');
    await removeTemporaryFile(sourceUri);
  },
  async listImageIds() {
    const fileNames = await fs.ls(fs.dirs.DocumentDir);
    return fileNames.flatMap(fileName => fileName.match(FILE_NAME)?.[1] ?? []);
  },
  removeImage: id => fs.unlink(getPath(id)),
  /** Resolves to the value that `FormData` takes for the image, or to undefined if it is missing. */
  async findImageFile(id) {
    return (await fs.exists(getPath(id)))
      ? { uri: getUri(id), name: `${id}.jpg`, type: IMAGE_MEDIA_TYPE }
      : undefined;
  },
  /** These two resolve to the `source` of an `Image`. */
  loadLocalSource: async id => ({ uri: getUri(id) }),
  loadRemoteSource: async (request, { isSensitive }) =>
    isSensitive ? { uri: await fetchDataUri(request) } : request,
};
