import { InputError } from '@dawnstall/domain/errors';
import { assertImportSize } from '@dawnstall/domain/imports';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { ServiceError } from '../ServiceError';

/** Android returns content URIs, which may point to a cloud drive. */
async function copyToCache(files) {
  const copies = await keepLocalCopy({
    files: files.map(({ uri }, index) => ({
      uri,
      fileName: `document-${index}`,
    })),
    destination: 'cachesDirectory',
  });
  return copies.map(({ status, localUri, copyError }) => {
    if (status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copyError}`);
    }
    return localUri;
  });
}

function throwUnlessCancelled(cause, code) {
  if (cause instanceof InputError) {
    throw cause;
  }
  if (cause.code !== errorCodes.OPERATION_CANCELED) {
    throw new ServiceError(code, 'document picker failed', cause);
  }
}

export const documents = {
  /** Resolves to the URIs of temporary copies, and to `[]` when the user cancels. */
  async pickImages(maxCount) {
    try {
      const files = await pick({
        type: types.images,
        allowMultiSelection: maxCount > 1,
      });
      return await copyToCache(files.slice(0, maxCount));
    } catch (cause) {
      throwUnlessCancelled(cause, 'image_unreadable');
      return [];
    }
  },

  /** Resolves to `{ name, file }`, where `file` is a `FormData` value, or to null when the user cancels. */
  async pickSpreadsheet() {
    try {
      // Chat apps save spreadsheets under generic types, so the server judges a file by its content.
      const [picked] = await pick({ type: types.allFiles });
      assertImportSize(picked.size);
      const [uri] = await copyToCache([picked]);
      return {
        name: picked.name,
        file: { uri, name: 'spreadsheet', type: 'application/octet-stream' },
      };
    } catch (cause) {
      throwUnlessCancelled(cause, 'import_file_unreadable');
      return null;
    }
  },
};
