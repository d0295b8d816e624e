import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';

const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const drawCard = fill =>
  drawRect(0, 0, 160, 100, '#8A6B4D') + drawRect(12, 9, 136, 82, fill, 4);
const drawTextLines = (x, y, widths) =>
  widths
    .map((width, index) => drawRect(x, y + index * 10, width, 3, '#7C8791'))
    .join('');
const drawCrates = y =>
  ['#E8503A', '#3FA063', '#F7902D']
    .map(
      (fill, index) =>
        range(4)
          .map(column => drawCircle(20 + index * 46 + column * 9, y, 5, fill))
          .join('') + drawRect(14 + index * 46, y, 40, 14, '#B98A5A', 1),
    )
    .join('');

const SHAPES_BY_TYPE = {
  business_license: [
    drawCard('#FBF5E2'),
    drawCircle(80, 22, 7, '#C73A2C'),
    drawRect(55, 33, 50, 5, '#B8892F'),
    drawTextLines(26, 48, [70, 52, 62, 40]),
    drawCircle(122, 72, 10, '#E58A80'),
  ],
  id_front: [
    drawCard('#E4F0F7'),
    drawTextLines(24, 24, [30, 48, 58, 44]),
    drawTextLines(24, 76, [100]),
    drawCircle(118, 34, 10, '#DDB070'),
    drawRect(102, 46, 32, 18, '#3E5C77', 8),
  ],
  id_back: [
    drawCard('#F3EBF0'),
    drawCircle(36, 32, 13, '#C73A2C'),
    drawTextLines(60, 24, [64, 74]),
    drawTextLines(48, 64, [60, 72]),
  ],
  storefront: [
    drawRect(0, 0, 160, 100, '#3E5C77'),
    drawRect(30, 6, 100, 16, '#FFB547', 2),
    ...range(8).map(index =>
      drawRect(index * 20, 26, 20, 16, index % 2 ? '#FFFFFF' : '#3FA063'),
    ),
    drawCrates(80),
  ],
  store_interior: [
    drawRect(0, 0, 160, 100, '#E6D3AE'),
    ...[18, 48, 78].map(drawCrates),
  ],
};

export const SAMPLE_DOCUMENT_TYPES = Object.keys(SHAPES_BY_TYPE);

/** Resolves to a JPEG drawing of the document `type`. */
export const drawSampleDocument = memoize(async type => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400" viewBox="0 0 160 100">${SHAPES_BY_TYPE[type].join('')}</svg>`;
  return new Blob([await sharp(Buffer.from(svg)).jpeg().toBuffer()]);
});
