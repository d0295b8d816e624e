import seedrandom from 'seedrandom';

/** Random choices that repeat for the same `seed`. */
export function createRandom(seed) {
  const getFraction = seedrandom(seed);
  const pickInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getFraction,
    pickInteger,
    pickItem: items => items[pickInteger(0, items.length - 1)],
  };
}
