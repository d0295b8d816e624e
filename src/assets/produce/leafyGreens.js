import { fillCircles, fillPath, strokePath } from './layers';

export const LEAFY_GREEN_DRAWINGS = {
  napa_cabbage: {
    tint: 'green',
    rotationDegrees: 25,
    layers: [
      fillPath(
        'limeDark',
        'M13 30c-4-3-4-7-2-9-2-4 0-7 3-8 0-4 3-6 5-6 2-4 8-4 10 0 3 0 5 3 5 6 3 1 5 5 3 8 2 3 1 7-2 9 0 9-4 14-11 14s-11-5-11-14z',
      ),
      fillPath(
        'limeLight',
        'M17 16c-1-4 2-7 4-6 1-3 5-3 6 0 3-1 5 2 4 6l-7 14z',
      ),
      fillPath(
        'lime',
        'M12 19c2-4 6-4 8-1 3 0 4 2 4 4 1-3 3-4 5-4 2-3 6-2 7 1l-3 16H15z',
      ),
      fillPath(
        'cream',
        'M14.5 31l.5-6 2 3 .5-8 3 8 2-3 1.5 7 2-7 1.5 3 3-8 .5 8 2-3 .5 6c0 8-3 11.5-9.5 11.5S14.5 39 14.5 31z',
      ),
      strokePath('lime', 1.3, 'M24 30q2 7 0 12'),
    ],
  },
  bok_choy: {
    tint: 'green',
    layers: [
      fillPath('greenDark', 'M24 4c7 0 10 6 8 13l-8 11-8-11c-2-7 1-13 8-13z'),
      fillPath(
        'green',
        'M20 27C10 29 4 22 6 15s15-7 16 4zM28 27c10 2 16-5 14-12s-15-7-16 4z',
      ),
      fillPath('lime', 'M24 11l3 19-3 10-3-10z'),
      fillPath('lime', 'M35 17c-3 9 0 13 0 19s-5 8-11 8c-2-9 5-16 11-27z'),
      fillPath('limeDark', 'M13 17c3 9 0 13 0 19s5 8 11 8h3c1-11-8-16-14-27z'),
      fillPath(
        'limeLight',
        'M13 17c4 9 1.3 13 1.3 19 0 5 5 7 11.5 6.8C26.5 33 19 28 13 17z',
      ),
      strokePath('cream', 1.8, 'M17.5 33q-.5 4 2 6'),
    ],
  },
  lettuce: {
    tint: 'green',
    layers: [
      fillPath(
        'green',
        'M14 15a3.5 3.5 0 0 1 1-6 3.5 3.5 0 0 1 6-3 3.6 3.6 0 0 1 6 0 3.5 3.5 0 0 1 6 3 3.5 3.5 0 0 1 1 6L24 36z',
      ),
      fillPath(
        'limeDark',
        'M20 41C14 38 10 34 9 29a3.5 3.5 0 0 1-3-6 3.5 3.5 0 0 1 1-6 3.4 3.4 0 0 1 6-2 3.4 3.4 0 0 1 6 2h10a3.4 3.4 0 0 1 6-2 3.4 3.4 0 0 1 6 2 3.5 3.5 0 0 1 1 6 3.5 3.5 0 0 1-3 6c-1 5-5 9-11 12z',
      ),
      strokePath('limeLight', 1.3, 'M19 35q-5-6-8-14m18 14q5-6 8-14M24 16V9'),
      fillPath(
        'lime',
        'M20.5 42c-3-3-4.5-6-4.5-9a3.3 3.3 0 0 1-1-6 3.2 3.2 0 0 1 2-5 3 3 0 0 1 4-4 3.4 3.4 0 0 1 6 0 3 3 0 0 1 4 4 3.2 3.2 0 0 1 2 5 3.3 3.3 0 0 1-1 6c0 3-1.5 6-4.5 9q-3.5 2-7 0z',
      ),
      fillPath('cream', 'M24 21l2.3 20.5q-2.3 1-4.6 0z'),
      strokePath('cream', 1.2, 'M24 36l-5-5m5 5 5-5m-5-1-3.5-4m3.5 4 3.5-4'),
    ],
  },
  cabbage: {
    tint: 'green',
    layers: [
      fillCircles('lime', 16, [24, 23]),
      fillPath('limeLight', 'M12 19c2-9 14-13 22-6-9 1-15 6-17 14z'),
      strokePath('limeDark', 1.4, 'M34 13c-9 1-15 6-17 14m7-10q7 2 10 8'),
      fillPath('green', 'M43 19c-10 2-18 10-20 23 13 1 22-8 20-23z'),
      fillPath('limeDark', 'M5 19c11 1 21 10 23 23C13 44 3 34 5 19z'),
      strokePath('limeLight', 1.5, 'M24 40Q18 30 10 25m6 4.5-.5-4m4 8-7-.5'),
      strokePath('lime', 1.5, 'M29 37q4-8 10-12m-6 6h5'),
    ],
  },
  spinach: {
    tint: 'green',
    layers: [
      strokePath('limeDark', 2.2, 'M24 22v18M15 25q7 7 8 15m10-15q-7 7-8 15'),
      fillPath('greenDark', 'M24 3c8 6 10 16 0 22C14 19 16 9 24 3z'),
      fillPath(
        'green',
        'M5 13c11 0 18 8 13 17C8 31 4 23 5 13zM43 13c-11 0-18 8-13 17 10 1 14-7 13-17z',
      ),
      strokePath(
        'lime',
        1.3,
        'M24 25V10m0 8 3-3m-3 3-3-3M18 29 9 18m5 6v-4m0 4h-4M30 29l9-11m-5 6v-4m0 4h4',
      ),
      fillPath('pinkDark', 'M21 39h6q0 4-3 7-3-3-3-7z'),
    ],
  },
  celery: {
    tint: 'green',
    rotationDegrees: 25,
    layers: [
      strokePath('limeDark', 4.4, 'M20.5 42q0-15-5-25m12 25q0-15 5-25'),
      strokePath('lime', 5, 'M24 42.5V15'),
      strokePath('limeLight', 1.2, 'M24 41V20'),
      fillPath(
        'greenDark',
        'M16 21l-7-1 2-3-4-4 5-.5V8l4 3 4-2v5l3 2zM32 21l7-1-2-3 4-4-5-.5V8l-4 3-4-2v5l-3 2z',
      ),
      fillPath('green', 'M24 18l-7-5 3-1.5L18 6l4 1 2-5 2 5 4-1-2 5.5 3 1.5z'),
      strokePath('red', 2.4, 'M18 33h12'),
    ],
  },
};
