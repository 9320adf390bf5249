export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator: equal `seed` values give equal sequences. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns a number from 0 up to, but not including, 1. */
  function nextFraction() {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function nextInteger(min: number, max: number) {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]) {
    return items[nextInteger(0, items.length - 1)] as Item;
  }

  function nextUuid() {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      nextInteger(0, 15).toString(16),
    );
  }

  return { nextFraction, nextInteger, pickItem, nextUuid };
}
