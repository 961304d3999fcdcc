import fc from 'fast-check';

const VALUE_COUNT = 3000;

/** Draws from a fixed sequence of values that fast-check generates for `seed`. */
export function createSeededRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: VALUE_COUNT });
  let index = 0;
  const getInteger = (limit) => values[index++ % VALUE_COUNT] % limit;
  const pick = (items) => (items.length === 0 ? undefined : items[getInteger(items.length)]);
  return {
    /** From 0 to `limit` - 1. */
    getInteger,
    pick,
    /** Returns a key of `weights`, with a probability in proportion to its value. */
    pickWeighted: (weights) =>
      pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  };
}
