import { fillCircles, fillPath, strokePath } from './layers';

export const VEGETABLE_DRAWINGS = {
  tomato: {
    tint: 'red',
    layers: [
      fillPath(
        'redDark',
        'M24 13c10-4 18 3 18 13s-8 16-18 16S6 36 6 26s8-17 18-13z',
      ),
      fillPath(
        'red',
        'M24 13c8-3 14 1 14 10s-7 15-17 15C12 38 6 34 6 26c0-10 8-17 18-13z',
      ),
      strokePath('redLight', 2.4, 'M11 26q0-4 2.5-6.5'),
      fillPath('green', 'M24 11l-9-2 4 4.5-6 4 8-.5 3 6 3-6 8 .5-6-4L33 9z'),
      strokePath('greenDark', 2.6, 'M24 14q-.5-5 2.5-8'),
    ],
  },
  cucumber: {
    tint: 'green',
    rotationDegrees: 42,
    layers: [
      strokePath('limeDark', 2.4, 'M25 7V3'),
      fillPath(
        'greenDark',
        'M25 5c4 0 6 3 5.5 8-1 8-.5 15 1 24 1 5-1 8-5 8.5S20 43 19 38c-2-9-2-18-1-26 .6-5 3-7 7-7z',
      ),
      fillPath(
        'green',
        'M25 5c3 1 2 5 1.7 8-.8 9-.2 16 1.3 24 .6 4 1 7-1.5 8.5-4 .5-6.5-2.5-7.5-7.5-2-9-2-18-1-26 .6-5 3-7 7-7z',
      ),
      strokePath('lime', 1.6, 'M22 11q-1.2 6-1 11'),
      fillCircles(
        'limeLight',
        0.9,
        [25, 17],
        [24.5, 25],
        [21.5, 29],
        [25.5, 33],
        [23.5, 38],
      ),
    ],
  },
  eggplant: {
    tint: 'purple',
    rotationDegrees: 32,
    layers: [
      fillPath(
        'purpleDark',
        'M18 13h12c0 8 5 12 5 21 0 7-5 11-11 11s-11-4-11-11c0-8 5-12 5-21z',
      ),
      fillPath(
        'purple',
        'M18 13h9c0 8 4 12 4 20 0 6-4 9-9 9s-9-3-9-8c0-8 5-12 5-21z',
      ),
      strokePath('purpleLight', 2.4, 'M17.5 34q0-4 2-8'),
      fillPath(
        'green',
        'M15.5 19c0-7 3-11 8.5-11s8.5 4 8.5 11l-5-3.5L24 21l-3.5-5.5z',
      ),
      strokePath('green', 3, 'M24 9q0-4-2-5.5'),
    ],
  },
  bell_pepper: {
    tint: 'green',
    layers: [
      fillPath(
        'greenDark',
        'M24 15c8-5 16-1 15 9s-3 18-9 17H18c-6 1-8-7-9-17s7-14 15-9z',
      ),
      fillPath('green', 'M22 14c-7-3-14 1-13 10s3 18 9 17c-3-9-4-21 4-27z'),
      fillPath(
        'green',
        'M25 15c6 0 8 4 7.5 11S30 43 25 43s-7-10-7.5-17S19 15 25 15z',
      ),
      strokePath('lime', 2.2, 'M21.5 27q-.5-4 1-6.5'),
      fillPath('limeDark', 'M17 14q7-5 14 0-7 5-14 0z'),
      strokePath('limeDark', 3.2, 'M24 13q0-6 4-7'),
    ],
  },
  broccoli: {
    tint: 'green',
    layers: [
      fillPath(
        'lime',
        'M14 25h20c-4 5-5 10-4.5 16q-5.5 3-11 0c.5-6-.5-11-4.5-16z',
      ),
      strokePath('limeDark', 1.6, 'M21 28l2 6m5-6-2 6'),
      fillCircles('greenDark', 7.5, [12, 22], [36, 22], [24, 21], [32, 14]),
      fillCircles('green', 7, [15, 15], [24, 12]),
      fillCircles('green', 5, [10.5, 21], [23, 20], [33, 17]),
      fillCircles(
        'lime',
        1.1,
        [13, 14],
        [17, 11.5],
        [24, 9],
        [27.5, 11.5],
        [22, 19],
        [33, 16],
        [10, 21],
      ),
    ],
  },
  cauliflower: {
    tint: 'blue',
    layers: [
      fillCircles('creamDark', 7, [14, 22], [34, 22], [24, 27], [31, 15]),
      fillCircles('cream', 6.5, [16, 16], [24, 12.5], [23, 21], [13, 22]),
      fillCircles('cream', 4.5, [31, 16], [33, 23]),
      strokePath('creamDark', 1.4, 'M14 20q2-3 5-2m3-3q3-2 5 1m-6 8q3-3 6 0'),
      fillPath('greenDark', 'M43 22C33 23 25 30 23 42c12 1 20-7 20-20z'),
      fillPath('green', 'M5 22c11 1 19 8 21 20C13 43 5 35 5 22z'),
      strokePath('lime', 1.6, 'M11 28q7 5 12 12m14-12q-5 4-9 10'),
    ],
  },
  corn: {
    tint: 'amber',
    rotationDegrees: 25,
    layers: [
      fillPath(
        'yellow',
        'M24 3c6 0 8.5 9 8.5 19S29 39 24 39s-8.5-7-8.5-17S18 3 24 3z',
      ),
      strokePath(
        'yellowDark',
        1.2,
        'M22 5q-2.5 14-.5 30M26 5q2.5 14 .5 30M18.5 10h11M17 15h14M16.5 20h15M17 25h14M18 30h12',
      ),
      fillPath('greenDark', 'M38 19c-9 4-14 12-15 23 11 1 13-10 15-23z'),
      fillPath('green', 'M10 18c9 4 16 13 17 24-13 3-15-10-17-24z'),
      strokePath('green', 3.6, 'M24 42v2.5'),
    ],
  },
  pumpkin: {
    tint: 'amber',
    layers: [
      strokePath('greenDark', 3.6, 'M24 15q-1-6 3-8'),
      fillPath(
        'orangeDark',
        'M24 15C13 10 4 17 4 27s9 15 20 12c11 3 20-2 20-12s-9-17-20-12z',
      ),
      fillPath(
        'orange',
        'M20 14C11 13 6 20 6 27s5 12 12 12c-6-6-6-19 2-25zM28 14c8 0 12 6 12 13s-4 11-10 12c6-6 6-19-2-25z',
      ),
      fillPath(
        'orange',
        'M24 14c5 0 8 6 8 13.5S29 41 24 41s-8-6-8-13.5S19 14 24 14z',
      ),
      strokePath('orangeLight', 2.2, 'M20 27q0-5 2-8'),
      fillPath('green', 'M18 14q6-4 12 0-6 4-12 0z'),
    ],
  },
  mushroom: {
    tint: 'amber',
    rotationDegrees: -12,
    layers: [
      fillPath('creamDark', 'M8 26h32c-3 7-29 7-32 0z'),
      fillPath('tan', 'M19.5 27h9l2 12c0 5-13 5-13 0z'),
      fillPath('cream', 'M20.5 28h5l1 11c0 2.5-7.5 2.5-7.5 0z'),
      fillPath('brownDark', 'M5 24C5 14 13 7 24 7s19 7 19 17c0 6-38 6-38 0z'),
      fillPath('brown', 'M5 24C5 14 13 7 24 7c8 0 14 6 14 13 0 6-27 8-33 4z'),
      strokePath('tan', 2.4, 'M10.5 20q1.5-5 6.5-7.5'),
      fillCircles('tan', 1.5, [23, 13], [29, 17], [21, 20]),
    ],
  },
};
