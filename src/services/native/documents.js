import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

async function copyPickedImages(maxCount) {
  const files = await pick({
    type: types.images,
    allowMultiSelection: maxCount > 1,
  });
  // Android returns content URIs, which may point to a cloud drive.
  const copies = await keepLocalCopy({
    files: files
      .slice(0, maxCount)
      .map(({ uri }, index) => ({ uri, fileName: `document-${index}` })),
    destination: 'cachesDirectory',
  });
  return copies.map(({ status, localUri, copyError }) => {
    if (status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copyError}`);
    }
    return localUri;
  });
}

export const documents = {
  /** Resolves to the URIs of temporary copies, and to `[]` when the user cancels. */
  async pickImages(maxCount) {
    try {
      return await copyPickedImages(maxCount);
    } catch (cause) {
      if (cause.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw Object.assign(new Error('document picker failed', { cause }), {
        code: 'image_unreadable',
      });
    }
  },
};
