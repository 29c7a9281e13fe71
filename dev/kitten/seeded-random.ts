const MODULUS = 2_147_483_647
const MULTIPLIER = 48_271
const DISCARDED_VALUE_COUNT = 3

/** Returns a deterministic generator (MINSTD) of uniform values in [minimum, maximum). */
export function createSeededRandom(seed: number): (minimum: number, maximum: number) => number {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1
  const getNextFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS
    return state / MODULUS
  }
  // The first values of small seeds are all close to 0.
  for (let index = 0; index < DISCARDED_VALUE_COUNT; index++) getNextFraction()
  return (minimum, maximum) => minimum + getNextFraction() * (maximum - minimum)
}

/** Returns the item at the integer `index`, wrapping around in both directions. */
export function getCyclicItem<T>(items: readonly [T, ...T[]], index: number): T {
  return items.at(index % items.length) ?? items[0]
}
