import { fillCircles, fillPath, strokePath } from './layers';

export const FRUIT_DRAWINGS = {
  apple: {
    tint: 'red',
    layers: [
      strokePath('brownDark', 2.2, 'M24 16q0-6-3-9'),
      fillPath('green', 'M25 11c1-6 6-7 11-6-1 5-5 8-11 6z'),
      fillPath(
        'redDark',
        'M24 15c8-5 17-1 17 10 0 9-6 18-12 18-2 0-3-1-5-1s-3 1-5 1C13 43 7 34 7 25c0-11 9-15 17-10z',
      ),
      fillPath(
        'red',
        'M24 15c7-4 13-2 13 7 0 10-8 18-19 18-6 0-11-7-11-15 0-11 9-15 17-10z',
      ),
      strokePath('redLight', 2.4, 'M12 26q-.5-6 4-7.5'),
    ],
  },
  orange: {
    tint: 'amber',
    layers: [
      fillCircles('orangeDark', 16, [22, 25]),
      fillCircles('orange', 14.3, [20.7, 23.9]),
      strokePath('orangeLight', 2.4, 'M11 23q1-5 5-7.5'),
      fillPath('green', 'M22 11c2-6 8-7 13-5-2 5-7 7-13 5z'),
      fillCircles('orangeDark', 10, [33, 33]),
      fillCircles('cream', 8.8, [33, 33]),
      fillCircles('orange', 7.5, [33, 33]),
      strokePath('cream', 1.1, 'M33 25v16m-7-12 14 8m0-8-14 8'),
    ],
  },
  banana: {
    tint: 'amber',
    layers: [
      fillPath(
        'yellowDark',
        'M35 10c9 10 7 26-7 31-5 2-11 1-14-2 13-3 20-13 18-28z',
      ),
      fillPath(
        'yellow',
        'M34 10c5 12-1 26-16 26-6 0-11-2-13-6 14 1 24-6 26-20z',
      ),
      fillPath(
        'yellowLight',
        'M31 10c-1 13-12 21-26 20l1 1.5C21 33 32 25 32.5 10z',
      ),
      fillPath(
        'yellow',
        'M31 10c-2 12-12 19-21 16-2-.7-4-2-5-4 11 1 19-3 24-12z',
      ),
      strokePath('brown', 4, 'M31.5 10.5 31 7'),
      fillCircles('brownDark', 1.4, [5.5, 22.3], [5.5, 30.5], [14.5, 39.2]),
    ],
  },
  pear: {
    tint: 'amber',
    layers: [
      strokePath('brownDark', 2.2, 'M24 11q0-4-2-6'),
      fillPath('green', 'M25 9c2-5 7-5 11-3-2 4-6 5-11 3z'),
      fillPath(
        'yellowDark',
        'M24 9c5 0 6 4 7 9s7 7 7 14-6 11-14 11-14-4-14-11 6-9 7-14 2-9 7-9z',
      ),
      fillPath(
        'yellow',
        'M24 9c4 0 4 5 4.5 9 1 5 5.5 7 5.5 13s-5 9-12 9-12-3-12-8c0-7 6-9 7-14s2-9 7-9z',
      ),
      strokePath('yellowLight', 2.4, 'M14.5 32q0-3 2.5-6'),
      fillCircles('tanDark', 0.7, [27, 31], [30, 33], [26.5, 35]),
    ],
  },
  grapes: {
    tint: 'purple',
    layers: [
      strokePath('brown', 2.2, 'M24 14q0-6-4-9'),
      fillPath('green', 'M25 10c2-6 9-7 14-3-3 5-9 6-14 3z'),
      fillCircles('purpleDark', 5.3, [24, 17], [19, 26], [29, 26], [24, 39]),
      fillCircles(
        'purple',
        5.2,
        [14, 18.5],
        [34, 18.5],
        [19, 33],
        [29, 33],
        [24, 24.5],
      ),
      fillCircles('purpleDark', 4.6, [12.5, 26.5], [35.5, 26.5]),
      fillCircles(
        'purpleLight',
        1.3,
        [12.5, 16.5],
        [22.5, 15],
        [32.5, 16.5],
        [22.5, 22.5],
        [17.5, 31.5],
        [27.5, 31.5],
        [11, 25.5],
        [34.5, 25.5],
        [23, 39.5],
      ),
    ],
  },
  watermelon: {
    tint: 'red',
    rotationDegrees: -18,
    layers: [
      fillPath('greenDark', 'M3 17h42a21 21 0 0 1-42 0z'),
      fillPath('limeLight', 'M5.7 17h36.6a18.3 18.3 0 0 1-36.6 0z'),
      fillPath('red', 'M8 17h32a16 16 0 0 1-32 0z'),
      strokePath(
        'brownDark',
        1.9,
        'M15 21.5l-1 .8m5.5 4-.6 1.2M24 21.5v1.3m4.5 3.5.6 1.2m3.9-6 1 .8',
      ),
    ],
  },
  strawberry: {
    tint: 'red',
    rotationDegrees: 14,
    layers: [
      fillPath(
        'redDark',
        'M24 13c8-3 16 0 15 9S30 43 24 43 10 31 9 22s7-12 15-9z',
      ),
      fillPath(
        'red',
        'M24 13c7-2 12 0 11.5 8S29 38 22 42.5C16 40 10 30 9 22c-1-9 7-12 15-9z',
      ),
      strokePath(
        'yellowLight',
        1.5,
        'M15 22v1m8 1v1m8-3v1m-13 6v1m10-1v1m-5 5v1',
      ),
      fillPath('green', 'M24 10l-8-2 2 4-7 4 9 .5 4 4.5 4-4.5 9-.5-7-4 2-4z'),
      strokePath('greenDark', 2.4, 'M24 12V5'),
    ],
  },
  peach: {
    tint: 'red',
    layers: [
      fillPath(
        'pinkDark',
        'M25 6c5 5 16 7 16 19 0 9-7 15-17 15S7 34 7 25C7 13 19 12 25 6z',
      ),
      fillPath('pink', 'M25 6c7 11 7 25-1 34C14 40 7 34 7 25 7 13 19 12 25 6z'),
      strokePath('cream', 2.2, 'M12 25q0-5 4-8'),
      fillPath('green', 'M24 40c-4-7-12-7-18-4 4 7 12 8 18 4z'),
      fillPath('greenDark', 'M24 40c4-7 12-7 18-4-4 7-12 8-18 4z'),
    ],
  },
  pineapple: {
    tint: 'amber',
    layers: [
      fillPath('greenDark', 'M22 21 12 12l7 1-3-8 8 6 8-6-3 8 7-1-10 9z'),
      fillPath('green', 'M24 21c-5-6-4-13 0-19 4 6 5 13 0 19z'),
      fillPath(
        'yellowDark',
        'M24 18c8 0 12 6 12 13s-4 14-12 14-12-7-12-14 4-13 12-13z',
      ),
      fillPath(
        'yellow',
        'M24 18c6 0 9 5 9 12s-4 12-10 12-11-5-11-11c0-7 4-13 12-13z',
      ),
      strokePath(
        'orangeDark',
        1.2,
        'M17 22l17 15M13.5 29 29 42.5M25 19.5l9.5 8.5M31 22 14 37m20.5-8L19 42.5M23 19.5 13.5 28',
      ),
    ],
  },
};
