import { fillCircles, fillPath, strokePath } from './layers';

export const ROOT_DRAWINGS = {
  potato: {
    tint: 'amber',
    rotationDegrees: -28,
    layers: [
      fillPath(
        'tanDark',
        'M5 25c0-8 7-13 15-13 4 0 7-1 11-1 8 0 12 6 12 13 0 9-8 14-19 14S5 34 5 25z',
      ),
      fillPath(
        'tan',
        'M5 25c0-8 7-13 15-13 4 0 7-1 11-1 6 0 9 4 9 9 0 9-9 13-19 13-8 0-15-2-16-8z',
      ),
      strokePath(
        'brown',
        1.5,
        'M13 22q1.5-1 3 0m13-5q1.5-1 3 0m-8 11q1.5-1 3 0',
      ),
      fillCircles('brown', 0.9, [21, 18], [34, 25], [16, 29]),
    ],
  },
  carrot: {
    tint: 'amber',
    rotationDegrees: 38,
    layers: [
      strokePath('greenDark', 3.2, 'M24 15l-6-9m6 9 6-9'),
      strokePath('green', 3.6, 'M24 15V3.5'),
      fillPath(
        'orangeDark',
        'M24 13c6 0 8.5 2 8 7-1 9-4 19-6.5 25q-1.5 2.5-3 0C20 39 17 29 16 20c-.5-5 2-7 8-7z',
      ),
      fillPath(
        'orange',
        'M24 13c4 0 5 2 4.8 7-.5 9-2.8 19-4.8 26q-1 0-1.5-1C20 39 17 29 16 20c-.5-5 2-7 8-7z',
      ),
      strokePath('orangeDark', 1.4, 'M17.5 22h5m2 6h5m-9.5 6h4'),
    ],
  },
  radish: {
    tint: 'blue',
    rotationDegrees: 38,
    layers: [
      fillPath(
        'greenDark',
        'M23 16C16 14 14 9 16 4c5 1 8 6 7 12zM25 16c7-2 9-7 7-12-5 1-8 6-7 12z',
      ),
      fillPath('green', 'M24 16c-5-5-4-11 0-15 4 4 5 10 0 15z'),
      fillPath(
        'creamDark',
        'M16.5 20h15c.5 10-1 18-6 22L24 47l-1.5-5c-5-4-6.5-12-6-22z',
      ),
      fillPath('cream', 'M16.5 20H29c0 10-1 17-5 23-6-4-8-13-7.5-23z'),
      fillPath('lime', 'M16.5 21c0-6 3-8 7.5-8s7.5 2 7.5 8q-7.5-3-15 0z'),
      strokePath('creamDark', 1.3, 'M17.5 27h4m-2 8h3.5'),
    ],
  },
  sweet_potato: {
    tint: 'purple',
    layers: [
      fillPath(
        'magentaDark',
        'M4 33c3-4 3-10 9-16s15-8 22-7l6-2-2 5c0 8-5 15-13 19s-15 1-22 1z',
      ),
      fillPath(
        'magenta',
        'M4 33c3-4 3-10 9-16s15-8 22-7l6-2C34 22 22 31 4 33z',
      ),
      strokePath('magentaLight', 1.5, 'M14 21l2 2m6-8 2 2m5-4 1 1.5'),
      fillCircles('magentaDark', 10, [31, 32]),
      fillCircles('orange', 8.2, [31, 32]),
      fillCircles('orangeLight', 5, [30.5, 31.5]),
    ],
  },
  lotus_root: {
    tint: 'blue',
    layers: [
      strokePath('tanDark', 7, 'M11 28 33 11'),
      strokePath('tan', 12, 'M10.5 27l5-6M26 13.5l7-2'),
      strokePath('creamDark', 1.8, 'M8 25l4.5-5.5M25 11l6-2'),
      fillCircles('tanDark', 13, [29, 30]),
      fillCircles('cream', 11.6, [29, 30]),
      fillCircles(
        'tanDark',
        2.3,
        [29, 23],
        [34.5, 25.6],
        [35.8, 31.6],
        [32, 36.3],
        [26, 36.3],
        [22.2, 31.6],
        [23.5, 25.6],
      ),
      fillCircles('tanDark', 1.4, [29, 30]),
    ],
  },
  bamboo_shoot: {
    tint: 'amber',
    rotationDegrees: 22,
    layers: [
      fillPath('limeDark', 'M24 12l-4-8 3.5 2L25 1l1.5 6L29 5l-2 9z'),
      fillPath('tan', 'M24.5 7C31 15 35 27 35 39H13c0-12 5-24 11.5-32z'),
      fillPath('tanDark', 'M19 15c6 3 12 9 15 16l1 8H13c0-9 2-17 6-24z'),
      fillPath('brown', 'M32.5 22c1.5 5 2.5 11 2.5 17H15c3-8 10-14 17.5-17z'),
      fillPath('brownDark', 'M14.5 27c6 2 12 6 15 12H13z'),
      fillPath('creamDark', 'M13 38.5q11-2 22 0c0 7-22 7-22 0z'),
    ],
  },
};
