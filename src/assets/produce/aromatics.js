import { fillCircles, fillPath, strokePath } from './layers';

export const AROMATIC_DRAWINGS = {
  scallion: {
    tint: 'blue',
    rotationDegrees: 35,
    layers: [
      strokePath('tan', 1.2, 'M20 41l-2 3.5m3-3.5v4.5m6-4.5v4.5m1-4.5 2 3.5'),
      fillPath('greenDark', 'M18 25 11 7l4-2 8 19zM25 24l8-19 4 2-7 18z'),
      fillPath('green', 'M18 25l1-22h4.5v22zM24.5 25V2H29l1 23z'),
      fillPath(
        'creamDark',
        'M18 24h5.7v16c0 3.5-6.2 3.5-6.2 0zM24.3 24H30l.5 16c0 3.5-6.2 3.5-6.2 0z',
      ),
      fillPath(
        'cream',
        'M18 24h4.4v16c0 2.5-4.9 2.5-4.9 0zM24.3 24h4.4l.4 16c0 2.5-4.8 2.5-4.8 0z',
      ),
      fillPath('lime', 'M17.5 22h6.1v6H18zM24.4 22h6.1l-.5 6h-5.6z'),
    ],
  },
  ginger: {
    tint: 'amber',
    layers: [
      strokePath('tanDark', 11, 'M12 33q10 1 22-5M21 30l-3-12'),
      strokePath(
        'tanDark',
        8,
        'M30 28l2-15m2 16 6 3M18 20l-7-3m8 0 2-7m11 9 6-2',
      ),
      strokePath('tan', 8.5, 'M11.3 32q10 1 22-5M20.3 29l-3-12'),
      strokePath(
        'tan',
        5.8,
        'M29.3 27.3l2-15m2 16 6 3M17.3 19.3l-7-3m8 0 2-7m11 9 6-2',
      ),
      strokePath(
        'brown',
        1.1,
        'M16 23q3 0 5.5-2M15 30q1.5 3 0 6m13-14q2 1.5 5 1m-8 5q2 2 2 5',
      ),
      fillCircles('yellowLight', 3.8, [10.5, 32.5]),
    ],
  },
  garlic: {
    tint: 'blue',
    layers: [
      strokePath('tanDark', 1.4, 'M21 40l-1 3m4-3v3.5m3-3.5 1 3'),
      fillPath(
        'creamDark',
        'M21 6l6-1c-1 13 14 12 14 24 0 8-8 12-17 12S7 37 7 29c0-12 15-11 14-23z',
      ),
      fillPath(
        'cream',
        'M21 6l4-.7c-1 14 12 14 12 24 0 7-6 10-14 10S7 37 7 29c0-12 15-11 14-23z',
      ),
      strokePath('creamDark', 1.5, 'M22 17c-8 8-9 15-4 21m7-21c6 8 7 15 3 21'),
      strokePath('magentaLight', 1.2, 'M23.5 26v9M11.5 28q-.5 3 1 5'),
    ],
  },
  onion: {
    tint: 'purple',
    layers: [
      strokePath('tanDark', 1.4, 'M21 40l-1.5 3.5M24 40v4m3-4 1.5 3.5'),
      fillPath(
        'magentaDark',
        'M20 5l4 3 4-3c-2 10 13 10 13 22 0 9-8 14-17 14S7 36 7 27c0-12 15-12 13-22z',
      ),
      fillPath(
        'magenta',
        'M20 5l4 3c1 9 13 10 13 19 0 8-6 13-13 14C15 41 7 36 7 27c0-12 15-12 13-22z',
      ),
      strokePath(
        'magentaLight',
        1.4,
        'M20 16c-9 6-10 15-4 21m7-20c-3 7-3 14-1 21m5-20c5 6 5 13 2 19',
      ),
    ],
  },
  chilli: {
    tint: 'red',
    layers: [
      fillPath(
        'redDark',
        'M29 12c6-2 11 2 10 9-2 14-18 23-32 18-2-1-2-2 0-2.5C20 34 23 16 29 12z',
      ),
      fillPath(
        'red',
        'M29 12c5-1 8 2 7 7-2 11-15 20-30 18.5l1-1C20 34 23 16 29 12z',
      ),
      strokePath('redLight', 2, 'M29 19q-2 5-5 9'),
      fillPath('green', 'M26 14c3-6 12-5 13.5 3l-5-2-3 1.5-1.5-3z'),
      strokePath('green', 2.8, 'M33.5 11q0-4 3.5-5'),
    ],
  },
  coriander: {
    tint: 'green',
    layers: [
      strokePath(
        'limeDark',
        1.8,
        'M23 43q2-14 1-27m-.5 24q-2-10-9-15m9.5 13q3-9 10-13',
      ),
      fillCircles(
        'green',
        3.6,
        [24, 7.5],
        [19, 11],
        [29, 11],
        [21, 15],
        [27, 15],
        [24, 12],
      ),
      fillCircles(
        'greenDark',
        3.5,
        [8.5, 19],
        [14, 17.5],
        [7.5, 24.5],
        [17, 22.5],
        [12, 27],
        [12, 22],
      ),
      fillCircles(
        'green',
        3.5,
        [39.5, 19],
        [34, 17.5],
        [40.5, 24.5],
        [31, 22.5],
        [36, 27],
        [36, 22],
      ),
      strokePath(
        'lime',
        1.1,
        'M24 19V9m0 7-4-4m4 4 4-4M16 26l-6-6m5 5-6-.5m6 .5-1-6M32 26l6-6m-5 5 6-.5m-6 .5 1-6',
      ),
    ],
  },
};
