import { chooseFile } from './images.js';

/** Presses the button that opens the document picker, and supplies `content` as the file `name`. */
export function chooseSpreadsheet(page, buttonName, name, content) {
  return chooseFile(page, buttonName, {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
