import { assertImportSize } from '@dawnstall/domain/imports';
import { chooseFiles } from './chooseFiles';
import { imagePicker } from './images';

export const documents = {
  pickImages: imagePicker.pickPhotos,
  async pickSpreadsheet() {
    const [file] = await chooseFiles();
    assertImportSize(file?.size);
    return file ? { name: file.name, file } : null;
  },
};
