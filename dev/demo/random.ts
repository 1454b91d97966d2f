/** Returns a number in [0, 1). */
export type RandomGenerator = () => number;

const MODULUS = 2 ** 32;

/** A linear congruential generator, so that the same `seed` always gives the same demo data. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / MODULUS;
  };
}

/** The item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}
