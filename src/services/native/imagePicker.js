import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

function readAssetUris({ assets = [], errorCode, errorMessage }) {
  if (errorCode) {
    throw Object.assign(
      new Error(
        `image picker failed with errorCode (${errorCode}): ${errorMessage}`,
      ),
      {
        code:
          errorCode === 'camera_unavailable' ? errorCode : 'image_unreadable',
      },
    );
  }
  return assets.map(asset => asset.uri);
}

/** Both methods resolve to the URIs of temporary files, and to `[]` when the user cancels. */
export const imagePicker = {
  async takePhoto() {
    return readAssetUris(await launchCamera({ mediaType: 'photo' }));
  },
  async pickPhotos(maxCount) {
    return readAssetUris(
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'compatible',
      }),
    );
  },
};
