import { fillCircles, fillPath, strokePath } from './layers';

export const BEAN_DRAWINGS = {
  green_beans: {
    tint: 'green',
    rotationDegrees: 35,
    layers: [
      strokePath('greenDark', 4.8, 'M16 10c-4 10 3 17-1 28'),
      strokePath('limeDark', 4.8, 'M24.5 7c-4 12 4 22-1 34'),
      strokePath('green', 4.8, 'M33 10c-4 10 3 17-1 28'),
      strokePath(
        'greenDark',
        1.6,
        'M16.5 9 18 5M15 39l-2 3M25 6l1.5-3.5M23.5 42l-2 3.5M33.5 9 35 6M32 39l-2 3.5',
      ),
      strokePath(
        'limeLight',
        1.2,
        'M23.3 13v2m.7 6 .3 2m.7 6v2M31.8 15v2m.9 6 .3 2',
      ),
    ],
  },
  peas: {
    tint: 'green',
    rotationDegrees: -35,
    layers: [
      fillPath('greenDark', 'M4 21c10-8 28-9 39 0-4 17-33 17-39 0z'),
      fillCircles('lime', 4.3, [12, 22.5], [20, 23], [28, 23], [36, 22]),
      fillCircles(
        'limeLight',
        1.3,
        [11, 21],
        [19, 21.3],
        [27, 21.3],
        [35, 20.5],
      ),
      fillPath('green', 'M2 20c12 9 30 9 41 1-3 17-34 19-41-1z'),
      strokePath('green', 2.2, 'M42 22q4-2 2-7'),
    ],
  },
  bean_sprouts: {
    tint: 'blue',
    layers: [
      strokePath(
        'creamDark',
        4.2,
        'M14 16c-6 10 7 14 4 24M25 11c-6 10 3 20-1 32M35 18c-8 4-2 14-5 22',
      ),
      strokePath(
        'cream',
        2.8,
        'M13.7 16c-6 10 7 14 4 24M24.7 11c-6 10 3 20-1 32M34.7 18c-8 4-2 14-5 22',
      ),
      strokePath('yellowDark', 6.5, 'M13 15l3-2.5M25.5 9.5 29 8m6 9.5h3.5'),
      strokePath('yellow', 5, 'M12.5 14.3l3-2.5M25 8.8l3.5-1.5m6 9.5H38'),
    ],
  },
};
