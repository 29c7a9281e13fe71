import type { JournalEntry, WeightEntry, WeightSystem, WeightUnit } from './schemas'

export type Weight = Pick<WeightEntry, 'weightGrams' | 'inputUnit'>

/** A unit that one number is given in. */
export type SimpleUnit = Exclude<WeightUnit, 'lbOz'>

export interface Quantity {
  value: number
  unit: SimpleUnit
}

export const GRAMS_PER_UNIT = { kg: 1000, g: 1, lb: 453.59237, oz: 28.349523125 } as const
export const OUNCES_PER_POUND = 16
/** No typed weight has more decimals, so rounding to them removes only floating-point error. */
export const MAX_WEIGHT_DECIMAL_COUNT = 6

export function listWeightEntries(entries: readonly JournalEntry[]): WeightEntry[] {
  return entries.filter(entry => entry.kind === 'weight')
}

/** Maps the id of each weight among `entries` to the weight before it. */
export function indexPreviousWeights(
  entries: readonly JournalEntry[]
): Map<string, WeightEntry | undefined> {
  const weights = listWeightEntries(entries)
  return new Map(weights.map((weight, index) => [weight.id, weights[index - 1]]))
}

export function getWeightSystem(unit: WeightUnit): WeightSystem {
  return unit === 'kg' || unit === 'g' ? 'metric' : 'imperial'
}

function createQuantity(grams: number, unit: SimpleUnit, decimalCount: number): Quantity {
  return { value: Number((grams / GRAMS_PER_UNIT[unit]).toFixed(decimalCount)), unit }
}

function splitIntoPoundsAndOunces(grams: number, decimalCount: number): [Quantity, Quantity] {
  const totalOunces = createQuantity(grams, 'oz', decimalCount).value
  return [
    { value: Math.floor(totalOunces / OUNCES_PER_POUND), unit: 'lb' },
    { value: Number((totalOunces % OUNCES_PER_POUND).toFixed(decimalCount)), unit: 'oz' },
  ]
}

/** Returns the one or two numbers that the owner typed. */
export function getTypedQuantities({ weightGrams, inputUnit }: Weight): Quantity[] {
  return inputUnit === 'lbOz'
    ? splitIntoPoundsAndOunces(weightGrams, MAX_WEIGHT_DECIMAL_COUNT)
    : [createQuantity(weightGrams, inputUnit, MAX_WEIGHT_DECIMAL_COUNT)]
}

/** Converts `grams` to the units that suit its size, rounded as a household scale shows them. */
export function convertWeight(grams: number, system: WeightSystem): Quantity[] {
  if (system === 'metric') {
    const isInGrams = Math.round(grams) < GRAMS_PER_UNIT.kg
    return [isInGrams ? createQuantity(grams, 'g', 0) : createQuantity(grams, 'kg', 2)]
  }
  const [pounds, ounces] = splitIntoPoundsAndOunces(grams, 1)
  if (pounds.value === 0) return [ounces]
  return ounces.value === 0 ? [pounds] : [pounds, ounces]
}
