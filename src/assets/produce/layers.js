// A drawing is `{ tint, rotationDegrees, layers }` on a 48 × 48 grid, lit from the top left.
// A layer holds the props of one SVG path. `color` is a key of `produceColors`.
import { produceColors } from '../palette';

export function fillPath(color, pathData) {
  return { d: pathData, fill: produceColors[color] };
}

export function strokePath(color, strokeWidth, pathData) {
  return {
    d: pathData,
    fill: 'none',
    stroke: produceColors[color],
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** Fills a circle of `radius` around each `[x, y]` of `centres`. */
export function fillCircles(color, radius, ...centres) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circles = centres.map(
    ([x, y]) =>
      `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`,
  );
  return fillPath(color, circles.join(''));
}
