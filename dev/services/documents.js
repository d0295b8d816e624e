import { imagePicker } from './images';

export const documents = { pickImages: imagePicker.pickPhotos };
