const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A Park-Miller generator: the same seed always gives the same values. */
export function createRandom(seed: number) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  /** From 0 up to, but not including, 1. */
  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[nextInteger(0, items.length - 1)] as Item;
  }

  function pickItems<Item>(items: readonly Item[], count: number): Item[] {
    const remaining = [...items];
    return Array.from({ length: Math.min(count, items.length) }).flatMap(() =>
      remaining.splice(nextInteger(0, remaining.length - 1), 1),
    );
  }

  return { nextFraction, nextInteger, pickItem, pickItems };
}
