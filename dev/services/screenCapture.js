import { toPng } from 'html-to-image';

export const screenCapture = {
  captureView: element => toPng(element, { pixelRatio: 3 }),
};
